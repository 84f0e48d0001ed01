import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readSettings } from '@sidetowel/server/config/settings';
import { SmtpMailer } from '@sidetowel/server/messaging/smtp-mailer';
import { EntityManager } from 'typeorm';
import { DATABASE_URL } from '../../dev/dev-settings';
import { AdjustableClock } from '../../dev/server/adjustable-clock';
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/server/database';
import { startMailCatcher } from '../../dev/server/mail-catcher';
import { startDevServer } from '../../dev/server/start-dev-server';
import { createApiClient } from './api-client';

/** Monday, March 1, 2027, 09:00 in New York. */
export const START_INSTANT = '2027-03-01T14:00:00Z';

export function createTestDatabaseUrl() {
  return replaceDatabaseName(DATABASE_URL, `sidetowel_test_${randomUUID().replaceAll('-', '')}`);
}

/**
 * Starts the real server on a new database, with a stopped clock and a real SMTP catcher. Jobs run
 * only when a test calls them. `overrides` replaces server options.
 */
export async function startTestServer(overrides = {}) {
  const databaseUrl = createTestDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const messages = [];
  const mailCatcher = await startMailCatcher(messages);
  const clock = new AdjustableClock();
  clock.set(START_INSTANT);
  const settings = readSettings({
    DATABASE_URL: databaseUrl,
    PORT: '0',
    PUBLIC_URL: 'http://127.0.0.1',
    SMTP_URL: mailCatcher.url,
    MAIL_FROM: 'Sidetowel <mail@sidetowel.example>',
    FILES_DIR: await mkdtemp(path.join(tmpdir(), 'sidetowel-files-')),
    LOG_LEVEL: overrides.logDestination ? 'info' : 'error',
  });

  const apps = [];
  async function startInstance(instanceOverrides = {}) {
    const options = { settings, clock, mailer: new SmtpMailer(settings), runsScheduledJobs: false };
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
      await mailCatcher.close();
      await dropDatabase(databaseUrl);
      await rm(settings.filesDirectory, { recursive: true, force: true });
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
