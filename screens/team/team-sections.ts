import {
  canAccessLocation,
  formatPhone,
  isEmailContact,
  matchesSearch,
  ROLES,
  type Invite,
  type Member,
  type Role,
} from '@sidetowel/shared';
import type { ListSection } from '../../components/lists/GroupedList';

type TeamEntry = Member | Invite;

interface TeamFilters {
  searchText: string;
  locationId: string | undefined;
}

const SECTION_TITLES: Record<Role, string> = {
  owner: 'Owners',
  manager: 'Managers',
  staff: 'Staff',
};

export function formatContact(contact: string): string {
  return isEmailContact(contact) ? contact : formatPhone(contact);
}

function getSearchableText(entry: TeamEntry): string {
  if ('contact' in entry) return `${entry.contact} ${formatContact(entry.contact)}`;
  return [entry.name, entry.email, entry.phone].join(' ');
}

export function buildTeamSections(
  members: Member[],
  invites: Invite[],
  { searchText, locationId }: TeamFilters,
): ListSection<TeamEntry>[] {
  function buildSection(title: string, entries: TeamEntry[]): ListSection<TeamEntry> {
    const items = entries
      .filter(entry => !locationId || canAccessLocation(entry, locationId))
      .filter(entry => matchesSearch(getSearchableText(entry), searchText));
    return { title, items, badge: { label: String(items.length), tone: 'brand' } };
  }

  const listMembers = (role: Role) => members.filter(member => member.role === role);
  return [
    buildSection('Invites', invites),
    ...ROLES.map(role => buildSection(SECTION_TITLES[role], listMembers(role))),
  ];
}
