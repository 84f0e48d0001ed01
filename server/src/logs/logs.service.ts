import { Injectable } from '@nestjs/common';
import type {
  LogEntry,
  LogFilters,
  LogListQuery,
  Page,
  PageQuery,
  RunSummary,
} from '@sidetowel/shared';
import { EntityManager } from 'typeorm';
import { AttachmentsService } from '../attachments/attachments.service';
import { Clock } from '../common/clock';
import { fetchPage } from '../common/pagination';
import { LocationEntity } from '../locations/entities/location.entity';
import { FLAGGED_RUN_CONDITION, TaskRunEntity } from '../runs/entities/task-run.entity';
import { loadRunSummaries } from '../runs/load-run-summaries.sql';
import type { Actor } from '../scope/actor';
import { ScopeService } from '../scope/scope.service';
import { createRunQuery, restrictToLastDays, type RunQuery } from './run-conditions.sql';

function listPhotoIds(run: RunSummary): string[] {
  return run.answers.flatMap(answer => answer.attachmentId ?? []);
}

@Injectable()
export class LogsService {
  constructor(
    private readonly database: EntityManager,
    private readonly clock: Clock,
    private readonly scope: ScopeService,
    private readonly attachments: AttachmentsService,
  ) {}

  async listLogs(actor: Actor, listQuery: LogListQuery): Promise<Page<LogEntry>> {
    return this.fetchLogPage(await this.createLogQuery(actor, listQuery), listQuery);
  }

  /** The one definition of the filters, for both the list and the export. */
  async createLogQuery(actor: Actor, filters: LogFilters): Promise<RunQuery> {
    const { locationId, templateId, from, to, lastDays, flagged } = filters;
    // Not `listLocations`, because an archived location keeps its logs.
    const locationQuery = await this.scope.createQuery(
      actor,
      LocationEntity,
      'location',
      locationId,
    );
    const locations = await locationQuery.getMany();
    const query =
      locations.length > 1
        ? await this.scope.createQuery(actor, TaskRunEntity, 'run')
        : createRunQuery(this.database, locations);

    if (templateId) query.andWhere('run.templateId = :templateId', { templateId });
    if (from) query.andWhere('run.submittedDate >= :from', { from });
    if (to) query.andWhere('run.submittedDate <= :to', { to });
    if (lastDays) restrictToLastDays(query, locations, this.clock.now(), lastDays);
    if (flagged) query.andWhere(FLAGGED_RUN_CONDITION);
    return query;
  }

  /** Fetches one page, newest first. It leaves `query` unchanged, to be used for the next page. */
  async fetchLogPage(query: RunQuery, pageQuery: PageQuery): Promise<Page<LogEntry>> {
    const { items, nextCursor } = await fetchPage(
      query.clone().select(['run.id', 'run.submittedDate', 'run.submittedAt']),
      pageQuery,
      { by: ['submittedDate', 'submittedAt'], direction: 'DESC' },
    );
    const ids = items.map(run => run.id);
    const runs = await loadRunSummaries(this.database, ids);
    return { items: await this.addPendingPhotoIds(runs), nextCursor };
  }

  private async addPendingPhotoIds(runs: RunSummary[]): Promise<LogEntry[]> {
    const ownerIds = runs.filter(run => listPhotoIds(run).length > 0).map(run => run.id);
    const attachments =
      ownerIds.length > 0 ? await this.attachments.listAttachments('task_run', ownerIds) : [];
    const pendingIds = new Set(attachments.filter(file => !file.received).map(file => file.id));
    return runs.map(run => ({
      ...run,
      pendingPhotoIds: listPhotoIds(run).filter(id => pendingIds.has(id)),
    }));
  }
}
