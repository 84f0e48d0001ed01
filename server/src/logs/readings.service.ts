import { Injectable } from '@nestjs/common';
import {
  addDays,
  READING_HISTORY_DAYS,
  type Reading,
  type ReadingHistory,
  type ReadingHistoryQuery,
  type RunSummary,
} from '@sidetowel/shared';
import { EntityManager } from 'typeorm';
import { RecordNotFoundException } from '../common/exceptions';
import type { LocationEntity } from '../locations/entities/location.entity';
import { TaskRunEntity } from '../runs/entities/task-run.entity';
import { loadRunSummaries } from '../runs/load-run-summaries.sql';
import type { Actor } from '../scope/actor';
import { ScopeService } from '../scope/scope.service';
import { TaskEntity } from '../tasks/entities/task.entity';
import { listAnsweredItems, loadRunItems, type ItemsByVersion } from './answered-items';
import { createRunQuery, restrictToLastDays, type RunQuery } from './run-conditions.sql';

function listRunReadings(run: RunSummary, itemsByVersion: ItemsByVersion): Reading[] {
  return listAnsweredItems(run, itemsByVersion).flatMap(({ item, answer }) => {
    if (typeof answer.value !== 'number') return [];
    return {
      runId: run.id,
      itemId: item.id,
      label: item.label,
      value: answer.value,
      minTemp: item.minTemp,
      maxTemp: item.maxTemp,
      outOfRange: answer.outOfRange,
      correctiveNote: answer.correctiveNote ?? null,
      corrected: run.corrected,
      submittedAt: run.submittedAt,
      timeZone: run.timeZone,
      locationName: run.locationName,
      equipmentName: run.equipmentName,
      authorName: run.authorName,
    };
  });
}

@Injectable()
export class ReadingsService {
  constructor(
    private readonly database: EntityManager,
    private readonly scope: ScopeService,
  ) {}

  /** Newest first. A corrected run is left out, because its correction replaces it. */
  async listOutOfRangeReadings(
    locations: LocationEntity[],
    now: Date,
    dayCount: number,
    limit: number,
  ): Promise<Reading[]> {
    const query = createRunQuery(this.database, locations)
      .andWhere('run.outOfRange AND NOT run.corrected')
      .orderBy({ 'run.submittedAt': 'DESC', 'run.id': 'DESC' })
      .limit(limit);
    const readings = await this.loadReadings(restrictToLastDays(query, locations, now, dayCount));
    return readings.filter(reading => reading.outOfRange).slice(0, limit);
  }

  async getReadingHistory(
    actor: Actor,
    { runId, itemId }: ReadingHistoryQuery,
  ): Promise<ReadingHistory> {
    const run = await this.scope.getRecord(actor, TaskRunEntity, runId);
    const { equipmentId } = await this.database.findOneByOrFail(TaskEntity, { id: run.taskId });
    const to = run.submittedDate;
    const from = addDays(to, 1 - READING_HISTORY_DAYS);
    const query = this.database
      .createQueryBuilder(TaskRunEntity, 'run')
      .innerJoin(TaskEntity, 'task', 'task.id = run.taskId')
      .where({ templateId: run.templateId, locationId: run.locationId })
      .andWhere('run.submittedDate BETWEEN :from AND :to', { from, to })
      .andWhere('task.equipmentId IS NOT DISTINCT FROM :equipmentId', { equipmentId })
      .orderBy({ 'run.submittedAt': 'ASC', 'run.id': 'ASC' });

    const readings = (await this.loadReadings(query)).filter(reading => reading.itemId === itemId);
    const selectedReading = readings.find(reading => reading.runId === runId);
    if (!selectedReading) throw new RecordNotFoundException();
    return { from, to, selectedReading, readings };
  }

  private async loadReadings(query: RunQuery): Promise<Reading[]> {
    const ids = (await query.select('run.id').getMany()).map(run => run.id);
    const runs = await loadRunSummaries(this.database, ids);
    const itemsByVersion = await loadRunItems(this.database, runs);
    return runs.flatMap(run => listRunReadings(run, itemsByVersion));
  }
}
