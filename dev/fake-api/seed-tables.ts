import {
  calculateTaskInstants,
  DEFAULT_NOTIFICATION_PREFERENCES,
  getLocalDate,
  type Location,
  type Role,
  type TaskDetail,
  type TemplateItem,
  type User,
} from '@sidetowel/shared';

export type Row = { id: string } & Record<string, unknown>;
export type Tables = Record<
  'members' | 'locations' | 'tasks' | 'task-runs' | 'attachments',
  Row[]
> &
  Record<string, Row[]>;

const TIME_ZONE = 'America/New_York';

let idCount = 0;

/** Sequential, so that a failing test can be replayed. */
export function createFakeId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

const ORGANIZATION_ID = createFakeId();

function buildLocation(name: string): Location {
  return {
    id: createFakeId(),
    orgId: ORGANIZATION_ID,
    name,
    city: 'New York',
    timeZone: TIME_ZONE,
    closedWeekdays: [],
    closedDates: [],
    archived: false,
  };
}

export const FAKE_LOCATIONS = {
  downtown: buildLocation('Downtown'),
  riverside: buildLocation('Riverside'),
};

function buildUser(name: string, role: Role): User {
  return {
    id: createFakeId(),
    orgId: ORGANIZATION_ID,
    organizationName: 'Harbor Group',
    name,
    email: `${role}@example.com`,
    phone: null,
    role,
    locationIds: Object.values(FAKE_LOCATIONS).map(location => location.id),
    tempUnit: 'F',
    dashboardLayout: null,
    notificationPreferences: DEFAULT_NOTIFICATION_PREFERENCES,
  };
}

export const FAKE_USERS = {
  owner: buildUser('Olivia Owner', 'owner'),
  manager: buildUser('Maria Manager', 'manager'),
  staff: buildUser('Sam Staff', 'staff'),
};

export function buildItem(
  fields: Pick<TemplateItem, 'label' | 'type'> & Partial<TemplateItem>,
): TemplateItem {
  return { id: createFakeId(), minTemp: null, maxTemp: null, required: true, ...fields };
}

/** A task at Downtown that is due at 10:00, by default today and with one reading. */
export function buildTask({
  dueDate = getLocalDate(Date.now(), TIME_ZONE),
  items = [buildItem({ label: 'Walk-in cooler', type: 'temp', maxTemp: 41 })],
  ...overrides
}: Partial<TaskDetail> = {}): TaskDetail {
  const instants = calculateTaskInstants({
    dueDate,
    dueTime: '10:00',
    timeZone: TIME_ZONE,
    opensHoursBefore: null,
  });
  return {
    id: createFakeId(),
    templateId: createFakeId(),
    templateVersion: 1,
    title: 'Walk-in cooler temp',
    category: 'food_safety',
    instructions: '',
    items,
    itemCount: items.length,
    locationId: FAKE_LOCATIONS.downtown.id,
    equipmentId: null,
    equipmentName: null,
    timeZone: TIME_ZONE,
    dueDate,
    opensAt: instants.opensAt.toISOString(),
    dueAt: instants.dueAt.toISOString(),
    overdueAt: instants.overdueAt.toISOString(),
    missedAt: instants.missedAt.toISOString(),
    assigneeId: null,
    assigneeName: null,
    assigneeRole: null,
    status: 'pending',
    completedAt: null,
    completedBy: null,
    completedByName: null,
    runId: null,
    reading: null,
    outOfRange: false,
    skipped: false,
    ...overrides,
  };
}

/** Each table is named after the first segment of its routes. */
export function seedTables(): Tables {
  const runs: Row[] = [];
  return {
    members: Object.values(FAKE_USERS).map(user => ({ ...user })),
    locations: Object.values(FAKE_LOCATIONS).map(location => ({ ...location })),
    tasks: Object.values(FAKE_LOCATIONS).map(({ id }) => ({ ...buildTask({ locationId: id }) })),
    'task-runs': runs,
    logs: runs,
    attachments: [],
    templates: [],
    equipment: [],
    services: [],
    documents: [],
    vendors: [],
    invites: [],
  };
}
