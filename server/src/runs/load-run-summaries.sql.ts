import type { RunSummary } from '@sidetowel/shared';
import type { EntityManager } from 'typeorm';

type InstantKey = 'submittedAt' | 'receivedAt' | 'dueAt';
type RunSummaryRow = Omit<RunSummary, InstantKey> & Record<InstantKey, Date>;

const LOAD_RUN_SUMMARIES_SQL = `
  SELECT run.id, run.task_id AS "taskId", run.template_id AS "templateId",
         run.template_version AS "templateVersion", version.title, version.category,
         run.location_id AS "locationId", location.name AS "locationName",
         task.equipment_id AS "equipmentId", equipment.name AS "equipmentName",
         run.author_id AS "authorId", author.name AS "authorName",
         task.time_zone AS "timeZone", task.due_date AS "dueDate", task.due_at AS "dueAt",
         run.submitted_at AS "submittedAt", run.received_at AS "receivedAt",
         run.outcome, run.answers, run.corrects_run_id AS "correctsRunId", run.reason,
         run.out_of_range AS "outOfRange", run.skipped, run.late, run.synced_late AS "syncedLate",
         run.clock_adjusted AS "clockAdjusted", run.corrected
  FROM unnest($1::uuid[]) WITH ORDINALITY AS requested (id, position)
  JOIN task_runs run ON run.id = requested.id
  JOIN tasks task ON task.id = run.task_id
  JOIN template_versions version
    ON version.template_id = run.template_id AND version.version = run.template_version
  JOIN locations location ON location.id = run.location_id
  JOIN users author ON author.id = run.author_id
  LEFT JOIN equipment ON equipment.id = task.equipment_id
  ORDER BY requested.position`;

/** Loads the API form of runs in the order of `ids`, which the caller has already scoped. */
export async function loadRunSummaries(
  database: EntityManager,
  ids: string[],
): Promise<RunSummary[]> {
  const rows = await database.query<RunSummaryRow[]>(LOAD_RUN_SUMMARIES_SQL, [ids]);
  return rows.map(row => ({
    ...row,
    submittedAt: row.submittedAt.toISOString(),
    receivedAt: row.receivedAt.toISOString(),
    dueAt: row.dueAt.toISOString(),
  }));
}
