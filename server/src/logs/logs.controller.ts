import { pipeline } from 'node:stream/promises';
import { Controller, Get, Query, Res } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import {
  logFiltersSchema,
  logListQuerySchema,
  readingHistoryQuerySchema,
  type LogEntry,
  type LogFilters,
  type LogListQuery,
  type Page,
  type ReadingHistory,
  type ReadingHistoryQuery,
} from '@sidetowel/shared';
import type { Response } from 'express';
import { CurrentActor } from '../auth/decorators';
import type { Actor } from '../scope/actor';
import { LogExportService } from './log-export.service';
import { LogsService } from './logs.service';
import { ReadingsService } from './readings.service';

function ignoreClientDisconnect(error: NodeJS.ErrnoException): void {
  if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
}

@Controller('logs')
export class LogsController {
  constructor(
    private readonly logs: LogsService,
    private readonly logExport: LogExportService,
    private readonly readings: ReadingsService,
  ) {}

  @Get()
  listLogs(
    @CurrentActor() actor: Actor,
    @Query({ schema: logListQuerySchema }) query: LogListQuery,
  ): Promise<Page<LogEntry>> {
    return this.logs.listLogs(actor, query);
  }

  @Get('export')
  @ApiProduces('text/csv')
  async exportLogs(
    @CurrentActor() actor: Actor,
    @Query({ schema: logFiltersSchema }) filters: LogFilters,
    @Res() response: Response,
  ): Promise<void> {
    const chunks = await this.logExport.createCsvChunks(actor, filters);
    response.attachment('sidetowel-logs.csv');
    // Not StreamableFile, which ends the response normally after an error. `pipeline` destroys the
    // connection, so a client cannot mistake a partial file for a whole one.
    await pipeline(chunks, response).catch(ignoreClientDisconnect);
  }

  @Get('readings')
  getReadingHistory(
    @CurrentActor() actor: Actor,
    @Query({ schema: readingHistoryQuerySchema }) query: ReadingHistoryQuery,
  ): Promise<ReadingHistory> {
    return this.readings.getReadingHistory(actor, query);
  }
}
