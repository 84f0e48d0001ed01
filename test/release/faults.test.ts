import { randomBytes, randomUUID } from 'node:crypto';
import { rename, rm, writeFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { Client } from 'pg';
import { requireBody } from '../support/api-client';
import {
  buildRun,
  createLocation,
  createOwner,
  createTask,
  PDF_BYTES,
  uploadFile,
} from '../support/factories';
import { setUpDeployments } from './deployment';

const RUN_COUNT = 48;
const SENDER_COUNT = 6;
const MAX_ATTEMPTS = 50;
const FILE_BYTES = Buffer.concat([PDF_BYTES, randomBytes(500_000)]);

const createDeployment = setUpDeployments();

async function startCluster(serverCount) {
  const deployment = await createDeployment();
  const servers = await Promise.all(
    Array.from({ length: serverCount }, () => deployment.startServer()),
  );
  const owner = await createOwner(servers[0]);
  const task = await createTask(owner, await createLocation(owner));
  const runs = Array.from({ length: RUN_COUNT }, () =>
    buildRun(servers[0], task, { attachmentIds: [randomUUID()] }),
  );
  return {
    ...deployment,
    servers,
    runs,
    clients: servers.map(server => server.createClient(owner.token)),
  };
}

async function queryDatabase({ environment }, sql) {
  const client = new Client(environment.DATABASE_URL);
  await client.connect();
  return (await client.query(sql).finally(() => client.end())).rows;
}

/**
 * Sends each run and then its file as phones do, retrying on the next server after a failure.
 * `injectFault` runs when a third of the runs are acknowledged. Returns the number of failures.
 */
async function sendRuns({ runs, clients }, injectFault) {
  const unsentRuns = [...runs];
  let requestCount = 0;
  let failureCount = 0;

  async function sendWithRetries(sendRequest) {
    for (let attempt = 1; ; attempt++) {
      try {
        return await requireBody(sendRequest(clients[requestCount++ % clients.length]));
      } catch (error) {
        failureCount++;
        if (attempt === MAX_ATTEMPTS) throw error;
        await sleep(20);
      }
    }
  }

  async function runSender() {
    for (let run = unsentRuns.shift(); run; run = unsentRuns.shift()) {
      await sendWithRetries(client => client.post('/task-runs', run));
      if (run === runs[RUN_COUNT / 3]) await injectFault();
      await sendWithRetries(client => uploadFile(client, FILE_BYTES, { id: run.attachmentIds[0] }));
    }
  }

  await Promise.all(Array.from({ length: SENDER_COUNT }, runSender));
  return failureCount;
}

async function expectEachRunStoredOnce(cluster, client) {
  const rows = await queryDatabase(cluster, 'SELECT id FROM task_runs');
  expect(rows.map(({ id }) => id).sort()).toEqual(cluster.runs.map(({ id }) => id).sort());
  for (const { attachmentIds } of cluster.runs) {
    expect(
      FILE_BYTES.equals(await requireBody(client.get(`/attachments/${attachmentIds[0]}`))),
    ).toBe(true);
  }
}

test('killing one of two servers during submits and uploads loses nothing', async () => {
  const cluster = await startCluster(2);
  const failureCount = await sendRuns(cluster, () => cluster.servers[0].stop('SIGKILL'));
  expect(failureCount).toBeGreaterThan(0);
  await expectEachRunStoredOnce(cluster, cluster.clients[1]);
});

test('service resumes by itself after the database connections are cut', async () => {
  const cluster = await startCluster(1);
  let terminatedConnections;
  await sendRuns(cluster, async () => {
    terminatedConnections = await queryDatabase(
      cluster,
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = 'sidetowel'`,
    );
  });
  expect(terminatedConnections).not.toHaveLength(0);
  await expectEachRunStoredOnce(cluster, cluster.clients[0]);
});

describe('while the files directory is unwritable', () => {
  let client, run, restoreDirectory;
  const uploadRunFile = () => uploadFile(client, FILE_BYTES, { id: run.attachmentIds[0] });

  beforeEach(async () => {
    const {
      clients,
      runs,
      environment: { FILES_DIR },
    } = await startCluster(1);
    [client] = clients;
    [run] = runs;
    // A file takes the directory's path, because permission bits do not stop root.
    await rename(FILES_DIR, `${FILES_DIR}.moved`);
    await writeFile(FILES_DIR, '');
    restoreDirectory = () => rm(FILES_DIR).then(() => rename(`${FILES_DIR}.moved`, FILES_DIR));
  });

  test('a run is stored, and its upload fails with a retryable status and is not served', async () => {
    const responses = [
      await client.post('/task-runs', run),
      await uploadRunFile(),
      await client.get(`/attachments/${run.attachmentIds[0]}`),
    ];
    await restoreDirectory();
    expect(responses.map(({ status }) => status)).toEqual([201, 500, 404]);
  });

  test('the same upload succeeds once the directory is back', async () => {
    await uploadRunFile();
    await restoreDirectory();
    const { url } = await requireBody(uploadRunFile());
    expect(FILE_BYTES.equals(await requireBody(client.get(url)))).toBe(true);
  });
});
