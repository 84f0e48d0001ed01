import { Injectable } from '@nestjs/common';
import {
  DASHBOARD_WINDOW_DAYS,
  getCompliancePercent,
  getReferenceDate,
  listWindowPeriods,
  sumComplianceCounts,
  type Dashboard,
  type DashboardQuery,
} from '@sidetowel/shared';
import { EntityManager } from 'typeorm';
import { Clock } from '../common/clock';
import type { LocationEntity } from '../locations/entities/location.entity';
import { ReadingsService } from '../logs/readings.service';
import type { Actor } from '../scope/actor';
import { ScopeService } from '../scope/scope.service';
import { TemplateEntity } from '../templates/entities/template.entity';
import { countDocuments } from './count-documents.sql';
import { countTasksByPeriod, loadTaskCounters } from './count-tasks.sql';
import { sumCountsByLocation, sumCountsByPeriod } from './summarize-counts';

const MAX_READINGS = 3;

const DAILY_PERIODS = listWindowPeriods(DASHBOARD_WINDOW_DAYS);

@Injectable()
export class DashboardService {
  constructor(
    private readonly database: EntityManager,
    private readonly clock: Clock,
    private readonly scope: ScopeService,
    private readonly readings: ReadingsService,
  ) {}

  async getDashboard(actor: Actor, { locationId }: DashboardQuery): Promise<Dashboard> {
    const now = this.clock.now();
    const locations = await this.scope.listLocations(actor, locationId);
    const rankedLocations = [...locations, ...(await this.listOtherLocations(actor, locationId))];
    const [allRows, taskCounters, documentCounts, outOfRangeReadings, hasActiveTemplate] =
      await Promise.all([
        countTasksByPeriod(this.database, rankedLocations, now, DAILY_PERIODS),
        loadTaskCounters(this.database, locations, now),
        countDocuments(this.database, actor, locations, now),
        this.readings.listOutOfRangeReadings(locations, now, DASHBOARD_WINDOW_DAYS, MAX_READINGS),
        this.hasActiveTemplate(actor, locationId),
      ]);

    const rows = allRows.filter(row => !locationId || row.locationId === locationId);
    const dailyCounts = sumCountsByPeriod(rows, DAILY_PERIODS);
    const counts = sumComplianceCounts(dailyCounts);
    return {
      ...taskCounters,
      ...documentCounts,
      today: getReferenceDate(locations, now),
      hasTasks: hasActiveTemplate || rows.length > 0,
      compliancePercent: getCompliancePercent(counts),
      counts,
      dailyCounts,
      locations: sumCountsByLocation(allRows, rankedLocations).map(location => ({
        id: location.id,
        name: location.name,
        counts: location.counts,
      })),
      outOfRangeReadings,
    };
  }

  /** A manager has no "All locations" choice, so their ranking adds their other locations. */
  private async listOtherLocations(actor: Actor, locationId?: string): Promise<LocationEntity[]> {
    if (actor.role !== 'manager' || !locationId) return [];
    const locations = await this.scope.listLocations(actor);
    return locations.filter(location => location.id !== locationId);
  }

  private async hasActiveTemplate(actor: Actor, locationId?: string): Promise<boolean> {
    const query = await this.scope.createQuery(actor, TemplateEntity, 'template', locationId);
    return query.andWhere('NOT template.archived').getExists();
  }
}
