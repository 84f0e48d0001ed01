import { createTemporaryDeployment } from '../../dev/server/temporary-deployment';
import { createApiClient } from '../support/api-client';

/** Returns a function that creates a deployment, which is removed after the test. */
export function setUpDeployments() {
  const deployments = [];
  afterEach(() => Promise.all(deployments.splice(0).map(deployment => deployment.remove())));

  return async function createDeployment() {
    const deployment = await createTemporaryDeployment();
    deployments.push(deployment);
    return {
      ...deployment,
      /** The release server, in the shape that the test factories take. */
      async startServer() {
        const server = await deployment.startServer();
        return {
          ...server,
          clock: { now: () => new Date() },
          createClient: token => createApiClient(server.url, token),
        };
      },
    };
  };
}
