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
  createEquipmentSchema,
  equipmentListQuerySchema,
  updateEquipmentSchema,
  type CreateEquipmentInput,
  type Equipment,
  type EquipmentDetail,
  type EquipmentListQuery,
  type Page,
  type UpdateEquipmentInput,
} from '@sidetowel/shared';
import { AllowRoles, CurrentActor } from '../auth/decorators';
import { IdParam } from '../common/id-param.decorator';
import type { Actor } from '../scope/actor';
import { EquipmentService } from './equipment.service';

@Controller('equipment')
export class EquipmentController {
  constructor(private readonly equipment: EquipmentService) {}

  @Get()
  listEquipment(
    @CurrentActor() actor: Actor,
    @Query({ schema: equipmentListQuerySchema }) query: EquipmentListQuery,
  ): Promise<Page<Equipment>> {
    return this.equipment.listEquipment(actor, query);
  }

  @Get(':id')
  getEquipment(@CurrentActor() actor: Actor, @IdParam() id: string): Promise<EquipmentDetail> {
    return this.equipment.getEquipment(actor, id);
  }

  @Post()
  @AllowRoles('owner', 'manager')
  createEquipment(
    @CurrentActor() actor: Actor,
    @Body({ schema: createEquipmentSchema }) input: CreateEquipmentInput,
  ): Promise<EquipmentDetail> {
    return this.equipment.createEquipment(actor, input);
  }

  @Patch(':id')
  @AllowRoles('owner', 'manager')
  updateEquipment(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: updateEquipmentSchema }) input: UpdateEquipmentInput,
  ): Promise<EquipmentDetail> {
    return this.equipment.updateEquipment(actor, id, input);
  }

  @Delete(':id')
  @AllowRoles('owner', 'manager')
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteEquipment(@CurrentActor() actor: Actor, @IdParam() id: string): Promise<void> {
    return this.equipment.deleteEquipment(actor, id);
  }
}
