import {
  addDays,
  canAccessLocation,
  canManageAccess,
  getLocalDate,
  OPEN_INVITE_STATUSES,
  type Access,
} from '@sidetowel/shared';
import { In, IsNull, MoreThan, MoreThanOrEqual, type EntityManager } from 'typeorm';
import { InviteEntity } from '../invites/entities/invite.entity';
import { LocationEntity } from '../locations/entities/location.entity';
import { TaskEntity } from '../tasks/entities/task.entity';
import { TemplateEntity } from '../templates/entities/template.entity';
import type { UserEntity } from './entities/user.entity';

/** A task is missed two local days after its due date; the other days cover any time zone. */
const OPEN_TASK_LOOKBACK_DAYS = 4;

/** Unassigns the open tasks of `member` at the locations that `newAccess` does not cover. */
export async function unassignInaccessibleTasks(
  transaction: EntityManager,
  { id, orgId }: UserEntity,
  newAccess: Access,
  now: Date,
): Promise<void> {
  // Waits for a generation job that has read the previous access and is still inserting tasks.
  await transaction.find(TemplateEntity, {
    where: { orgId, defaultAssigneeId: id },
    lock: { mode: 'for_no_key_update' },
  });
  const locations = await transaction.findBy(LocationEntity, { orgId });
  const inaccessibleIds = locations
    .map(location => location.id)
    .filter(locationId => !canAccessLocation(newAccess, locationId));
  await transaction.update(
    TaskEntity,
    {
      assigneeId: id,
      locationId: In(inaccessibleIds),
      completedAt: IsNull(),
      missedAt: MoreThan(now),
      // Excludes no open task, and lets the index skip history.
      dueDate: MoreThanOrEqual(addDays(getLocalDate(now, 'UTC'), -OPEN_TASK_LOOKBACK_DAYS)),
    },
    { assigneeId: null, assignedManually: false },
  );
}

/** The open invites from `member` that grant more than `newAccess` can. */
export async function listUnauthorizedInvites(
  transaction: EntityManager,
  { id, orgId }: UserEntity,
  newAccess: Access,
): Promise<InviteEntity[]> {
  const invites = await transaction.findBy(InviteEntity, {
    orgId,
    inviterId: id,
    status: In(OPEN_INVITE_STATUSES),
  });
  return invites.filter(invite => !canManageAccess(newAccess, invite));
}
