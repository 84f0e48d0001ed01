// Abstract classes, so that each serves as both the type and the injection token.

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export abstract class Mailer {
  abstract sendMail(message: MailMessage): Promise<void>;
}

export interface SmsMessage {
  /** E.164. */
  to: string;
  text: string;
}

/** Injected as null when the entry point passes none. */
export abstract class SmsSender {
  abstract sendSms(message: SmsMessage): Promise<void>;
}

export interface PushMessage {
  /** The value that the app's `PushService.register` returned. */
  token: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

/** Injected as null when the entry point passes none. */
export abstract class PushSender {
  abstract sendPush(message: PushMessage): Promise<void>;
}

/** A sender throws this when no retry can succeed. The outbox retries after any other error. */
export class RecipientRejectedError extends Error {}
