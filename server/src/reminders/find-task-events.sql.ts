import type { EntityManager } from 'typeorm';
import type { NewEvent } from './new-event';

// A task has only the event of its present status, so after downtime an overdue task gets no due
// reminder and a missed one gets none. A task is missed within three days of its due time, so the
// lower bound on `due_at` excludes nothing; it lets the index skip older missed tasks.
const FIND_TASK_EVENTS_SQL = `
  WITH open_task AS (
    SELECT *, CASE WHEN overdue_at <= $1 THEN 'taskOverdue' ELSE 'taskDue' END AS kind
    FROM tasks
    WHERE completed_at IS NULL AND NOT hidden
      AND due_at BETWEEN $1::timestamptz - interval '3 days' AND $1 AND missed_at > $1
  )
  SELECT gen_random_uuid() AS id, task.org_id AS "orgId", task.location_id AS "locationId",
         task.kind, task.id AS "subjectId", task.due_date AS "dueDate", 0 AS "leadDays",
         task.assignee_id AS "assigneeId", task.assignee_role AS "assigneeRole"
  FROM open_task task
  JOIN locations location ON location.id = task.location_id AND NOT location.archived
  WHERE NOT EXISTS (
    SELECT FROM reminder_events event WHERE event.subject_id = task.id AND event.kind = task.kind
  )`;

export function findTaskEvents(transaction: EntityManager, now: Date): Promise<NewEvent[]> {
  return transaction.query(FIND_TASK_EVENTS_SQL, [now]);
}
