import { Controller, Get } from '@nestjs/common';
import type { LocationSchedule, ScheduleRevision } from '@sidetowel/shared';
import { CurrentActor } from '../auth/decorators';
import { IdParam } from '../common/id-param.decorator';
import type { Actor } from '../scope/actor';
import { ScheduleService } from './schedule.service';

@Controller('locations/:id/schedule')
export class ScheduleController {
  constructor(private readonly schedules: ScheduleService) {}

  @Get()
  getSchedule(
    @CurrentActor() actor: Actor,
    @IdParam() locationId: string,
  ): Promise<LocationSchedule> {
    return this.schedules.getSchedule(actor, locationId);
  }

  @Get('revision')
  getRevision(
    @CurrentActor() actor: Actor,
    @IdParam() locationId: string,
  ): Promise<ScheduleRevision> {
    return this.schedules.getRevision(actor, locationId);
  }
}
