import { getTaskStatus, type Task, type TaskInstants } from '@sidetowel/shared';
import type { EntityManager } from 'typeorm';

type TaskRow = Omit<Task, keyof TaskInstants | 'status' | 'completedAt'> &
  TaskInstants<Date> & { completedAt: Date | null };

const LOAD_TASKS_SQL = `
  SELECT task.id, task.template_id AS "templateId", task.template_version AS "templateVersion",
         version.title, task.category, jsonb_array_length(version.items) AS "itemCount",
         task.location_id AS "locationId",
         task.equipment_id AS "equipmentId", equipment.name AS "equipmentName",
         task.time_zone AS "timeZone", task.due_date AS "dueDate",
         task.opens_at AS "opensAt", task.due_at AS "dueAt",
         task.overdue_at AS "overdueAt", task.missed_at AS "missedAt",
         task.assignee_id AS "assigneeId", assignee.name AS "assigneeName",
         task.assignee_role AS "assigneeRole", task.completed_at AS "completedAt",
         task.completed_by AS "completedBy", completer.name AS "completedByName",
         task.run_id AS "runId", task.reading, task.out_of_range AS "outOfRange", task.skipped
  FROM unnest($1::uuid[]) WITH ORDINALITY AS requested (id, position)
  JOIN tasks task ON task.id = requested.id
  JOIN template_versions version
    ON version.template_id = task.template_id AND version.version = task.template_version
  LEFT JOIN equipment ON equipment.id = task.equipment_id
  LEFT JOIN users assignee ON assignee.id = task.assignee_id
  LEFT JOIN users completer ON completer.id = task.completed_by
  ORDER BY requested.position`;

/** Loads the API form of tasks in the order of `ids`, which the caller has already scoped. */
export async function loadTasks(
  database: EntityManager,
  ids: string[],
  now: Date,
): Promise<Task[]> {
  const rows = await database.query<TaskRow[]>(LOAD_TASKS_SQL, [ids]);
  return rows.map(row => ({
    ...row,
    status: getTaskStatus(row, now),
    opensAt: row.opensAt.toISOString(),
    dueAt: row.dueAt.toISOString(),
    overdueAt: row.overdueAt.toISOString(),
    missedAt: row.missedAt.toISOString(),
    completedAt: row.completedAt?.toISOString() ?? null,
  }));
}
