import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { CaughtMessage } from '../caught-message';
import { DATABASE_URL, MAIL_FROM } from '../dev-settings';
import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName } from './database';
import { startMailCatcher } from './mail-catcher';
import { startReleaseServer, type ReleaseServer } from './release-server';

export type TemporaryDeployment = Awaited<ReturnType<typeof createTemporaryDeployment>>;

/** An empty database, a files directory and an SMTP catcher, for a test or a benchmark. */
export async function createTemporaryDeployment() {
  const databaseUrl = replaceDatabaseName(
    DATABASE_URL,
    `sidetowel_test_${randomUUID().replaceAll('-', '')}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  const messages: CaughtMessage[] = [];
  const mailCatcher = await startMailCatcher(messages);
  const environment = {
    DATABASE_URL: databaseUrl,
    PORT: '0',
    PUBLIC_URL: 'http://127.0.0.1',
    SMTP_URL: mailCatcher.url,
    MAIL_FROM,
    FILES_DIR: await mkdtemp(path.join(tmpdir(), 'sidetowel-files-')),
  };
  const servers: ReleaseServer[] = [];

  return {
    environment,
    messages,
    async startServer(): Promise<ReleaseServer> {
      const server = await startReleaseServer(environment);
      servers.push(server);
      return server;
    },
    async remove(): Promise<void> {
      await Promise.all(servers.map(server => server.stop('SIGKILL')));
      await mailCatcher.close();
      await dropDatabase(databaseUrl);
      await rm(environment.FILES_DIR, { recursive: true, force: true });
    },
  };
}
