import { Logger } from '@nestjs/common';
import { config as loadDotenv } from 'dotenv';
import { systemClock } from './common/clock';
import { readSettings } from './config/settings';
import { createServer } from './create-server';
import { SmtpMailer } from './messaging/smtp-mailer';

async function startServer(): Promise<void> {
  loadDotenv({ quiet: true });
  const settings = readSettings(process.env);
  const app = await createServer({
    settings,
    clock: systemClock,
    mailer: new SmtpMailer(settings),
  });
  app.enableShutdownHooks();
  await app.listen(settings.port, settings.host);
  new Logger('Main').log(`Sidetowel is listening on ${await app.getUrl()}`);
}

startServer().catch((error: unknown) => {
  const reason = error instanceof Error && error.message ? error.message : error;
  console.error('Sidetowel could not start.', reason);
  process.exit(1);
});
