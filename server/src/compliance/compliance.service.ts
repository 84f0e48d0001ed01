import { Injectable } from '@nestjs/common';
import {
  getCompliancePercent,
  getPreviousWindowRange,
  getReferenceDate,
  getWindowRange,
  listWindowPeriods,
  sumComplianceCounts,
  type ComplianceQuery,
  type ComplianceReport,
} from '@sidetowel/shared';
import { EntityManager } from 'typeorm';
import { Clock } from '../common/clock';
import { ReadingsService } from '../logs/readings.service';
import type { Actor } from '../scope/actor';
import { ScopeService } from '../scope/scope.service';
import { countTasksByPeriod, listMostMissedTemplates } from './count-tasks.sql';
import { sumCountsByLocation, sumCountsByPeriod } from './summarize-counts';

const MAX_READINGS = 10;

@Injectable()
export class ComplianceService {
  constructor(
    private readonly database: EntityManager,
    private readonly clock: Clock,
    private readonly scope: ScopeService,
    private readonly readings: ReadingsService,
  ) {}

  async getReport(actor: Actor, { locationId, days }: ComplianceQuery): Promise<ComplianceReport> {
    const now = this.clock.now();
    const locations = await this.scope.listLocations(actor, locationId);
    const periods = listWindowPeriods(days);
    const [rows, previousRows, mostMissed, outOfRangeReadings] = await Promise.all([
      countTasksByPeriod(this.database, locations, now, periods),
      countTasksByPeriod(this.database, locations, now, [getPreviousWindowRange(days)]),
      listMostMissedTemplates(this.database, locations, now, getWindowRange(days)),
      this.readings.listOutOfRangeReadings(locations, now, days, MAX_READINGS),
    ]);
    const counts = sumComplianceCounts(rows);
    return {
      today: getReferenceDate(locations, now),
      compliancePercent: getCompliancePercent(counts),
      counts,
      previousCounts: sumComplianceCounts(previousRows),
      periods,
      locations: sumCountsByLocation(rows, locations).map(({ locationRows, ...location }) => ({
        ...location,
        periodPercents: sumCountsByPeriod(locationRows, periods).map(getCompliancePercent),
      })),
      mostMissed,
      outOfRangeReadings,
    };
  }
}
