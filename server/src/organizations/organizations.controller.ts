import { Body, Controller, Delete, HttpCode, HttpStatus, Patch } from '@nestjs/common';
import {
  nameConfirmationSchema,
  renameOrganizationSchema,
  type NameConfirmationInput,
  type RenameOrganizationInput,
} from '@sidetowel/shared';
import { AllowRoles, CurrentActor } from '../auth/decorators';
import type { Actor } from '../scope/actor';
import { OrganizationDeletionService } from './organization-deletion.service';
import { OrganizationsService } from './organizations.service';

@Controller('organization')
@AllowRoles('owner')
export class OrganizationsController {
  constructor(
    private readonly organizations: OrganizationsService,
    private readonly deletion: OrganizationDeletionService,
  ) {}

  @Patch()
  @HttpCode(HttpStatus.NO_CONTENT)
  renameOrganization(
    @CurrentActor() actor: Actor,
    @Body({ schema: renameOrganizationSchema }) input: RenameOrganizationInput,
  ): Promise<void> {
    return this.organizations.renameOrganization(actor, input.name);
  }

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteOrganization(
    @CurrentActor() actor: Actor,
    @Body({ schema: nameConfirmationSchema }) input: NameConfirmationInput,
  ): Promise<void> {
    return this.deletion.requestDeletion(actor, input.name);
  }
}
