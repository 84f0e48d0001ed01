import { canAccessLocation, type Access, type Role } from '../users/roles';
import type { NotificationPreferences } from './notification-preferences';
import type { ReminderKind } from './reminder';

export interface RecipientCriteria {
  kind: ReminderKind;
  locationId: string;
  /** A task's assignee, or a card's linked holder. */
  assigneeId?: string | null;
  assigneeRole?: Role | null;
}

/** `members` are active members of the event's organization, including all of its owners. */
export function selectRecipients<Member extends Access & { id: string }>(
  { kind, locationId, assigneeId, assigneeRole }: RecipientCriteria,
  members: Member[],
): Member[] {
  const membersWithAccess = members.filter(member => canAccessLocation(member, locationId));
  const listByRole = (role: Role) => membersWithAccess.filter(member => member.role === role);
  const assignees = membersWithAccess.filter(member => member.id === assigneeId);
  // Owners stand in where a location has no manager.
  const managers = findNonEmpty(listByRole('manager'), listByRole('owner'));
  if (kind !== 'taskDue' && kind !== 'taskOverdue')
    return [...new Set([...managers, ...assignees])];

  const membersByRole = {
    owner: listByRole('owner'),
    manager: managers,
    staff: listByRole('staff'),
  };
  const responsibleMembers = findNonEmpty(
    assignees,
    assigneeRole ? membersByRole[assigneeRole] : [],
    [...managers, ...membersByRole.staff],
  );
  return kind === 'taskDue'
    ? responsibleMembers
    : [...new Set([...responsibleMembers, ...managers])];
}

function findNonEmpty<Item>(...lists: Item[][]): Item[] {
  return lists.find(list => list.length > 0) ?? [];
}

/** The inbox is not a channel: every reminder goes there, whatever the preferences. */
export function isChannelEnabled(
  preferences: NotificationPreferences,
  channel: 'push' | 'email',
  kind: ReminderKind,
): boolean {
  if (channel === 'email' && kind === 'taskDue') return false;
  return preferences[channel] && preferences[kind];
}
