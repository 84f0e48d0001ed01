import { Module } from '@nestjs/common';
import { AttachmentsModule } from '../attachments/attachments.module';
import { LogExportService } from './log-export.service';
import { LogsController } from './logs.controller';
import { LogsService } from './logs.service';
import { ReadingsService } from './readings.service';

@Module({
  imports: [AttachmentsModule],
  controllers: [LogsController],
  providers: [LogsService, LogExportService, ReadingsService],
  exports: [ReadingsService],
})
export class LogsModule {}
