import { createTransport, type Transporter } from 'nodemailer';
import type { Settings } from '../config/settings';
import type { Mailer, MailMessage } from './senders';

export class SmtpMailer implements Mailer {
  private readonly transporter: Transporter;

  constructor({ smtpUrl, mailFrom }: Pick<Settings, 'smtpUrl' | 'mailFrom'>) {
    this.transporter = createTransport(smtpUrl, { from: mailFrom });
  }

  async sendMail(message: MailMessage): Promise<void> {
    await this.transporter.sendMail(message);
  }
}
