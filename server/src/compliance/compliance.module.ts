import { Module } from '@nestjs/common';
import { LogsModule } from '../logs/logs.module';
import { ComplianceController } from './compliance.controller';
import { ComplianceService } from './compliance.service';
import { DashboardService } from './dashboard.service';

@Module({
  imports: [LogsModule],
  controllers: [ComplianceController],
  providers: [ComplianceService, DashboardService],
})
export class ComplianceModule {}
