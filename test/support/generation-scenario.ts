import { LocationEntity } from '@sidetowel/server/locations/entities/location.entity';
import { OrganizationEntity } from '@sidetowel/server/organizations/entities/organization.entity';
import { TaskEntity } from '@sidetowel/server/tasks/entities/task.entity';
import { TemplateEntity } from '@sidetowel/server/templates/entities/template.entity';
import { addDays, DAY_MS, HOUR_MS } from '@sidetowel/shared';
import fc from 'fast-check';
import { requireBody } from './api-client';
import { createLocation, createOwner, createTemplate, submitRun } from './factories';
import { updateLocation } from './generation';
import {
  createRecurrenceArbitrary,
  createWeekdaysArbitrary,
  dueTimes,
} from './schedule-arbitraries';
import { START_INSTANT } from './test-server';

const TIME_ZONES = [
  'America/New_York',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'America/Havana',
  'Australia/Lord_Howe',
];

const dates = fc.nat(40).map(dayCount => addDays('2027-02-20', dayCount));
const archivedFlags = fc.constantFrom(false, false, true);

const templateChanges = fc.oneof(
  fc.record({ recurrence: createRecurrenceArbitrary(dates, 5) }),
  fc.constant({ recurrence: { type: 'daily' } }),
  fc.record({ dueTime: dueTimes }),
  fc.record({ archived: archivedFlags }),
);

const locationChanges = fc.oneof(
  fc.record({ timeZone: fc.constantFrom(...TIME_ZONES) }),
  fc.record({
    closedWeekdays: createWeekdaysArbitrary({ maxLength: 3 }),
    closedDates: fc.array(dates),
  }),
  fc.record({ archived: archivedFlags }),
);

const createActionArbitrary = (type, weight, fields) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...fields }),
});

const steps = fc.record({
  elapsedMs: fc.oneof(
    { weight: 7, arbitrary: fc.nat(20).map(hourCount => hourCount * HOUR_MS) },
    { weight: 1, arbitrary: fc.nat(20).map(dayCount => dayCount * DAY_MS) },
  ),
  action: fc.oneof(
    createActionArbitrary('editTemplate', 4, { changes: templateChanges }),
    createActionArbitrary('editLocation', 3, { index: fc.nat(1), changes: locationChanges }),
    createActionArbitrary('setLocations', 1, { indexes: fc.subarray([0, 1], { minLength: 1 }) }),
    createActionArbitrary('completeTask', 2, { index: fc.nat(1) }),
  ),
});

/** Random steps on one template and two locations. Each moves the clock and then acts. */
export const scenarios = fc.array(steps, { minLength: 1, maxLength: 24, size: 'max' });

const ACTIONS = {
  async editTemplate(owner, { template }, { changes }) {
    const response = await owner.patch(`/templates/${template.id}`, {
      version: template.version,
      ...changes,
    });
    const isPastOneOff = changes.recurrence?.type === 'once' && response.status === 422;
    if (!isPastOneOff) await requireBody(response);
  },
  editLocation: (owner, { locations }, { index, changes }) =>
    updateLocation(owner, locations[index], changes),
  setLocations(owner, state, { indexes }) {
    const locationIds = indexes.map(index => state.locations[index].id);
    return ACTIONS.editTemplate(owner, state, { changes: { locationIds } });
  },
  async completeTask(owner, { template, locations, tasks }, { index }) {
    const task = tasks
      .filter(({ locationId }) => locationId === locations[index].id)
      .findLast(({ opensAt }) => opensAt <= owner.server.clock.now());
    if (task) await submitRun(owner, { ...task, items: template.items });
  },
};

async function loadState({ database, clock }, orgId) {
  return {
    now: clock.now(),
    template: await database.findOneBy(TemplateEntity, { orgId }),
    locations: await database.find(LocationEntity, { where: { orgId }, order: { name: 'ASC' } }),
    tasks: await database.find(TaskEntity, { where: { orgId }, order: { dueDate: 'ASC' } }),
  };
}

/**
 * Runs `scenario` in a new organization and returns each step's `{ action, before, after }`.
 * `runStep` receives a function that applies the action, and must also run the generation job.
 */
export async function runScenario(server, scenario, runStep) {
  server.clock.set(START_INSTANT);
  const owner = await createOwner(server);
  const airport = await createLocation(owner, { name: 'Airport', timeZone: 'Pacific/Kiritimati' });
  const downtown = await createLocation(owner);
  const { orgId } = await createTemplate(owner, [airport.id, downtown.id]);

  const transitions = [];
  let before = await loadState(server, orgId);
  for (const { elapsedMs, action } of scenario) {
    server.clock.advance(elapsedMs);
    await runStep(() => ACTIONS[action.type](owner, before, action));
    const after = await loadState(server, orgId);
    transitions.push({ action, before, after });
    before = after;
  }
  await server.database.delete(OrganizationEntity, orgId);
  return transitions;
}
