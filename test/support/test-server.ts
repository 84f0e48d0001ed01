import { readSettings } from '@sidetowel/server/config/settings';
import { EntityManager } from 'typeorm';
import { AdjustableClock } from '../../dev/server/adjustable-clock';
import { buildOptionsWithoutJobs } from '../../dev/server/options-without-jobs';
import { startDevServer } from '../../dev/server/start-dev-server';
import { createTemporaryDeployment } from '../../dev/server/temporary-deployment';
import { createApiClient } from './api-client';

/** Monday, March 1, 2027, 09:00 in New York. */
export const START_INSTANT = '2027-03-01T14:00:00Z';

/**
 * Starts the real server on a new database, with a stopped clock and a real SMTP catcher. Jobs run
 * only when a test calls them. `restoreData` runs before the server starts, and the other
 * properties replace server options.
 */
export async function startTestServer({ restoreData, ...overrides } = {}) {
  const deployment = await createTemporaryDeployment();
  await restoreData?.(deployment.environment);
  const { messages } = deployment;
  const clock = new AdjustableClock(START_INSTANT);
  const settings = readSettings({
    ...deployment.environment,
    LOG_LEVEL: overrides.logDestination ? 'info' : 'error',
  });

  const apps = [];
  async function startInstance(instanceOverrides = {}) {
    const options = buildOptionsWithoutJobs(settings, clock);
    const app = await startDevServer({ ...options, ...overrides, ...instanceOverrides }, messages);
    apps.push(app);
    const url = await app.getUrl();
    return { app, url, createClient: token => createApiClient(url, token) };
  }

  const instance = await startInstance();
  // The port is known only once the server listens.
  settings.publicUrl = instance.url;

  return {
    ...instance,
    clock,
    settings,
    messages,
    database: instance.app.get(EntityManager),
    /** Starts another server on the same database, files and clock. */
    startInstance,
    async close() {
      for (const app of apps) {
        app.getHttpServer().closeAllConnections();
        await app.close();
      }
      await deployment.remove();
    },
  };
}

/** One server for a Jest file. Its clock returns to `START_INSTANT` before each test. */
export function setUpTestServer(overrides) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(overrides));
  });
  beforeEach(() => server.clock.set(START_INSTANT));
  afterAll(() => server.close?.());
  return server;
}
