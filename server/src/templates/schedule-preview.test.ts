import { addDays, HOUR_MS, previewSchedule } from '@sidetowel/shared';
import fc from 'fast-check';
import {
  createLocation,
  createOwner,
  createTemplate,
  listAll,
  updateTemplate,
} from '../../../test/support/factories';
import { setUpTestServer, START_INSTANT } from '../../../test/support/test-server';

const server = setUpTestServer();

const monthlyArbitrary = fc.record({
  type: fc.constant('monthly'),
  monthDay: fc.integer({ min: 1, max: 31 }),
});
const patternArbitrary = fc.oneof(
  fc.constant({ type: 'daily' }),
  fc.record({
    type: fc.constant('weekly'),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  }),
  fc.record({ type: fc.constant('every_n_days'), interval: fc.integer({ min: 1, max: 20 }) }),
  monthlyArbitrary,
);
const elapsedHoursArbitrary = fc.integer({ min: 0, max: 30 * 24 });

function createScheduleArbitrary(patterns) {
  return fc
    .tuple(
      patterns,
      fc.integer({ min: -20, max: 20 }),
      fc.constantFrom('01:00', '02:30', '10:00', '23:30'),
    )
    .map(([pattern, dayOffset, dueTime]) => ({
      recurrence: { ...pattern, startDate: addDays('2027-03-01', dayOffset) },
      dueTime,
    }));
}

let owner, targets;

beforeAll(async () => {
  owner = await createOwner(server);
  targets = [
    await createLocation(owner, { closedWeekdays: [1] }),
    await createLocation(owner, { name: 'Waikiki', timeZone: 'Pacific/Honolulu' }),
  ];
});

function createTemplateAt(elapsedHours, schedule) {
  server.clock.set(START_INSTANT);
  server.clock.advance(elapsedHours * HOUR_MS);
  return createTemplate(
    owner,
    targets.map(location => location.id),
    schedule,
  );
}

function expectPreviewToMatch(tasks, options) {
  const preview = previewSchedule({ ...options, targets, now: server.clock.now() });
  const dueDates = [...new Set(tasks.map(task => task.dueDate))].sort();
  expect(preview.taskCount).toBe(tasks.length);
  expect(preview.taskCount > 0 ? preview.dates : []).toEqual(dueDates);
}

it('previews the tasks that a new template gets', () =>
  fc.assert(
    fc.asyncProperty(
      elapsedHoursArbitrary,
      createScheduleArbitrary(patternArbitrary),
      async (elapsedHours, schedule) => {
        const template = await createTemplateAt(elapsedHours, schedule);
        expectPreviewToMatch(await listAll(owner, '/tasks', { templateId: template.id }), {
          schedule,
        });
      },
    ),
    { seed: 1, numRuns: 40 },
  ));

it.each([
  ['any recurrence', createScheduleArbitrary(patternArbitrary)],
  ['a monthly recurrence', createScheduleArbitrary(monthlyArbitrary)],
])('previews the upcoming tasks after an edit of %s', (_, scheduleArbitrary) =>
  fc.assert(
    fc.asyncProperty(
      elapsedHoursArbitrary,
      scheduleArbitrary,
      scheduleArbitrary,
      async (elapsedHours, previousSchedule, schedule) => {
        const previous = await createTemplateAt(elapsedHours, previousSchedule);
        await updateTemplate(owner, previous, schedule);
        const tasks = await listAll(owner, '/tasks', { templateId: previous.id });
        const upcomingTasks = tasks.filter(task => new Date(task.dueAt) > server.clock.now());
        expectPreviewToMatch(upcomingTasks, { schedule, previous });
      },
    ),
    { seed: 1, numRuns: 40 },
  ),
);
