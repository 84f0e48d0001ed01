import type { EntityManager } from 'typeorm';
import type { NewEvent } from './new-event';

const INSERT_EVENTS_SQL = `
  INSERT INTO reminder_events (
    id, org_id, location_id, kind, subject_id, due_date, lead_days,
    document_id, service_id, created_at
  )
  SELECT event.*,
         CASE kind WHEN 'documentExpiry' THEN "subjectId" END,
         CASE kind WHEN 'serviceDue' THEN "subjectId" END,
         $2
  FROM jsonb_to_recordset($1) AS event (
    id uuid, "orgId" uuid, "locationId" uuid, kind text, "subjectId" uuid,
    "dueDate" date, "leadDays" smallint
  )
  ON CONFLICT DO NOTHING
  RETURNING id`;

/** Returns those of `events` that were not recorded before. */
export async function insertEvents(
  transaction: EntityManager,
  events: NewEvent[],
  now: Date,
): Promise<NewEvent[]> {
  const rows = await transaction.query<{ id: string }[]>(INSERT_EVENTS_SQL, [
    JSON.stringify(events),
    now,
  ]);
  const insertedIds = new Set(rows.map(row => row.id));
  return events.filter(event => insertedIds.has(event.id));
}

const INSERT_REMINDERS_SQL = `
  INSERT INTO reminders (event_id, user_id, org_id, location_id, created_at)
  SELECT event.id, recipient.user_id, event.org_id, event.location_id, event.created_at
  FROM unnest($1::uuid[], $2::uuid[]) AS recipient (event_id, user_id)
  JOIN reminder_events event ON event.id = recipient.event_id`;

export async function insertReminders(
  transaction: EntityManager,
  reminders: { eventId: string; userId: string }[],
): Promise<void> {
  await transaction.query(INSERT_REMINDERS_SQL, [
    reminders.map(reminder => reminder.eventId),
    reminders.map(reminder => reminder.userId),
  ]);
}

const DELETE_REMINDERS_SQL = `
  DELETE FROM reminders WHERE event_id IN (SELECT id FROM reminder_events WHERE created_at < $1)`;

// The events of a deadline that is still current are kept, or it would be announced again.
const DELETE_EVENTS_SQL = `
  DELETE FROM reminder_events event
  WHERE created_at < $1
    AND NOT EXISTS (SELECT FROM documents WHERE id = event.document_id AND expires_at = event.due_date)
    AND NOT EXISTS (SELECT FROM services WHERE id = event.service_id AND next_due_at = event.due_date)`;

export async function deleteRemindersBefore(database: EntityManager, cutoff: Date): Promise<void> {
  await database.query(DELETE_REMINDERS_SQL, [cutoff]);
  await database.query(DELETE_EVENTS_SQL, [cutoff]);
}
