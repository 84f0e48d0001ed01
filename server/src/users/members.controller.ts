import { Controller, Get, Query } from '@nestjs/common';
import {
  locationPageQuerySchema,
  type LocationPageQuery,
  type Member,
  type Page,
} from '@sidetowel/shared';
import { CurrentActor } from '../auth/decorators';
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
}
