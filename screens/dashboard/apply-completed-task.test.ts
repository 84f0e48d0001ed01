import {
  addDays,
  calculateTaskInstants,
  createTaskCounters,
  getCompliancePercent,
  getTaskComplianceCounts,
  getLocalDate,
  getTaskGroup,
  listDates,
  rankLocations,
  sumComplianceCounts,
  TASK_COUNTER_GROUPS,
} from '@sidetowel/shared';
import fc from 'fast-check';
import { applyCompletedTask } from './apply-completed-task';

const TIME_ZONE = 'America/New_York';
const TODAY = '2027-03-10';
const NOW = Date.parse('2027-03-10T19:00:00Z');
const LOCATION_IDS = ['airport', 'downtown'];

function buildTask({ dayOffset, dueTime, locationId }) {
  const schedule = {
    dueDate: addDays(TODAY, dayOffset),
    dueTime,
    timeZone: TIME_ZONE,
    opensHoursBefore: null,
  };
  return { ...schedule, ...calculateTaskInstants(schedule), locationId, completedAt: null };
}

const completeTask = task => ({ ...task, completedAt: NOW, outOfRange: true });
const sumTasks = tasks =>
  sumComplianceCounts(tasks.map(task => getTaskComplianceCounts(task, NOW)));

function buildDashboard(tasks) {
  const windowTasks = tasks.filter(task => task.dueDate <= TODAY);
  const groups = tasks.map(task => getTaskGroup(task, NOW, getLocalDate(NOW, TIME_ZONE)));
  return {
    ...createTaskCounters(
      name => groups.filter(group => group === TASK_COUNTER_GROUPS[name]).length,
    ),
    counts: sumTasks(windowTasks),
    compliancePercent: getCompliancePercent(sumTasks(windowTasks)),
    dailyCounts: listDates(addDays(TODAY, -6), TODAY).map(date =>
      sumTasks(tasks.filter(task => task.dueDate === date)),
    ),
    locations: rankLocations(
      LOCATION_IDS.map(id => ({
        id,
        name: id,
        counts: sumTasks(windowTasks.filter(task => task.locationId === id)),
      })),
    ),
  };
}

test('the result equals a dashboard counted after the task was completed', () => {
  const taskArbitrary = fc
    .record({
      dayOffset: fc.oneof(fc.integer({ min: -1, max: 0 }), fc.integer({ min: -6, max: 9 })),
      dueTime: fc.constantFrom('10:00', '13:00', '23:00'),
      locationId: fc.constantFrom(...LOCATION_IDS),
    })
    .map(buildTask);
  fc.assert(
    fc.property(taskArbitrary, fc.array(taskArbitrary), (task, otherTasks) => {
      const dashboard = buildDashboard([task, ...otherTasks]);
      const expected = buildDashboard([completeTask(task), ...otherTasks]);
      expect(applyCompletedTask(dashboard, completeTask(task), NOW)).toEqual(expected);
    }),
    { seed: 5 },
  );
});

test('no count goes negative when a coworker had already completed the task', () => {
  const task = completeTask(buildTask({ dayOffset: 0, dueTime: '10:00', locationId: 'airport' }));
  expect(applyCompletedTask(buildDashboard([task]), task, NOW)).toMatchObject({
    overdue: 0,
    counts: { overdue: 0 },
  });
});
