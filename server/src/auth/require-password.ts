import type { EntityManager } from 'typeorm';
import { InvalidFieldsException } from '../common/exceptions';
import { UserEntity } from '../users/entities/user.entity';
import { verifySecret } from './secrets';

/** A wrong `password` is a 422, because the app answers a 401 by signing out. */
export async function requirePassword(
  database: EntityManager,
  userId: string,
  password: string,
): Promise<void> {
  const { passwordHash } = await database.findOneByOrFail(UserEntity, { id: userId });
  if (!(await verifySecret(passwordHash, password)))
    throw new InvalidFieldsException({ password: 'This is not your current password' });
}
