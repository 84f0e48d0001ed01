import { Injectable } from '@nestjs/common';
import {
  canManage,
  canManageAccess,
  findAccessErrors,
  normalizeAccess,
  type Access,
  type LocationPageQuery,
  type Member,
  type Page,
  type UpdateMemberInput,
} from '@sidetowel/shared';
import { EntityManager, In } from 'typeorm';
import { PasswordResetEntity } from '../auth/entities/password-reset.entity';
import { SessionEntity } from '../auth/entities/session.entity';
import { Clock } from '../common/clock';
import {
  InvalidFieldsException,
  NotAllowedException,
  RecordNotFoundException,
} from '../common/exceptions';
import { fetchPage, mapPage } from '../common/pagination';
import { InviteEntity } from '../invites/entities/invite.entity';
import { LocationEntity } from '../locations/entities/location.entity';
import { OutboxService } from '../messaging/outbox.service';
import { lockOrganizationAs } from '../organizations/organization-lock';
import type { Actor } from '../scope/actor';
import { ScopeService } from '../scope/scope.service';
import { TemplateEntity } from '../templates/entities/template.entity';
import { listUnauthorizedInvites, unassignInaccessibleTasks } from './access-change';
import { assertNotLastOwner } from './assert-not-last-owner';
import { UserEntity } from './entities/user.entity';
import { findMember } from './find-member';

const NO_ACCESS: Access = { role: 'staff', locationIds: [] };

function toMember(user: UserEntity, actor: Actor): Member {
  const { id, name, role, locationIds } = user;
  const contact = canManage(actor)
    ? { email: user.email, phone: user.phone }
    : { email: null, phone: null };
  return { id, name, role, locationIds, ...contact };
}

@Injectable()
export class MembersService {
  constructor(
    private readonly database: EntityManager,
    private readonly clock: Clock,
    private readonly scope: ScopeService,
    private readonly outbox: OutboxService,
  ) {}

  async listMembers(actor: Actor, filters: LocationPageQuery): Promise<Page<Member>> {
    const query = await this.scope.createQuery(actor, UserEntity, 'member', filters.locationId);
    query.andWhere('member.removedAt IS NULL');
    return mapPage(await fetchPage(query, filters, { by: ['name'] }), user =>
      toMember(user, actor),
    );
  }

  updateMember(actor: Actor, id: string, input: UpdateMemberInput): Promise<Member> {
    return this.database.transaction(async transaction => {
      const member = await this.lockManagedMember(transaction, actor, id);
      const access = await this.validateGrant(transaction, actor, { ...member, ...input });
      if (access.role !== 'owner') await assertNotLastOwner(transaction, member);
      await transaction.update(UserEntity, id, access);
      await this.applyAccessChange(transaction, member, access);
      return toMember({ ...member, ...access }, actor);
    });
  }

  removeMember(actor: Actor, id: string): Promise<void> {
    return this.database.transaction(async transaction => {
      await this.endMembership(transaction, await this.lockManagedMember(transaction, actor, id));
    });
  }

  /** Ends access and frees the email, but keeps the name. The caller holds the organization lock. */
  async endMembership(transaction: EntityManager, member: UserEntity): Promise<void> {
    const { id, orgId, email } = member;
    await assertNotLastOwner(transaction, member);
    await transaction.update(UserEntity, id, { removedAt: this.clock.now(), passwordHash: '' });
    await transaction.delete(SessionEntity, { userId: id });
    await transaction.delete(PasswordResetEntity, { userId: id });
    await this.outbox.cancelMessagesTo(transaction, orgId, [email]);
    await transaction.update(
      TemplateEntity,
      { orgId, defaultAssigneeId: id },
      { defaultAssigneeId: null },
    );
    await this.applyAccessChange(transaction, member, NO_ACCESS);
  }

  /** Returns `requested` in its stored form, and throws unless `actor` can grant it. */
  async validateGrant(
    transaction: EntityManager,
    actor: Actor,
    requested: Access,
  ): Promise<Access> {
    await this.scope.getRecords(actor, LocationEntity, requested.locationIds, transaction);
    const errors = findAccessErrors(requested);
    if (errors) throw new InvalidFieldsException(errors);
    if (!canManageAccess(actor, requested)) throw new NotAllowedException();
    return normalizeAccess(requested);
  }

  private async lockManagedMember(
    transaction: EntityManager,
    actor: Actor,
    id: string,
  ): Promise<UserEntity> {
    await lockOrganizationAs(transaction, actor);
    const member = await findMember(transaction, actor.orgId, id);
    if (!member) throw new RecordNotFoundException();
    if (!canManageAccess(actor, member)) throw new NotAllowedException();
    return member;
  }

  private async applyAccessChange(
    transaction: EntityManager,
    member: UserEntity,
    newAccess: Access,
  ): Promise<void> {
    await unassignInaccessibleTasks(transaction, member, newAccess, this.clock.now());

    // Otherwise the member could regain access by accepting an invite of their own.
    const invites = await listUnauthorizedInvites(transaction, member, newAccess);
    await transaction.update(
      InviteEntity,
      { id: In(invites.map(invite => invite.id)) },
      { status: 'revoked' },
    );
    await this.outbox.cancelMessagesTo(
      transaction,
      member.orgId,
      invites.map(invite => invite.contact),
    );
  }
}
