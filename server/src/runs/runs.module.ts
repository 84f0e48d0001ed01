import { Module } from '@nestjs/common';
import { AttachmentsModule } from '../attachments/attachments.module';
import { RunRecordsService } from './run-records.service';
import { RunSubmissionService } from './run-submission.service';
import { RunsController } from './runs.controller';

@Module({
  imports: [AttachmentsModule],
  controllers: [RunsController],
  providers: [RunSubmissionService, RunRecordsService],
})
export class RunsModule {}
