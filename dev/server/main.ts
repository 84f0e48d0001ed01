import { systemClock } from '@sidetowel/server/common/clock';
import { readSettings } from '@sidetowel/server/config/settings';
import { SmtpMailer } from '@sidetowel/server/messaging/smtp-mailer';
import type { CaughtMessage } from '../caught-message';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../demo/logins';
import { seedDemoIfEmpty } from '../demo/seed-demo';
import { API_PORT, API_URL, DATABASE_URL, MAIL_FROM, PREVIEW_URL } from '../dev-settings';
import { startMailCatcher } from './mail-catcher';
import { startDevServer } from './start-dev-server';

async function startServer(): Promise<void> {
  const messages: CaughtMessage[] = [];
  const mailCatcher = await startMailCatcher(messages);
  const settings = readSettings({
    DATABASE_URL,
    PORT: API_PORT,
    PUBLIC_URL: API_URL,
    SMTP_URL: mailCatcher.url,
    MAIL_FROM,
    FILES_DIR: '.data/files',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
  });
  await seedDemoIfEmpty(settings);

  await startDevServer(
    {
      settings,
      clock: systemClock,
      mailer: new SmtpMailer(settings),
      appLinkPrefix: `${PREVIEW_URL}/?link=`,
    },
    messages,
  );
  console.log(`
Sidetowel is running. Press Ctrl-C to stop.

  App       ${PREVIEW_URL}
  API docs  ${API_URL}/docs
  Logins    ${DEMO_LOGINS.map(login => login.email).join(', ')}
  Password  ${DEMO_PASSWORD}
`);
}

void startServer();
