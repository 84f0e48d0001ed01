import { Injectable, Logger } from '@nestjs/common';
import { Cron, CronExpression, Timeout } from '@nestjs/schedule';
import { addDays, getLocalDate } from '@sidetowel/shared';
import {
  ArrayContains,
  EntityManager,
  LessThanOrEqual,
  MoreThanOrEqual,
  type FindOptionsWhere,
} from 'typeorm';
import { Clock } from '../common/clock';
import { OrganizationEntity } from '../organizations/entities/organization.entity';
import { TaskEntity } from '../tasks/entities/task.entity';
import { TemplateEntity } from '../templates/entities/template.entity';
import { GenerationCursorEntity } from './entities/generation-cursor.entity';
import { loadGenerationInput, type GenerationInput } from './generation-input';
import { planExtension, planReschedule, type ScheduleChange } from './plan-tasks';
import { writePlans } from './write-plans.sql';

/** The record that a change modifies. It selects the templates to reschedule. */
type ChangedRecord = { templateId: string } | { locationId: string } | { equipmentId: string };

// Does not block the foreign key checks of concurrent inserts, as FOR UPDATE would.
const ROW_LOCK = { mode: 'for_no_key_update' } as const;

function toTemplateFilter(record: ChangedRecord): FindOptionsWhere<TemplateEntity> {
  if ('templateId' in record) return { id: record.templateId };
  if ('locationId' in record) return { locationIds: ArrayContains([record.locationId]) };
  return { equipmentIds: ArrayContains([record.equipmentId]) };
}

@Injectable()
export class GenerationService {
  private readonly logger = new Logger(GenerationService.name);

  constructor(
    private readonly database: EntityManager,
    private readonly clock: Clock,
  ) {}

  /**
   * Runs `writeChange` and reschedules the affected templates, in one transaction. `writeChange`
   * must query through its argument only: a second connection can exhaust the pool.
   */
  applyChange<Result>(
    orgId: string,
    record: ChangedRecord,
    writeChange: (transaction: EntityManager) => Promise<Result>,
  ): Promise<Result> {
    const where = { orgId, ...toTemplateFilter(record) };
    return this.database.transaction(async transaction => {
      // Serializes an organization's edits, so that a new template cannot miss a location edit.
      await transaction.findOne(OrganizationEntity, { where: { id: orgId }, lock: ROW_LOCK });
      const lockedTemplates = await transaction.find(TemplateEntity, { where, lock: ROW_LOCK });
      const now = this.clock.now();

      // Days that the job has not reached yet belong to the schedule from before the change.
      const inputsBefore = new Map<string, GenerationInput>();
      for (const template of lockedTemplates) {
        inputsBefore.set(template.id, await this.extendTemplate(transaction, template, now));
      }

      const result = await writeChange(transaction);

      for (const template of await transaction.findBy(TemplateEntity, where)) {
        const after = await loadGenerationInput(transaction, template);
        await this.rescheduleTemplate(transaction, {
          before: inputsBefore.get(template.id),
          after,
          now,
        });
      }
      return result;
    });
  }

  @Timeout(0)
  generateTasksAtStart(): Promise<void> {
    return this.generateTasks();
  }

  /** Extends every schedule to the end of its window, each template in its own transaction. */
  @Cron(CronExpression.EVERY_MINUTE, { waitForCompletion: true })
  async generateTasks(): Promise<void> {
    const cursors = await this.database.findBy(GenerationCursorEntity, {
      nextGenerationAt: LessThanOrEqual(this.clock.now()),
    });
    for (const id of new Set(cursors.map(cursor => cursor.templateId))) {
      try {
        await this.database.transaction(async transaction => {
          const template = await transaction.findOne(TemplateEntity, {
            where: { id },
            lock: ROW_LOCK,
          });
          if (template) await this.extendTemplate(transaction, template, this.clock.now());
        });
      } catch (error) {
        this.logger.error(`Task generation failed for template ${id}: ${String(error)}`);
      }
    }
  }

  private async extendTemplate(
    transaction: EntityManager,
    template: TemplateEntity,
    now: Date,
  ): Promise<GenerationInput> {
    const input = await loadGenerationInput(transaction, template);
    await writePlans(transaction, template, planExtension(input, now));
    return input;
  }

  private async rescheduleTemplate(
    transaction: EntityManager,
    change: ScheduleChange,
  ): Promise<void> {
    const { template, locations } = change.after;
    const tasks = await transaction.findBy(TaskEntity, {
      templateId: template.id,
      // No zone's today is earlier than UTC's yesterday.
      dueDate: MoreThanOrEqual(addDays(getLocalDate(change.now, 'UTC'), -1)),
    });
    const plans = locations.map(location =>
      planReschedule(
        change,
        location,
        tasks.filter(task => task.locationId === location.id),
      ),
    );
    await writePlans(transaction, template, plans);
  }
}
