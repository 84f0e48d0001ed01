import type { Clock } from '@sidetowel/server/common/clock';
import type { Settings } from '@sidetowel/server/config/settings';
import { SmtpMailer } from '@sidetowel/server/messaging/smtp-mailer';
import type { ServerOptions } from '@sidetowel/server/server-options';

/** For a server whose caller controls `clock` and calls each job directly. */
export function buildOptionsWithoutJobs(settings: Settings, clock: Clock): ServerOptions {
  return { settings, clock, mailer: new SmtpMailer(settings), runsScheduledJobs: false };
}
