import { canAccessLocation, selectRecipients } from '@sidetowel/shared';
import { Any, ArrayOverlap, IsNull, type EntityManager } from 'typeorm';
import { UserEntity } from '../users/entities/user.entity';
import type { NewEvent } from './new-event';

export interface Recipient {
  user: UserEntity;
  eventIds: string[];
}

/** The active users who can access the location of each of `events`. */
async function loadMembersByLocation(
  database: EntityManager,
  events: NewEvent[],
): Promise<Map<string, UserEntity[]>> {
  const orgIdsByLocation = new Map(events.map(event => [event.locationId, event.orgId]));
  const activeInOrganizations = { orgId: Any([...orgIdsByLocation.values()]), removedAt: IsNull() };
  const users = await database.findBy(UserEntity, [
    { ...activeInOrganizations, role: 'owner' },
    { ...activeInOrganizations, locationIds: ArrayOverlap([...orgIdsByLocation.keys()]) },
  ]);
  return new Map(
    [...orgIdsByLocation].map(([locationId, orgId]) => [
      locationId,
      users.filter(user => user.orgId === orgId && canAccessLocation(user, locationId)),
    ]),
  );
}

/** Returns one entry per user, with all of the events that they are to be told of. */
export async function findRecipients(
  database: EntityManager,
  events: NewEvent[],
): Promise<Recipient[]> {
  const membersByLocation = await loadMembersByLocation(database, events);
  const recipientsByUserId = new Map<string, Recipient>();
  for (const event of events) {
    for (const user of selectRecipients(event, membersByLocation.get(event.locationId) ?? [])) {
      const recipient = recipientsByUserId.get(user.id) ?? { user, eventIds: [] };
      recipient.eventIds.push(event.id);
      recipientsByUserId.set(user.id, recipient);
    }
  }
  return [...recipientsByUserId.values()];
}
