/** A mail or push that the dev server caught instead of delivering. */
export interface CaughtMessage {
  channel: 'mail' | 'push';
  /** An email address or a push token. */
  to: string;
  title: string;
  text: string;
  html?: string;
  data?: Record<string, string>;
}

/** The dev server's route that lists every `CaughtMessage`, oldest first. */
export const CAUGHT_MESSAGES_PATH = '/dev/messages';
