import { Body, Controller, Delete, HttpCode, HttpStatus, Post } from '@nestjs/common';
import {
  markServiceDoneSchema,
  type MarkServiceDoneInput,
  type ServiceDetail,
} from '@sidetowel/shared';
import { AllowRoles, CurrentActor } from '../auth/decorators';
import { IdParam } from '../common/id-param.decorator';
import type { Actor } from '../scope/actor';
import { ServiceVisitsService } from './service-visits.service';
import { ServicesService } from './services.service';

@Controller('services/:id')
export class ServiceVisitsController {
  constructor(
    private readonly services: ServicesService,
    private readonly visits: ServiceVisitsService,
  ) {}

  @Post('done')
  @AllowRoles('owner', 'manager')
  @HttpCode(HttpStatus.OK)
  async markServiceDone(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: markServiceDoneSchema }) input: MarkServiceDoneInput,
  ): Promise<ServiceDetail> {
    await this.visits.markServiceDone(actor, id, input);
    return this.services.getService(actor, id);
  }

  @Delete('visits/:visitId')
  @AllowRoles('owner', 'manager')
  async deleteVisit(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @IdParam('visitId') visitId: string,
  ): Promise<ServiceDetail> {
    await this.visits.deleteVisit(actor, id, visitId);
    return this.services.getService(actor, id);
  }
}
