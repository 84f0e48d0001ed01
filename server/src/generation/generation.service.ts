import { Injectable, Logger } from '@nestjs/common';
import { Cron, CronExpression, Timeout } from '@nestjs/schedule';
import { ArrayContains, EntityManager, LessThanOrEqual, type FindOptionsWhere } from 'typeorm';
import { Clock } from '../common/clock';
import { lockOrganization } from '../organizations/organization-lock';
import { TemplateEntity } from '../templates/entities/template.entity';
import { GenerationCursorEntity } from './entities/generation-cursor.entity';
import type { GenerationInput } from './generation-input';
import { ScheduleUpdater } from './schedule-updater';

/** The record that a change modifies. It selects the templates and locations to reschedule. */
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
    const locationFilter = 'locationId' in record ? record : {};
    return this.database.transaction(async transaction => {
      // Serializes an organization's edits, so that a new template cannot miss a location edit.
      await lockOrganization(transaction, orgId);
      const lockedTemplates = await transaction.find(TemplateEntity, { where, lock: ROW_LOCK });
      const updater = new ScheduleUpdater(transaction, this.clock.now(), locationFilter);

      // Days that the job has not reached yet belong to the schedule from before the change.
      const inputsBefore = new Map<string, GenerationInput[]>();
      for (const template of lockedTemplates) {
        inputsBefore.set(template.id, await updater.extendTemplate(template));
      }

      const result = await writeChange(transaction);

      for (const template of await transaction.findBy(TemplateEntity, where)) {
        await updater.rescheduleTemplate(template, inputsBefore.get(template.id) ?? []);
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
    const dueTemplates = await this.database
      .createQueryBuilder(GenerationCursorEntity, 'cursor')
      .select('cursor.templateId', 'id')
      .distinct()
      .where({ nextGenerationAt: LessThanOrEqual(this.clock.now()) })
      .orderBy('id')
      .getRawMany<{ id: string }>();
    for (const { id } of dueTemplates) {
      await this.generateTemplateTasks(id).catch((error: unknown) => {
        this.logger.error(`Task generation failed for template ${id}: ${String(error)}`);
      });
    }
  }

  private generateTemplateTasks(id: string): Promise<void> {
    return this.database.transaction(async transaction => {
      const template = await transaction.findOne(TemplateEntity, { where: { id }, lock: ROW_LOCK });
      if (!template) return;
      await new ScheduleUpdater(transaction, this.clock.now()).extendTemplate(template);
    });
  }
}
