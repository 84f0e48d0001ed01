import { createTransport, type Transporter } from 'nodemailer';
import { z } from 'zod';
import type { Settings } from '../config/settings';
import { RecipientRejectedError, type Mailer, type MailMessage } from './senders';

/** Nodemailer's defaults reach ten minutes, which is longer than the outbox's lease. */
const SMTP_TIMEOUT_MS = 30_000;

/** A permanent (5xx) reply to the recipient's address. */
const recipientRejectionSchema = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.int().min(500),
  response: z.string(),
});

export class SmtpMailer implements Mailer {
  private readonly transporter: Transporter;

  constructor({ smtpUrl, mailFrom }: Pick<Settings, 'smtpUrl' | 'mailFrom'>) {
    this.transporter = createTransport(
      { url: smtpUrl, connectionTimeout: SMTP_TIMEOUT_MS, socketTimeout: SMTP_TIMEOUT_MS },
      { from: mailFrom },
    );
  }

  async sendMail(message: MailMessage): Promise<void> {
    try {
      await this.transporter.sendMail(message);
    } catch (error) {
      const rejection = recipientRejectionSchema.safeParse(error).data;
      throw rejection ? new RecipientRejectedError(rejection.response) : error;
    }
  }
}
