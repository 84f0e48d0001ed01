import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import {
  createServiceSchema,
  serviceListQuerySchema,
  updateServiceSchema,
  type CreateServiceInput,
  type Service,
  type ServiceDetail,
  type ServiceListQuery,
  type Page,
  type UpdateServiceInput,
} from '@sidetowel/shared';
import { AllowRoles, CurrentActor } from '../auth/decorators';
import { IdParam } from '../common/id-param.decorator';
import type { Actor } from '../scope/actor';
import { ServicesService } from './services.service';

@Controller('services')
export class ServicesController {
  constructor(private readonly services: ServicesService) {}

  @Get()
  listServices(
    @CurrentActor() actor: Actor,
    @Query({ schema: serviceListQuerySchema }) query: ServiceListQuery,
  ): Promise<Page<Service>> {
    return this.services.listServices(actor, query);
  }

  @Get(':id')
  getService(@CurrentActor() actor: Actor, @IdParam() id: string): Promise<ServiceDetail> {
    return this.services.getService(actor, id);
  }

  @Post()
  @AllowRoles('owner', 'manager')
  createService(
    @CurrentActor() actor: Actor,
    @Body({ schema: createServiceSchema }) input: CreateServiceInput,
  ): Promise<ServiceDetail> {
    return this.services.createService(actor, input);
  }

  @Patch(':id')
  @AllowRoles('owner', 'manager')
  updateService(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: updateServiceSchema }) input: UpdateServiceInput,
  ): Promise<ServiceDetail> {
    return this.services.updateService(actor, id, input);
  }

  @Delete(':id')
  @AllowRoles('owner', 'manager')
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteService(@CurrentActor() actor: Actor, @IdParam() id: string): Promise<void> {
    return this.services.deleteService(actor, id);
  }
}
