import type { DestinationStream } from 'pino';
import type { Clock } from './common/clock';
import type { Settings } from './config/settings';
import type { Mailer, PushSender, SmsSender } from './messaging/senders';

/** The injection token of the prefix of links that open the app. */
export const APP_LINK_PREFIX = Symbol('APP_LINK_PREFIX');

/** Everything that an entry point passes to `createServer`. */
export interface ServerOptions {
  settings: Settings;
  clock: Clock;
  mailer: Mailer;
  smsSender?: SmsSender;
  pushSender?: PushSender;
  /** Defaults to the phone app's URL scheme. */
  appLinkPrefix?: string;
  /** Defaults to true. When false, a job runs only when its method is called. */
  runsScheduledJobs?: boolean;
  /** Defaults to standard output. */
  logDestination?: DestinationStream;
}
