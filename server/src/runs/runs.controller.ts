import { Body, Controller, Get, Post } from '@nestjs/common';
import { submitRunSchema, type Run, type RunRecord, type SubmitRunInput } from '@sidetowel/shared';
import { CurrentActor } from '../auth/decorators';
import { IdParam } from '../common/id-param.decorator';
import type { Actor } from '../scope/actor';
import { RunRecordsService } from './run-records.service';
import { RunSubmissionService } from './run-submission.service';

@Controller('task-runs')
export class RunsController {
  constructor(
    private readonly submissions: RunSubmissionService,
    private readonly records: RunRecordsService,
  ) {}

  @Post()
  submitRun(
    @CurrentActor() actor: Actor,
    @Body({ schema: submitRunSchema }) input: SubmitRunInput,
  ): Promise<Run> {
    return this.submissions.submitRun(actor, input);
  }

  @Get(':id')
  getRunRecord(@CurrentActor() actor: Actor, @IdParam() id: string): Promise<RunRecord> {
    return this.records.getRunRecord(actor, id);
  }
}
