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
  createLocationSchema,
  nameConfirmationSchema,
  pageQuerySchema,
  updateLocationSchema,
  type CreateLocationInput,
  type NameConfirmationInput,
  type Location,
  type LocationDeletionPreview,
  type Page,
  type PageQuery,
  type UpdateLocationInput,
} from '@sidetowel/shared';
import { AllowRoles, CurrentActor } from '../auth/decorators';
import { IdParam } from '../common/id-param.decorator';
import type { Actor } from '../scope/actor';
import { LocationDeletionService } from './location-deletion.service';
import { LocationsService } from './locations.service';

@Controller('locations')
export class LocationsController {
  constructor(
    private readonly locations: LocationsService,
    private readonly deletion: LocationDeletionService,
  ) {}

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

  @Get(':id/deletion-preview')
  @AllowRoles('owner')
  previewDeletion(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
  ): Promise<LocationDeletionPreview> {
    return this.deletion.previewDeletion(actor, id);
  }

  @Delete(':id')
  @AllowRoles('owner')
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteLocation(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: nameConfirmationSchema }) input: NameConfirmationInput,
  ): Promise<void> {
    return this.deletion.deleteLocation(actor, id, input);
  }
}
