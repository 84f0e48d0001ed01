import { ConflictException, Injectable } from '@nestjs/common';
import {
  TASK_EQUALITY_FILTERS,
  type AssignTaskInput,
  type Page,
  type Task,
  type TaskDetail,
  type TaskFilters,
  type TaskGroupCounts,
  type TaskListQuery,
} from '@sidetowel/shared';
import { EntityManager, type SelectQueryBuilder } from 'typeorm';
import { Clock } from '../common/clock';
import { RecordNotFoundException } from '../common/exceptions';
import { fetchPage } from '../common/pagination';
import { countRows } from '../database/count-rows.sql';
import { lockOrganization } from '../organizations/organization-lock';
import type { Actor } from '../scope/actor';
import { ScopeService } from '../scope/scope.service';
import { TemplateVersionEntity } from '../templates/entities/template-version.entity';
import { assertMemberAtLocation } from '../users/find-member';
import { TaskEntity } from './entities/task.entity';
import { loadTasks } from './load-tasks.sql';
import {
  createTaskQuery,
  CURRENT_TASK_CONDITION,
  TASK_FLAG_CONDITIONS,
  TASK_GROUP_CONDITIONS,
  TASK_STATUS_CONDITIONS,
} from './task-conditions.sql';

/** True when neither a location nor a range around each location's today narrows the list. */
function isUnbounded({ locationId, current, group, status, fromDayOffset }: TaskFilters): boolean {
  const isRecentOnly = current || group || status === 'pending' || status === 'overdue';
  return !locationId && !isRecentOnly && fromDayOffset === undefined;
}

@Injectable()
export class TasksService {
  constructor(
    private readonly database: EntityManager,
    private readonly clock: Clock,
    private readonly scope: ScopeService,
  ) {}

  async listTasks(actor: Actor, listQuery: TaskListQuery): Promise<Page<Task>> {
    const now = this.clock.now();
    const query = await this.createFilteredQuery(actor, listQuery, now);
    if (isUnbounded(listQuery)) {
      // Redundant as a filter. It lets PostgreSQL read the organization's index in page order.
      query.andWhere('task.orgId = :orgId', { orgId: actor.orgId });
    }
    // Pages over ids first, so that the joins for names run on one page of rows only.
    const page = await fetchPage(
      query.select(['task.id', 'task.dueDate', 'task.dueAt']),
      listQuery,
      {
        by: ['dueDate', 'dueAt'],
        direction: listQuery.order === 'desc' ? 'DESC' : 'ASC',
      },
    );
    const ids = page.items.map(task => task.id);
    return { items: await loadTasks(this.database, ids, now), nextCursor: page.nextCursor };
  }

  async countTasks(actor: Actor, filters: TaskFilters): Promise<TaskGroupCounts> {
    const query = await this.createFilteredQuery(actor, filters, this.clock.now());
    return countRows(query, TASK_GROUP_CONDITIONS);
  }

  async getTask(actor: Actor, id: string): Promise<TaskDetail> {
    await this.scope.getRecord(actor, TaskEntity, id);
    const [task] = await loadTasks(this.database, [id], this.clock.now());
    if (!task) throw new RecordNotFoundException();
    const { instructions, items } = await this.database.findOneByOrFail(TemplateVersionEntity, {
      templateId: task.templateId,
      version: task.templateVersion,
    });
    return { ...task, instructions, items };
  }

  async assignTask(actor: Actor, id: string, { assigneeId }: AssignTaskInput): Promise<TaskDetail> {
    await this.database.transaction(async transaction => {
      // Without the lock, the task could be assigned to a member who is being removed.
      await lockOrganization(transaction, actor.orgId);
      const task = await this.scope.getRecord(actor, TaskEntity, id, transaction);
      if (task.completedAt) throw new ConflictException('This task is already done');
      if (assigneeId) await assertMemberAtLocation(transaction, task, assigneeId, 'assigneeId');
      await transaction.update(TaskEntity, id, { assigneeId, assignedManually: true });
    });
    return this.getTask(actor, id);
  }

  private async createFilteredQuery(
    actor: Actor,
    filters: TaskFilters,
    now: Date,
  ): Promise<SelectQueryBuilder<TaskEntity>> {
    const locations = await this.scope.listLocations(actor, filters.locationId);
    const query = createTaskQuery(this.database, locations, now).setParameters(filters);
    for (const name of TASK_EQUALITY_FILTERS) {
      if (filters[name]) query.andWhere(`task.${name} = :${name}`);
    }
    if (filters.from) query.andWhere('task.dueDate >= :from');
    if (filters.to) query.andWhere('task.dueDate <= :to');
    if (filters.fromDayOffset !== undefined) {
      query.andWhere('task.dueDate >= local_day.today + CAST(:fromDayOffset AS integer)');
    }
    if (filters.toDayOffset !== undefined) {
      query.andWhere('task.dueDate <= local_day.today + CAST(:toDayOffset AS integer)');
    }
    if (filters.status) query.andWhere(TASK_STATUS_CONDITIONS[filters.status]);
    if (filters.group) query.andWhere(TASK_GROUP_CONDITIONS[filters.group]);
    if (filters.flag) query.andWhere(TASK_FLAG_CONDITIONS[filters.flag]);
    if (filters.current) query.andWhere(CURRENT_TASK_CONDITION);
    return query;
  }
}
