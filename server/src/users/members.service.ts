import { Injectable } from '@nestjs/common';
import { canManage, type LocationPageQuery, type Member, type Page } from '@sidetowel/shared';
import { fetchPage, mapPage } from '../common/pagination';
import type { Actor } from '../scope/actor';
import { ScopeService } from '../scope/scope.service';
import { UserEntity } from './entities/user.entity';

function toMember(user: UserEntity, actor: Actor): Member {
  const { id, name, role, locationIds } = user;
  const contact = canManage(actor)
    ? { email: user.email, phone: user.phone }
    : { email: null, phone: null };
  return { id, name, role, locationIds, ...contact };
}

@Injectable()
export class MembersService {
  constructor(private readonly scope: ScopeService) {}

  async listMembers(actor: Actor, filters: LocationPageQuery): Promise<Page<Member>> {
    const query = await this.scope.createQuery(actor, UserEntity, 'member', filters.locationId);
    query.andWhere('member.removedAt IS NULL');
    return mapPage(await fetchPage(query, filters, { by: ['name'] }), user =>
      toMember(user, actor),
    );
  }
}
