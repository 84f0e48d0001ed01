import {
  DEADLINE_REMINDER_TIME,
  getCurrentLeadDays,
  getLocalDate,
  getLocalTime,
  MAX_STANDARD_LEAD_DAYS,
  type CalendarDate,
  type Deadline,
} from '@sidetowel/shared';
import type { EntityManager } from 'typeorm';
import type { NewEvent } from './new-event';

type DeadlineRow = Omit<NewEvent, 'leadDays'> & Deadline & { today: CalendarDate };

const LIST_TIME_ZONES_SQL = 'SELECT DISTINCT time_zone AS "timeZone" FROM locations';

// The row locks keep a concurrent deletion from failing the foreign keys of the new events.
const SCAN_DEADLINES_SQL = `
  WITH scan AS (
    INSERT INTO deadline_scans (location_id, scanned_date)
    SELECT location.id, zone.today
    FROM locations location
    JOIN unnest($1::text[], $2::date[]) AS zone (name, today) ON zone.name = location.time_zone
    WHERE NOT location.archived AND NOT EXISTS (
      SELECT FROM deadline_scans WHERE location_id = location.id AND scanned_date >= zone.today
    )
    ON CONFLICT (location_id) DO UPDATE SET scanned_date = excluded.scanned_date
    RETURNING location_id, scanned_date AS today
  ), due_document AS (
    SELECT * FROM documents JOIN scan USING (location_id)
    WHERE expires_at <= today + GREATEST(remind_days_before, $3::integer)
    FOR KEY SHARE OF documents
  ), due_service AS (
    SELECT * FROM services JOIN scan USING (location_id)
    WHERE next_due_at <= today + $3::integer
    FOR KEY SHARE OF services
  )
  SELECT gen_random_uuid() AS id, org_id AS "orgId", location_id AS "locationId", today,
         'documentExpiry' AS kind, id AS "subjectId", expires_at AS "dueDate",
         holder_id AS "assigneeId", remind_days_before AS "remindDaysBefore", NULL AS "lastDoneAt"
  FROM due_document
  UNION ALL
  SELECT gen_random_uuid(), org_id, location_id, today,
         'serviceDue', id, next_due_at, NULL, NULL, last_done_at
  FROM due_service`;

/**
 * Scans each location once per local day, on the first call from 09:00, and returns the current
 * event of each document and service there, including events that are already recorded.
 */
export async function claimDeadlineEvents(
  transaction: EntityManager,
  now: Date,
): Promise<NewEvent[]> {
  const zoneRows = await transaction.query<{ timeZone: string }[]>(LIST_TIME_ZONES_SQL);
  const timeZones = zoneRows
    .map(row => row.timeZone)
    .filter(timeZone => getLocalTime(now, timeZone) >= DEADLINE_REMINDER_TIME);
  const rows = await transaction.query<DeadlineRow[]>(SCAN_DEADLINES_SQL, [
    timeZones,
    timeZones.map(timeZone => getLocalDate(now, timeZone)),
    MAX_STANDARD_LEAD_DAYS,
  ]);
  return rows.flatMap(row => {
    const leadDays = getCurrentLeadDays(row, row.today);
    return leadDays === null ? [] : { ...row, leadDays };
  });
}
