import { Injectable } from '@nestjs/common';
import type { RunRecord } from '@sidetowel/shared';
import { EntityManager } from 'typeorm';
import { AttachmentsService } from '../attachments/attachments.service';
import { RecordNotFoundException } from '../common/exceptions';
import type { Actor } from '../scope/actor';
import { ScopeService } from '../scope/scope.service';
import { TemplateVersionEntity } from '../templates/entities/template-version.entity';
import { TaskRunEntity } from './entities/task-run.entity';
import { loadRunSummaries } from './load-run-summaries.sql';

@Injectable()
export class RunRecordsService {
  constructor(
    private readonly database: EntityManager,
    private readonly scope: ScopeService,
    private readonly attachments: AttachmentsService,
  ) {}

  async getRunRecord(actor: Actor, id: string): Promise<RunRecord> {
    const { taskId, templateId, templateVersion } = await this.scope.getRecord(
      actor,
      TaskRunEntity,
      id,
    );
    const taskRuns = await this.database.find(TaskRunEntity, {
      select: { id: true },
      where: { taskId },
      order: { receivedAt: 'ASC' },
    });
    const summaries = await loadRunSummaries(
      this.database,
      taskRuns.map(run => run.id),
    );
    const summary = summaries.find(run => run.id === id);
    if (!summary) throw new RecordNotFoundException();

    const { items } = await this.database.findOneByOrFail(TemplateVersionEntity, {
      templateId,
      version: templateVersion,
    });
    return {
      ...summary,
      items,
      attachments: await this.attachments.listAttachments('task_run', [id]),
      otherRuns: summaries.filter(run => run.id !== id),
    };
  }
}
