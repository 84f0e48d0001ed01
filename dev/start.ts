import { once } from 'node:events';
import { createServer } from 'node:net';
import { concurrently } from 'concurrently';
import { API_PORT, API_URL, DATABASE_URL, PREVIEW_PORT } from './dev-settings';
import { createDatabaseIfMissing } from './server/database';

async function assertPortIsFree(port: string, settingName: string): Promise<void> {
  const probe = createServer().listen(Number(port), '127.0.0.1');
  await once(probe, 'listening').catch(() => {
    throw new Error(`Port ${port} is in use. Stop what is using it, or set ${settingName}.`);
  });
  probe.close();
}

async function startDevelopment(): Promise<void> {
  await assertPortIsFree(API_PORT, 'PORT');
  await assertPortIsFree(PREVIEW_PORT, 'PREVIEW_PORT');
  await createDatabaseIfMissing(DATABASE_URL);
  await concurrently(
    [
      { name: 'tsc', command: 'tsc -b server --watch --preserveWatchOutput' },
      {
        name: 'api',
        command: 'node --watch --watch-preserve-output --import tsx dev/server/main.ts',
      },
      {
        name: 'app',
        command: `vite --config dev/web/vite.config.mts --port ${PREVIEW_PORT} --strictPort --logLevel warn`,
        env: { VITE_API_URL: API_URL },
      },
    ],
    { killOthersOn: ['success', 'failure'] },
  ).result;
}

startDevelopment().catch((error: unknown) => {
  // concurrently rejects with exit events, which it has already printed.
  if (error instanceof Error) console.error(error.message);
  process.exitCode = 1;
});
