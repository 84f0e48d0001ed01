import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import {
  createInviteSchema,
  locationPageQuerySchema,
  type CreateInviteInput,
  type Invite,
  type IssuedInvite,
  type LocationPageQuery,
  type Page,
} from '@sidetowel/shared';
import { AllowRoles, CurrentActor } from '../auth/decorators';
import { IdParam } from '../common/id-param.decorator';
import type { Actor } from '../scope/actor';
import { ThrottleAccount } from '../throttling/throttle.decorators';
import { InvitesService } from './invites.service';

@Controller('invites')
@AllowRoles('owner', 'manager')
export class InvitesController {
  constructor(private readonly invites: InvitesService) {}

  @Get()
  listInvites(
    @CurrentActor() actor: Actor,
    @Query({ schema: locationPageQuerySchema }) query: LocationPageQuery,
  ): Promise<Page<Invite>> {
    return this.invites.listInvites(actor, query);
  }

  @Post()
  @ThrottleAccount('send_invite')
  createInvite(
    @CurrentActor() actor: Actor,
    @Body({ schema: createInviteSchema }) input: CreateInviteInput,
  ): Promise<IssuedInvite> {
    return this.invites.createInvite(actor, input);
  }

  @Post(':id/resend')
  @ThrottleAccount('send_invite')
  @HttpCode(HttpStatus.OK)
  resendInvite(@CurrentActor() actor: Actor, @IdParam() id: string): Promise<IssuedInvite> {
    return this.invites.resendInvite(actor, id);
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  revokeInvite(@CurrentActor() actor: Actor, @IdParam() id: string): Promise<void> {
    return this.invites.revokeInvite(actor, id);
  }
}
