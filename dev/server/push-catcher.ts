import type { PushSender } from '@sidetowel/server/messaging/senders';
import type { CaughtMessage } from '../caught-message';

/** A `PushSender` that appends each push to `messages`. */
export function createPushCatcher(messages: CaughtMessage[]): PushSender {
  return {
    async sendPush({ token, title, body, data }) {
      messages.push({ channel: 'push', to: token, title, text: body, data });
    },
  };
}
