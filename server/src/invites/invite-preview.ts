import { isEmailContact, type OpenInvitePreview } from '@sidetowel/shared';
import { In, type EntityManager } from 'typeorm';
import { LocationEntity } from '../locations/entities/location.entity';
import { OrganizationEntity } from '../organizations/entities/organization.entity';
import { UserEntity } from '../users/entities/user.entity';
import type { InviteEntity } from './entities/invite.entity';

export async function loadInvitePreview(
  database: EntityManager,
  invite: InviteEntity,
): Promise<OpenInvitePreview> {
  const organization = await database.findOneByOrFail(OrganizationEntity, { id: invite.orgId });
  const inviter = await database.findOneByOrFail(UserEntity, { id: invite.inviterId });
  const locations = await database.find(LocationEntity, {
    where: { id: In(invite.locationIds) },
    order: { name: 'ASC' },
  });
  return {
    status: 'open',
    organizationName: organization.name,
    inviterName: inviter.name,
    role: invite.role,
    locationNames: locations.map(location => location.name),
    email: isEmailContact(invite.contact) ? invite.contact : null,
  };
}
