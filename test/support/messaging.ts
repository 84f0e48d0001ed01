import { OutboxDeliveryService } from '@sidetowel/server/messaging/outbox-delivery.service';

/** Runs the delivery job of every channel once on `server` or on one of its instances. */
export async function deliverMessages({ app }) {
  const delivery = app.get(OutboxDeliveryService);
  await Promise.all([delivery.deliverMail(), delivery.deliverSms(), delivery.deliverPush()]);
}

/** The messages caught for an email address or a push token, oldest first. */
export function listMessagesTo(server, recipient) {
  return server.messages.filter(message => message.to === recipient);
}
