import type { EntityManager } from 'typeorm';
import { NotAllowedException } from '../common/exceptions';
import { OrganizationEntity } from '../organizations/entities/organization.entity';
import type { Actor } from '../scope/actor';
import type { UserEntity } from './entities/user.entity';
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
