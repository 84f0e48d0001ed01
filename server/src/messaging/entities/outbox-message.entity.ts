import { Column, Entity, Index } from 'typeorm';
import { OrganizationRecord } from '../../scope/organization-record';
import type { MailContent } from '../render-mail';
import type { PushMessage, SmsMessage } from '../senders';

/** The content that a message stores on each channel. */
export interface ChannelContents {
  mail: MailContent;
  sms: Omit<SmsMessage, 'to'>;
  push: Omit<PushMessage, 'token'>;
}

export type Channel = keyof ChannelContents;

/** A message that awaits delivery. The row is then deleted, because `content` can hold a code. */
@Entity('outbox_messages')
@Index(['channel', 'expiresAt'])
export class OutboxMessageEntity extends OrganizationRecord {
  @Column('text')
  channel!: Channel;

  /** An email address, an E.164 number, or for a push the id of a session. */
  @Column('text')
  recipient!: string;

  @Column('jsonb')
  content!: ChannelContents[Channel];

  /** The users whose names appear in `content`. */
  @Column('uuid', { array: true })
  namedUserIds!: string[];

  @Column('integer', { default: 0 })
  attemptCount!: number;

  /** While an attempt is in progress, the end of that server's lease on the row. */
  @Column('timestamptz')
  nextAttemptAt!: Date;

  @Column('timestamptz')
  expiresAt!: Date;
}
