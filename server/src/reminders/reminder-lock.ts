import type { EntityManager } from 'typeorm';

/**
 * Excludes the reminder jobs of every server until `transaction` ends. Two concurrent jobs could
 * split one minute's events into two messages. A job also locks runs before their location, so it
 * would deadlock with a cascading deletion, which locks them in the opposite order.
 */
export async function lockReminders(transaction: EntityManager): Promise<void> {
  await transaction.query("SELECT pg_advisory_xact_lock(hashtext('sidetowel.reminders'))");
}
