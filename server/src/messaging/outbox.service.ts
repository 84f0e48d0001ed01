import { Inject, Injectable } from '@nestjs/common';
import { DAY_MS } from '@sidetowel/shared';
import { ArrayContains, In, type EntityManager } from 'typeorm';
import { Clock } from '../common/clock';
import {
  OutboxMessageEntity,
  type Channel,
  type ChannelContents,
} from './entities/outbox-message.entity';
import { insertMessages } from './outbox.sql';
import { PushSender, SmsSender } from './senders';

const DEFAULT_MESSAGE_TTL_MS = 3 * DAY_MS;

interface OutgoingMessage<MessageChannel extends Channel> {
  orgId: string;
  /** An email address, an E.164 number, or for a push the id of a session. */
  recipient: string;
  content: ChannelContents[MessageChannel];
  /** The users whose names appear in `content`. See `cancelMessagesNaming`. */
  namedUserIds?: string[];
  /** When an undelivered message is dropped. Defaults to three days from now. */
  expiresAt?: Date;
}

/** Stores messages in the caller's transaction, so that they are sent only if it commits. */
@Injectable()
export class OutboxService {
  constructor(
    private readonly clock: Clock,
    @Inject(SmsSender) private readonly smsSender: SmsSender | null,
    @Inject(PushSender) private readonly pushSender: PushSender | null,
  ) {}

  /** False when the entry point passed no sender for `channel`. */
  hasSender(channel: Channel): boolean {
    return { mail: true, sms: this.smsSender !== null, push: this.pushSender !== null }[channel];
  }

  async enqueueMessages<MessageChannel extends Channel>(
    transaction: EntityManager,
    channel: MessageChannel,
    messages: OutgoingMessage<MessageChannel>[],
  ): Promise<void> {
    if (!this.hasSender(channel)) throw new Error(`The channel "${channel}" has no sender`);
    const now = this.clock.now();
    const defaultExpiresAt = new Date(now.getTime() + DEFAULT_MESSAGE_TTL_MS);
    const rows = messages.map(
      ({ namedUserIds = [], expiresAt = defaultExpiresAt, ...message }) => ({
        ...message,
        channel,
        namedUserIds,
        expiresAt,
        nextAttemptAt: now,
      }),
    );
    await insertMessages(transaction, rows);
  }

  /** Deletes an organization's undelivered messages to these email addresses and phone numbers. */
  async cancelMessagesTo(
    transaction: EntityManager,
    orgId: string,
    recipients: string[],
  ): Promise<void> {
    await transaction.delete(OutboxMessageEntity, { orgId, recipient: In(recipients) });
  }

  /** Deletes the undelivered messages, to anyone, that hold this user's name. */
  async cancelMessagesNaming(transaction: EntityManager, userId: string): Promise<void> {
    await transaction.delete(OutboxMessageEntity, { namedUserIds: ArrayContains([userId]) });
  }
}
