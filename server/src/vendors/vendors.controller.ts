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
  createVendorSchema,
  vendorListQuerySchema,
  updateVendorSchema,
  type CreateVendorInput,
  type Vendor,
  type VendorListQuery,
  type Page,
  type UpdateVendorInput,
} from '@sidetowel/shared';
import { AllowRoles, CurrentActor } from '../auth/decorators';
import { IdParam } from '../common/id-param.decorator';
import type { Actor } from '../scope/actor';
import { VendorsService } from './vendors.service';

@Controller('vendors')
export class VendorsController {
  constructor(private readonly vendors: VendorsService) {}

  @Get()
  listVendors(
    @CurrentActor() actor: Actor,
    @Query({ schema: vendorListQuerySchema }) query: VendorListQuery,
  ): Promise<Page<Vendor>> {
    return this.vendors.listVendors(actor, query);
  }

  @Get(':id')
  getVendor(@CurrentActor() actor: Actor, @IdParam() id: string): Promise<Vendor> {
    return this.vendors.getVendor(actor, id);
  }

  @Post()
  @AllowRoles('owner', 'manager')
  createVendor(
    @CurrentActor() actor: Actor,
    @Body({ schema: createVendorSchema }) input: CreateVendorInput,
  ): Promise<Vendor> {
    return this.vendors.createVendor(actor, input);
  }

  @Patch(':id')
  @AllowRoles('owner', 'manager')
  updateVendor(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: updateVendorSchema }) input: UpdateVendorInput,
  ): Promise<Vendor> {
    return this.vendors.updateVendor(actor, id, input);
  }

  @Delete(':id')
  @AllowRoles('owner', 'manager')
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteVendor(@CurrentActor() actor: Actor, @IdParam() id: string): Promise<void> {
    return this.vendors.deleteVendor(actor, id);
  }
}
