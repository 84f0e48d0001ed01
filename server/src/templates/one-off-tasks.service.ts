import { Injectable } from '@nestjs/common';
import {
  GENERATION_WINDOW_DAYS,
  getLocalDate,
  getLocalTime,
  getWindowEndDate,
  type CreateTaskInput,
  type TaskDetail,
} from '@sidetowel/shared';
import { EntityManager } from 'typeorm';
import { Clock } from '../common/clock';
import { InvalidFieldsException } from '../common/exceptions';
import { LocationEntity } from '../locations/entities/location.entity';
import type { Actor } from '../scope/actor';
import { ScopeService } from '../scope/scope.service';
import { TaskEntity } from '../tasks/entities/task.entity';
import { TasksService } from '../tasks/tasks.service';
import { assertMemberAtLocation } from '../users/find-member';
import { TemplatesService } from './templates.service';

/** Every task comes from a template, so a single task is a copy of one with recurrence `once`. */
@Injectable()
export class OneOffTasksService {
  constructor(
    private readonly database: EntityManager,
    private readonly clock: Clock,
    private readonly scope: ScopeService,
    private readonly templates: TemplatesService,
    private readonly tasks: TasksService,
  ) {}

  async createTask(actor: Actor, input: CreateTaskInput): Promise<TaskDetail> {
    const { templateId, locationId, dueAt, assigneeId } = input;
    const source = await this.templates.getTemplate(actor, templateId);
    const location = await this.scope.getRecord(actor, LocationEntity, locationId);
    this.assertSchedulable(location, dueAt);
    if (assigneeId) {
      const { orgId } = location;
      await assertMemberAtLocation(this.database, { orgId, locationId }, assigneeId, 'assigneeId');
    }

    const copy = await this.templates.createTemplate(actor, {
      title: source.title,
      category: source.category,
      instructions: source.instructions,
      items: source.items,
      recurrence: { type: 'once', startDate: getLocalDate(dueAt, location.timeZone) },
      dueTime: getLocalTime(dueAt, location.timeZone),
      locationIds: [locationId],
      defaultAssigneeId: assigneeId ?? null,
      defaultRole: source.defaultRole,
    });
    const { id } = await this.database.findOneByOrFail(TaskEntity, { templateId: copy.id });
    return this.tasks.getTask(actor, id);
  }

  /** Rejects the input for which generation would create no task now. */
  private assertSchedulable({ archived, timeZone }: LocationEntity, dueAt: string): void {
    if (archived) throw new InvalidFieldsException({ locationId: 'This location is archived' });
    const today = getLocalDate(this.clock.now(), timeZone);
    const dueDate = getLocalDate(dueAt, timeZone);
    if (dueDate < today || dueDate > getWindowEndDate(today)) {
      throw new InvalidFieldsException({
        dueAt: `Choose a time today or in the next ${GENERATION_WINDOW_DAYS - 1} days`,
      });
    }
  }
}
