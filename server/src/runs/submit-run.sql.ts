import {
  getLocalDate,
  getSingleReading,
  type Run,
  type RunOutcome,
  type TemplateItem,
} from '@sidetowel/shared';
import type { EntityManager } from 'typeorm';
import { prepareStatement } from '../database/prepared-statement';
import type { TaskEntity } from '../tasks/entities/task.entity';

export type SubmissionTask = Pick<
  TaskEntity,
  'orgId' | 'locationId' | 'templateId' | 'timeZone' | 'earliestOpensAt' | 'overdueAt' | 'missedAt'
> & {
  /** Null when the task never had the requested version. */
  items: TemplateItem[] | null;
};

const FIND_TASK_SQL = `
  SELECT task.org_id AS "orgId", task.location_id AS "locationId", task.template_id AS "templateId",
         task.time_zone AS "timeZone", task.earliest_opens_at AS "earliestOpensAt",
         task.overdue_at AS "overdueAt", task.missed_at AS "missedAt",
         (SELECT items FROM template_versions
          WHERE template_id = task.template_id AND version = $2 AND $2 = ANY(task.template_versions))
  FROM tasks task WHERE task.id = $1`;

const executeFindTask = prepareStatement<SubmissionTask>('find_submission_task', FIND_TASK_SQL);

export async function findSubmissionTask(
  database: EntityManager,
  taskId: string,
  templateVersion: number,
): Promise<SubmissionTask | undefined> {
  const [task] = await executeFindTask(database, [taskId, templateVersion]);
  return task;
}

// One atomic statement. The row lock orders concurrent runs of a task, so exactly one is counted.
// A correction replaces the task's result but keeps who completed it and when.
const INSERT_RUN_SQL = `
  WITH locked_task AS (
    SELECT org_id, location_id, template_id, completed_at FROM tasks WHERE id = $2 FOR NO KEY UPDATE
  ), run AS (
    INSERT INTO task_runs (
      id, task_id, org_id, location_id, template_id, template_version, author_id, answers,
      submitted_at, submitted_date, received_at, corrects_run_id, reason,
      out_of_range, skipped, alert_pending, late, synced_late, clock_adjusted, outcome
    )
    SELECT $1, $2, org_id, location_id, template_id, $3, $4, $5, $6, $7, $8, $9, $10,
           $11::boolean, $12::boolean, $11 OR $12, $13, $14, $15,
           CASE WHEN $16 = 'counted' AND completed_at IS NOT NULL THEN 'duplicate' ELSE $16 END
    FROM locked_task
    ON CONFLICT (id) DO NOTHING
    RETURNING outcome
  ), updated_task AS (
    UPDATE tasks SET
      hidden = FALSE, run_id = $1, template_version = $3,
      out_of_range = $11, skipped = $12, reading = $17,
      completed_at = COALESCE(completed_at, $6),
      completed_by = COALESCE(completed_by, $4),
      synced_late = CASE WHEN completed_at IS NULL THEN $14 ELSE synced_late END
    WHERE id = $2 AND (SELECT outcome FROM run) IN ('counted', 'correction')
  )
  SELECT outcome FROM run`;

const executeInsertRun = prepareStatement<{ outcome: RunOutcome }>('insert_run', INSERT_RUN_SQL);

/** Returns the stored outcome, or undefined when a run with this id already exists. */
export async function insertRun(
  database: EntityManager,
  run: Run,
  timeZone: string,
): Promise<RunOutcome | undefined> {
  const [inserted] = await executeInsertRun(database, [
    run.id,
    run.taskId,
    run.templateVersion,
    run.authorId,
    JSON.stringify(run.answers),
    run.submittedAt,
    getLocalDate(run.submittedAt, timeZone),
    run.receivedAt,
    run.correctsRunId,
    run.reason,
    run.outOfRange,
    run.skipped,
    run.late,
    run.syncedLate,
    run.clockAdjusted,
    run.outcome,
    getSingleReading(run.answers),
  ]);
  return inserted?.outcome;
}
