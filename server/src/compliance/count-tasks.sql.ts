import {
  UPCOMING_DAYS,
  type ComplianceCounts,
  type DayRange,
  type MissedTemplate,
  type TaskCounters,
} from '@sidetowel/shared';
import type { EntityManager, SelectQueryBuilder } from 'typeorm';
import { countRows, listCountColumns } from '../database/count-rows.sql';
import type { LocationEntity } from '../locations/entities/location.entity';
import type { TaskEntity } from '../tasks/entities/task.entity';
import {
  createTaskQuery,
  TASK_FLAG_CONDITIONS,
  TASK_GROUP_CONDITIONS,
  UNRESOLVED_TASK_CONDITION,
} from '../tasks/task-conditions.sql';
import { TemplateEntity } from '../templates/entities/template.entity';

// These queries read only the columns of tasks_location_due_date_index, so they skip the table.

const MAX_MISSED_TEMPLATES = 5;

const COUNT_CONDITIONS: Record<keyof ComplianceCounts, string> = {
  onTime: TASK_FLAG_CONDITIONS.on_time,
  late: TASK_FLAG_CONDITIONS.late,
  overdue: TASK_GROUP_CONDITIONS.overdue,
  missed: TASK_GROUP_CONDITIONS.missed,
  outOfRange: TASK_FLAG_CONDITIONS.out_of_range,
  skipped: TASK_FLAG_CONDITIONS.skipped,
  syncedLate: TASK_FLAG_CONDITIONS.synced_late,
};

export interface PeriodCounts extends ComplianceCounts {
  locationId: string;
  periodIndex: number;
}

function createRangeQuery(
  database: EntityManager,
  locations: LocationEntity[],
  now: Date,
  range: DayRange,
): SelectQueryBuilder<TaskEntity> {
  return createTaskQuery(database, locations, now).andWhere(
    `task.due_date BETWEEN local_day.today + CAST(:fromDayOffset AS integer)
                       AND local_day.today + CAST(:toDayOffset AS integer)`,
    range,
  );
}

/** Returns a row per location and period that has tasks. `periods` are adjacent, oldest first. */
export function countTasksByPeriod(
  database: EntityManager,
  locations: LocationEntity[],
  now: Date,
  periods: DayRange[],
): Promise<PeriodCounts[]> {
  const periodStarts = periods.map(period => period.fromDayOffset);
  const range = {
    fromDayOffset: Math.min(...periodStarts),
    toDayOffset: Math.max(...periods.map(period => period.toDayOffset)),
  };
  return createRangeQuery(database, locations, now, range)
    .select([
      'task.location_id AS "locationId"',
      'width_bucket(task.due_date - local_day.today, CAST(:periodStarts AS integer[])) - 1 AS "periodIndex"',
      ...listCountColumns(COUNT_CONDITIONS),
    ])
    .setParameters({ periodStarts })
    .groupBy('"locationId", "periodIndex"')
    .getRawMany();
}

export function loadTaskCounters(
  database: EntityManager,
  locations: LocationEntity[],
  now: Date,
): Promise<TaskCounters> {
  const query = createTaskQuery(database, locations, now)
    .andWhere(UNRESOLVED_TASK_CONDITION)
    .andWhere(`task.due_date <= local_day.today + ${UPCOMING_DAYS}`);
  const { overdue, due_today: dueToday, upcoming } = TASK_GROUP_CONDITIONS;
  return countRows(query, { overdue, dueToday, upcoming });
}

export function listMostMissedTemplates(
  database: EntityManager,
  locations: LocationEntity[],
  now: Date,
  range: DayRange,
): Promise<MissedTemplate[]> {
  const { done, overdue, missed } = TASK_GROUP_CONDITIONS;
  const countsQuery = createRangeQuery(database, locations, now, range)
    .select([
      'task.template_id AS template_id',
      'task.location_id AS location_id',
      `COUNT(*) FILTER (WHERE ${missed}) AS missed_count`,
      `COUNT(*) FILTER (WHERE (${done}) OR (${overdue}) OR (${missed})) AS due_count`,
    ])
    .groupBy('task.template_id, task.location_id');
  return database
    .createQueryBuilder(TemplateEntity, 'template')
    .innerJoin(`(${countsQuery.getQuery()})`, 'counts', 'counts.template_id = template.id')
    .setParameters(countsQuery.getParameters())
    .select([
      'template.id AS id',
      'template.title AS title',
      'template.category AS category',
      'array_agg(counts.location_id ORDER BY counts.location_id) AS "locationIds"',
      'CAST(SUM(counts.missed_count) AS integer) AS "missedCount"',
      'CAST(SUM(counts.due_count) AS integer) AS "dueCount"',
    ])
    .where('counts.missed_count > 0')
    .groupBy('template.id')
    .orderBy({ '"missedCount"': 'DESC', '"dueCount"': 'ASC', 'template.title': 'ASC' })
    .limit(MAX_MISSED_TEMPLATES)
    .getRawMany();
}
