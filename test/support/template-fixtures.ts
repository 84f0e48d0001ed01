import { randomUUID } from 'node:crypto';
import { buildItem } from '../../dev/fake-api/seed-tables';

export function buildStoredLocation(overrides = {}) {
  return {
    id: randomUUID(),
    name: 'Downtown',
    timeZone: 'America/New_York',
    closedWeekdays: [],
    closedDates: [],
    archived: false,
    ...overrides,
  };
}

export function buildStoredItem(overrides = {}) {
  return buildItem({ label: 'Walk-in cooler', type: 'temp', maxTemp: 41, ...overrides });
}

/** A template as the API returns it. */
export function buildStoredTemplate(overrides = {}) {
  return {
    id: randomUUID(),
    version: 1,
    title: 'Walk-in cooler temp',
    category: 'food_safety',
    instructions: '',
    items: [buildStoredItem()],
    recurrence: { type: 'daily', startDate: '2027-02-01' },
    dueTime: '10:00',
    opensHoursBefore: null,
    locationIds: [randomUUID()],
    equipmentIds: [],
    defaultAssigneeId: null,
    defaultRole: null,
    archived: false,
    ...overrides,
  };
}
