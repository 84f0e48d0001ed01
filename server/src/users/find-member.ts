import { IsNull, type EntityManager } from 'typeorm';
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
