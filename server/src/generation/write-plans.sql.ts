import type { EntityManager } from 'typeorm';
import type { TemplateEntity } from '../templates/entities/template.entity';
import { GenerationCursorEntity } from './entities/generation-cursor.entity';
import type { LocationPlan } from './plan-tasks';

// One array parameter per column, because a VALUES list of this size exceeds the bind limit.
// The WHERE clause protects a task that a run completed after the plan was made.
const UPSERT_TASKS_SQL = `
  INSERT INTO tasks (
    org_id, template_id, template_version, template_versions, category, assignee_role,
    location_id, equipment_id, assignee_id, due_date, time_zone,
    opens_at, earliest_opens_at, due_at, overdue_at, missed_at
  )
  SELECT $1, $2, $3::integer, ARRAY[$3::integer], $4, $5,
         location_id, equipment_id, assignee_id, due_date, time_zone,
         opens_at, opens_at, due_at, overdue_at, missed_at
  FROM unnest($6::uuid[], $7::uuid[], $8::uuid[], $9::date[], $10::integer[])
    AS planned (location_id, equipment_id, assignee_id, due_date, timing_number)
  JOIN unnest(
    $11::text[], $12::timestamptz[], $13::timestamptz[], $14::timestamptz[], $15::timestamptz[]
  ) WITH ORDINALITY AS timing (time_zone, opens_at, due_at, overdue_at, missed_at, timing_number)
    USING (timing_number)
  ON CONFLICT (template_id, due_date, location_id, equipment_id) DO UPDATE SET
    hidden = FALSE,
    template_version = excluded.template_version,
    template_versions =
      array_remove(tasks.template_versions, excluded.template_version) || excluded.template_version,
    category = excluded.category,
    assignee_role = excluded.assignee_role,
    assignee_id =
      CASE WHEN tasks.assigned_manually THEN tasks.assignee_id ELSE excluded.assignee_id END,
    time_zone = excluded.time_zone,
    opens_at = excluded.opens_at,
    earliest_opens_at = LEAST(tasks.earliest_opens_at, excluded.opens_at),
    due_at = excluded.due_at,
    overdue_at = excluded.overdue_at,
    missed_at = excluded.missed_at
  WHERE tasks.completed_at IS NULL`;

const TASK_PROPERTIES = ['locationId', 'equipmentId', 'assigneeId', 'dueDate'] as const;
const TIMING_PROPERTIES = ['timeZone', 'opensAt', 'dueAt', 'overdueAt', 'missedAt'] as const;

const HIDE_TASKS_SQL = 'UPDATE tasks SET hidden = TRUE WHERE id = ANY($1) AND completed_at IS NULL';

export async function writePlans(
  transaction: EntityManager,
  template: TemplateEntity,
  plans: LocationPlan[],
): Promise<void> {
  if (plans.length === 0) return;
  const tasks = plans.flatMap(plan => plan.scheduledTasks);
  // A time zone's tasks of one day share a timing. Each is sent once, as timestamps are slow to encode.
  const timings = [...new Set(tasks.map(task => task.timing))];
  const timingNumbers = new Map(timings.map((timing, index) => [timing, index + 1]));
  await transaction.query(UPSERT_TASKS_SQL, [
    template.orgId,
    template.id,
    template.version,
    template.category,
    template.defaultRole,
    ...TASK_PROPERTIES.map(property => tasks.map(task => task[property])),
    tasks.map(task => timingNumbers.get(task.timing)),
    ...TIMING_PROPERTIES.map(property => timings.map(timing => timing[property])),
  ]);
  await transaction.query(HIDE_TASKS_SQL, [plans.flatMap(plan => plan.hiddenTaskIds)]);
  await transaction.upsert(
    GenerationCursorEntity,
    plans.map(plan => plan.cursor),
    ['templateId', 'locationId'],
  );
}
