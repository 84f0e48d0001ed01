import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Patch, Query } from '@nestjs/common';
import {
  locationPageQuerySchema,
  updateMemberSchema,
  type LocationPageQuery,
  type Member,
  type Page,
  type UpdateMemberInput,
} from '@sidetowel/shared';
import { AllowRoles, CurrentActor } from '../auth/decorators';
import { IdParam } from '../common/id-param.decorator';
import type { Actor } from '../scope/actor';
import { MembersService } from './members.service';

@Controller('members')
export class MembersController {
  constructor(private readonly members: MembersService) {}

  @Get()
  listMembers(
    @CurrentActor() actor: Actor,
    @Query({ schema: locationPageQuerySchema }) query: LocationPageQuery,
  ): Promise<Page<Member>> {
    return this.members.listMembers(actor, query);
  }

  @Patch(':id')
  @AllowRoles('owner', 'manager')
  updateMember(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: updateMemberSchema }) input: UpdateMemberInput,
  ): Promise<Member> {
    return this.members.updateMember(actor, id, input);
  }

  @Delete(':id')
  @AllowRoles('owner', 'manager')
  @HttpCode(HttpStatus.NO_CONTENT)
  removeMember(@CurrentActor() actor: Actor, @IdParam() id: string): Promise<void> {
    return this.members.removeMember(actor, id);
  }
}
