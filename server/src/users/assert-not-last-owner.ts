import { ConflictException } from '@nestjs/common';
import { IsNull, Not, type EntityManager } from 'typeorm';
import { UserEntity } from './entities/user.entity';

/** Throws a 409 when `member` is the only owner. The caller holds the organization lock. */
export async function assertNotLastOwner(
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
