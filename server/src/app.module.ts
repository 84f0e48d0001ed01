import { Module, type DynamicModule } from '@nestjs/common';
import { ScheduleModule } from '@nestjs/schedule';
import { AttachmentsModule } from './attachments/attachments.module';
import { AuthModule } from './auth/auth.module';
import { Clock } from './common/clock';
import { ComplianceModule } from './compliance/compliance.module';
import { Settings } from './config/settings';
import { DatabaseModule } from './database/database.module';
import { DocumentsModule } from './documents/documents.module';
import { EquipmentModule } from './equipment/equipment.module';
import { HealthController } from './health/health.controller';
import { InvitesModule } from './invites/invites.module';
import { LocationsModule } from './locations/locations.module';
import { LogsModule } from './logs/logs.module';
import { Mailer, PushSender, SmsSender } from './messaging/senders';
import { OrganizationsModule } from './organizations/organizations.module';
import { RemindersModule } from './reminders/reminders.module';
import { RunsModule } from './runs/runs.module';
import { ScopeModule } from './scope/scope.module';
import { APP_LINK_PREFIX, type ServerOptions } from './server-options';
import { ServicesModule } from './services/services.module';
import { TasksModule } from './tasks/tasks.module';
import { TemplatesModule } from './templates/templates.module';
import { UsersModule } from './users/users.module';
import { VendorsModule } from './vendors/vendors.module';

@Module({
  imports: [
    DatabaseModule,
    ScopeModule,
    AuthModule,
    AttachmentsModule,
    ComplianceModule,
    DocumentsModule,
    EquipmentModule,
    InvitesModule,
    LocationsModule,
    LogsModule,
    OrganizationsModule,
    RemindersModule,
    RunsModule,
    ServicesModule,
    TasksModule,
    TemplatesModule,
    UsersModule,
    VendorsModule,
  ],
  controllers: [HealthController],
})
export class AppModule {
  static register(options: ServerOptions): DynamicModule {
    const providers = [
      { provide: Settings, useValue: options.settings },
      { provide: Clock, useValue: options.clock },
      { provide: Mailer, useValue: options.mailer },
      { provide: SmsSender, useValue: options.smsSender ?? null },
      { provide: PushSender, useValue: options.pushSender ?? null },
      { provide: APP_LINK_PREFIX, useValue: options.appLinkPrefix ?? 'sidetowel://' },
    ];
    return {
      module: AppModule,
      global: true,
      imports: options.runsScheduledJobs === false ? [] : [ScheduleModule.forRoot()],
      providers,
      exports: providers,
    };
  }
}
