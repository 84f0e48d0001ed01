import type { EntityManager } from 'typeorm';
import type { NewEvent } from './new-event';

/** Bounds the job's memory after a long downtime. The next minute's run claims the rest. */
const MAX_CLAIMED_RUNS = 2000;

const CLAIM_RUN_EVENTS_SQL = `
  WITH run AS (
    UPDATE task_runs SET alert_pending = FALSE
    WHERE id IN (SELECT id FROM task_runs WHERE alert_pending ORDER BY received_at LIMIT $1)
    RETURNING id, org_id, location_id, task_id, out_of_range, skipped
  )
  SELECT gen_random_uuid() AS id, run.org_id AS "orgId", run.location_id AS "locationId",
         flag.kind, run.id AS "subjectId", task.due_date AS "dueDate", 0 AS "leadDays"
  FROM run
  JOIN tasks task ON task.id = run.task_id
  JOIN LATERAL (
    VALUES ('outOfRange', run.out_of_range), ('skippedItem', run.skipped)
  ) AS flag (kind, is_set) ON flag.is_set`;

/** Clears `alertPending` on runs, counted or not, and returns one event per flag of each. */
export function claimRunEvents(transaction: EntityManager): Promise<NewEvent[]> {
  return transaction.query(CLAIM_RUN_EVENTS_SQL, [MAX_CLAIMED_RUNS]);
}
