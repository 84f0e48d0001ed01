import { ConflictException } from '@nestjs/common';
import { IsNull, Not, type EntityManager } from 'typeorm';
import { NotAllowedException } from '../common/exceptions';
import { OrganizationEntity } from '../organizations/entities/organization.entity';
import type { Actor } from '../scope/actor';
import { UserEntity } from './entities/user.entity';
import { findMember } from './find-member';

/** Serializes the changes to an organization's members and invites until `transaction` ends. */
export async function lockTeam(transaction: EntityManager, orgId: string): Promise<void> {
  await transaction.findOne(OrganizationEntity, {
    where: { id: orgId },
    lock: { mode: 'for_no_key_update' },
  });
}

/** Calls `lockTeam`, and throws a 403 if the access of `actor` was reduced during the wait. */
export async function lockTeamAs(transaction: EntityManager, actor: Actor): Promise<UserEntity> {
  await lockTeam(transaction, actor.orgId);
  const user = await findMember(transaction, actor.orgId, actor.id);
  if (user?.role !== actor.role || actor.locationIds.some(id => !user.locationIds.includes(id)))
    throw new NotAllowedException();
  return user;
}

/** Throws a 409 when `member` is the only owner. The caller holds the team lock. */
export async function rejectLastOwner(
  transaction: EntityManager,
  member: UserEntity,
): Promise<void> {
  if (member.role !== 'owner') return;
  const hasOtherOwner = await transaction.existsBy(UserEntity, {
    id: Not(member.id),
    orgId: member.orgId,
    role: 'owner',
    removedAt: IsNull(),
  });
  if (!hasOtherOwner)
    throw new ConflictException('You are the only owner. Make someone else an owner first');
}
