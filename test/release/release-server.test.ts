import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { cp, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { promisify } from 'node:util';
import which from 'which';
import { DEMO_OWNER, DEMO_PASSWORD } from '../../dev/demo/logins';
import { requireBody } from '../support/api-client';
import {
  createImage,
  createLocation,
  createOwner,
  createTask,
  submitRun,
  uploadFile,
} from '../support/factories';
import { setUpDeployments } from './deployment';

const runCommand = promisify(execFile);
const createDeployment = setUpDeployments();

// PostgreSQL in a container leaves no client tools on the host.
const testWithClientTools = which.sync('pg_dump', { nothrow: true }) ? test : test.skip;

test('the release server starts on an empty database without the demo', async () => {
  const server = await (await createDeployment()).startServer();
  const { status } = await server
    .createClient()
    .post('/auth/signin', { email: DEMO_OWNER.email, password: DEMO_PASSWORD });
  expect(status).toBe(401);
});

test('a request in progress at SIGTERM is still answered', async () => {
  const server = await (await createDeployment()).startServer();
  const { token } = await createOwner(server);
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const pendingRequest = request(`${server.url}/locations`, {
    method: 'POST',
    headers,
    agent: false,
  });
  await once(pendingRequest, 'continue');

  const exit = server.stop('SIGTERM');
  const isListening = () =>
    fetch(`${server.url}/health`).then(
      () => true,
      () => false,
    );
  while (await isListening());
  pendingRequest.end(
    JSON.stringify({ name: 'Downtown', city: 'Chicago', timeZone: 'America/Chicago' }),
  );

  const [response] = await once(pendingRequest, 'response');
  expect(response.resume().statusCode).toBe(201);
  await exit;
});

testWithClientTools('a backup of the database and files restores every record', async () => {
  const source = await createDeployment();
  const owner = await createOwner(await source.startServer());
  const task = await createTask(owner, await createLocation(owner));
  const photo = await requireBody(uploadFile(owner, await createImage().toBuffer()));
  const run = await submitRun(owner, task, { attachmentIds: [photo.id] });
  const paths = [
    '/me',
    '/locations',
    '/templates',
    `/tasks/${task.id}`,
    `/task-runs/${run.id}`,
    photo.url,
  ];
  const readRecords = client => Promise.all(paths.map(path => requireBody(client.get(path))));
  const expectedRecords = await readRecords(owner);

  // The commands of docs/server.md.
  const target = await createDeployment();
  const dumpPath = `${target.environment.FILES_DIR}.dump`;
  await runCommand('pg_dump', [
    '--format=custom',
    `--file=${dumpPath}`,
    source.environment.DATABASE_URL,
  ]);
  await runCommand('pg_restore', [
    '--no-owner',
    `--dbname=${target.environment.DATABASE_URL}`,
    dumpPath,
  ]);
  await cp(source.environment.FILES_DIR, target.environment.FILES_DIR, { recursive: true });
  await rm(dumpPath);

  expect(await readRecords((await target.startServer()).createClient(owner.token))).toEqual(
    expectedRecords,
  );
});
