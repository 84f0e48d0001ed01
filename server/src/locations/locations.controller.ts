import { Body, Controller, Get, Patch, Post, Query } from '@nestjs/common';
import {
  createLocationSchema,
  pageQuerySchema,
  updateLocationSchema,
  type CreateLocationInput,
  type Location,
  type Page,
  type PageQuery,
  type UpdateLocationInput,
} from '@sidetowel/shared';
import { AllowRoles, CurrentActor } from '../auth/decorators';
import { IdParam } from '../common/id-param.decorator';
import type { Actor } from '../scope/actor';
import { LocationsService } from './locations.service';

@Controller('locations')
export class LocationsController {
  constructor(private readonly locations: LocationsService) {}

  @Get()
  listLocations(
    @CurrentActor() actor: Actor,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Location>> {
    return this.locations.listLocations(actor, query);
  }

  @Get(':id')
  getLocation(@CurrentActor() actor: Actor, @IdParam() id: string): Promise<Location> {
    return this.locations.getLocation(actor, id);
  }

  @Post()
  @AllowRoles('owner')
  createLocation(
    @CurrentActor() actor: Actor,
    @Body({ schema: createLocationSchema }) input: CreateLocationInput,
  ): Promise<Location> {
    return this.locations.createLocation(actor, input);
  }

  @Patch(':id')
  @AllowRoles('owner', 'manager')
  updateLocation(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: updateLocationSchema }) input: UpdateLocationInput,
  ): Promise<Location> {
    return this.locations.updateLocation(actor, id, input);
  }
}
