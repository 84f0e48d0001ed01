import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { CaughtMessage } from '../caught-message';

interface MailCatcher {
  url: string;
  close(): Promise<void>;
}

/** Starts an SMTP server on loopback that appends each mail to `messages`. */
export async function startMailCatcher(messages: CaughtMessage[], port = 0): Promise<MailCatcher> {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        for (const { address } of envelope.rcptTo) {
          messages.push({
            channel: 'mail',
            to: address,
            title: subject,
            text,
            html: html || undefined,
          });
        }
        callback();
      }, callback);
    },
  });
  const listener = smtp.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
}
