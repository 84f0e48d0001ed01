import { Injectable } from '@nestjs/common';
import type { LogFilters, TemperatureUnit } from '@sidetowel/shared';
import { EntityManager } from 'typeorm';
import type { Actor } from '../scope/actor';
import { UserEntity } from '../users/entities/user.entity';
import { loadRunItems } from './answered-items';
import { CSV_HEADER, formatCsvRows } from './log-csv';
import { LogsService } from './logs.service';
import type { RunQuery } from './run-conditions.sql';

/** Bounds both the memory of an export and the time for which it blocks the event loop. */
export const EXPORT_PAGE_SIZE = 200;

@Injectable()
export class LogExportService {
  constructor(
    private readonly database: EntityManager,
    private readonly logs: LogsService,
  ) {}

  /** Checks access before it resolves, so that a refusal is sent before any part of the file. */
  async createCsvChunks(actor: Actor, filters: LogFilters): Promise<AsyncIterable<string>> {
    const query = await this.logs.createLogQuery(actor, filters);
    const { tempUnit } = await this.database.findOneByOrFail(UserEntity, { id: actor.id });
    return this.generateChunks(query, tempUnit);
  }

  /** Reads keyset pages on demand, so a slow download holds no database connection. */
  private async *generateChunks(query: RunQuery, unit: TemperatureUnit): AsyncIterable<string> {
    yield CSV_HEADER;
    let cursor: string | undefined;
    do {
      const page = await this.logs.fetchLogPage(query, { cursor, limit: EXPORT_PAGE_SIZE });
      yield formatCsvRows(page.items, await loadRunItems(this.database, page.items), unit);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
  }
}
