import { Controller, Get, Query } from '@nestjs/common';
import {
  complianceQuerySchema,
  dashboardQuerySchema,
  type ComplianceQuery,
  type ComplianceReport,
  type Dashboard,
  type DashboardQuery,
} from '@sidetowel/shared';
import { AllowRoles, CurrentActor } from '../auth/decorators';
import type { Actor } from '../scope/actor';
import { ComplianceService } from './compliance.service';
import { DashboardService } from './dashboard.service';

@Controller()
export class ComplianceController {
  constructor(
    private readonly dashboard: DashboardService,
    private readonly compliance: ComplianceService,
  ) {}

  @Get('dashboard')
  getDashboard(
    @CurrentActor() actor: Actor,
    @Query({ schema: dashboardQuerySchema }) query: DashboardQuery,
  ): Promise<Dashboard> {
    return this.dashboard.getDashboard(actor, query);
  }

  @Get('compliance')
  @AllowRoles('owner', 'manager')
  getReport(
    @CurrentActor() actor: Actor,
    @Query({ schema: complianceQuerySchema }) query: ComplianceQuery,
  ): Promise<ComplianceReport> {
    return this.compliance.getReport(actor, query);
  }
}
