import type { EntityManager } from 'typeorm';
import { NotAllowedException } from '../common/exceptions';
import type { Actor } from '../scope/actor';
import type { UserEntity } from '../users/entities/user.entity';
import { findMember } from '../users/find-member';
import { OrganizationEntity } from './entities/organization.entity';

/** Serializes edits of an organization's members, invites and schedules until `transaction` ends. */
export async function lockOrganization(transaction: EntityManager, orgId: string): Promise<void> {
  await transaction.findOne(OrganizationEntity, {
    where: { id: orgId },
    lock: { mode: 'for_no_key_update' },
  });
}

/** Calls `lockOrganization`, and throws a 403 if the access of `actor` was reduced during the wait. */
export async function lockOrganizationAs(
  transaction: EntityManager,
  actor: Actor,
): Promise<UserEntity> {
  await lockOrganization(transaction, actor.orgId);
  const user = await findMember(transaction, actor.orgId, actor.id);
  if (user?.role !== actor.role || actor.locationIds.some(id => !user.locationIds.includes(id)))
    throw new NotAllowedException();
  return user;
}
