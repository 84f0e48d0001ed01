import { canAccessLocation } from '@sidetowel/shared';
import { IsNull, type EntityManager } from 'typeorm';
import { InvalidFieldsException } from '../common/exceptions';
import { UserEntity } from './entities/user.entity';

/** Null when `userId` is null, in another organization, or no longer a member. */
export async function findMember(
  database: EntityManager,
  orgId: string,
  userId: string | null,
): Promise<UserEntity | null> {
  if (userId === null) return null;
  return database.findOneBy(UserEntity, { id: userId, orgId, removedAt: IsNull() });
}

/** An email belongs to at most one member across all organizations. */
export function findMemberByEmail(
  database: EntityManager,
  email: string,
): Promise<UserEntity | null> {
  return database.findOneBy(UserEntity, { email, removedAt: IsNull() });
}

/** Throws a 422 for `fieldName` unless `userId` is a member with access to `locationId`. */
export async function assertMemberAtLocation(
  database: EntityManager,
  { orgId, locationId }: { orgId: string; locationId: string },
  userId: string,
  fieldName: string,
): Promise<void> {
  const member = await findMember(database, orgId, userId);
  if (!member || !canAccessLocation(member, locationId)) {
    throw new InvalidFieldsException({ [fieldName]: 'Choose someone who works at this location' });
  }
}
