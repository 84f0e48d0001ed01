import { Injectable } from '@nestjs/common';
import type { LocationSchedule, ScheduleRevision } from '@sidetowel/shared';
import { EntityManager, type SelectQueryBuilder } from 'typeorm';
import { Clock } from '../common/clock';
import type { Actor } from '../scope/actor';
import { ScopeService } from '../scope/scope.service';
import { loadTemplateVersions } from '../templates/load-template-versions.sql';
import type { TaskEntity } from './entities/task.entity';
import { loadTasks } from './load-tasks.sql';
import { createTaskQuery, CURRENT_TASK_CONDITION } from './task-conditions.sql';

// Hashes the columns that can change, so that phones can poll without downloading the schedule.
const REVISION_COLUMN = `md5(COALESCE(string_agg(
  concat(
    task.id, task.template_version, task.due_at, task.assignee_id, task.run_id,
    (SELECT name FROM users WHERE id = COALESCE(task.completed_by, task.assignee_id)),
    (SELECT name FROM equipment WHERE id = task.equipment_id)
  ), ''
  ORDER BY task.id
), '')) AS revision`;

const IDS_COLUMN = "COALESCE(array_agg(task.id ORDER BY task.due_at, task.id), '{}') AS ids";

@Injectable()
export class ScheduleService {
  constructor(
    private readonly database: EntityManager,
    private readonly clock: Clock,
    private readonly scope: ScopeService,
  ) {}

  async getSchedule(actor: Actor, locationId: string): Promise<LocationSchedule> {
    const query = await this.createCurrentTaskQuery(actor, locationId);
    const { revision, ids } = (await query
      .select([REVISION_COLUMN, IDS_COLUMN])
      .getRawOne()) as ScheduleRevision & { ids: string[] };
    const tasks = await loadTasks(this.database, ids, this.clock.now());
    return { revision, tasks, versions: await loadTemplateVersions(this.database, tasks) };
  }

  async getRevision(actor: Actor, locationId: string): Promise<ScheduleRevision> {
    const query = await this.createCurrentTaskQuery(actor, locationId);
    return (await query.select(REVISION_COLUMN).getRawOne()) as ScheduleRevision;
  }

  private async createCurrentTaskQuery(
    actor: Actor,
    locationId: string,
  ): Promise<SelectQueryBuilder<TaskEntity>> {
    const locations = await this.scope.listLocations(actor, locationId);
    return createTaskQuery(this.database, locations, this.clock.now()).andWhere(
      CURRENT_TASK_CONDITION,
    );
  }
}
