import type { EntityManager } from 'typeorm';
import type {
  Channel,
  ChannelContents,
  OutboxMessageEntity,
} from './entities/outbox-message.entity';

// One JSON parameter, because a VALUES list for every location exceeds the bind limit.
const INSERT_MESSAGES_SQL = `
  INSERT INTO outbox_messages (
    org_id, channel, recipient, content, named_user_ids, next_attempt_at, expires_at
  )
  SELECT * FROM jsonb_to_recordset($1) AS message (
    "orgId" uuid, channel text, recipient text, content jsonb, "namedUserIds" uuid[],
    "nextAttemptAt" timestamptz, "expiresAt" timestamptz
  )`;

export async function insertMessages(
  transaction: EntityManager,
  messages: Omit<OutboxMessageEntity, 'id' | 'attemptCount'>[],
): Promise<void> {
  await transaction.query(INSERT_MESSAGES_SQL, [JSON.stringify(messages)]);
}

// The earliest expiry goes first, so that a short-lived code does not wait behind reminders.
const CLAIM_MESSAGES_SQL = `
  WITH available AS MATERIALIZED (
    SELECT id FROM outbox_messages
    WHERE channel = $1 AND next_attempt_at <= $2 AND expires_at > $2
    ORDER BY expires_at
    LIMIT $4
    FOR UPDATE SKIP LOCKED
  ), claimed AS (
    UPDATE outbox_messages SET attempt_count = attempt_count + 1, next_attempt_at = $3
    WHERE id IN (SELECT id FROM available)
    RETURNING id, recipient, content, attempt_count AS "attemptCount"
  )
  SELECT * FROM claimed`;

export interface ClaimedMessage<MessageChannel extends Channel> {
  id: string;
  recipient: string;
  content: ChannelContents[MessageChannel];
  attemptCount: number;
}

/**
 * Leases up to `limit` messages. No connection is held while they are sent, and if this server
 * stops, another one claims them at `leaseEndsAt`.
 */
export function claimMessages<MessageChannel extends Channel>(
  database: EntityManager,
  channel: MessageChannel,
  { now, leaseEndsAt, limit }: { now: Date; leaseEndsAt: Date; limit: number },
): Promise<ClaimedMessage<MessageChannel>[]> {
  return database.query(CLAIM_MESSAGES_SQL, [channel, now, leaseEndsAt, limit]);
}
