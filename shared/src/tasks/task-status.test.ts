import { calculateTaskInstants, getTaskStatus } from '.';

const schedule = {
  dueDate: '2027-03-13',
  dueTime: '10:00',
  timeZone: 'America/New_York',
  opensHoursBefore: null,
};
const task = { ...calculateTaskInstants(schedule), completedAt: null };

test.each([
  ['2027-03-13T16:59:59.999Z', 'pending'],
  ['2027-03-13T17:00:00.000Z', 'overdue'],
  ['2027-03-15T03:59:59.999Z', 'overdue'],
  ['2027-03-15T04:00:00.000Z', 'missed'],
])('at %s a task due 10:00 on March 13 is %s', (now, expected) => {
  expect(getTaskStatus(task, now)).toBe(expected);
});

test('a completed task stays done after its missed instant', () => {
  expect(getTaskStatus({ ...task, completedAt: task.dueAt }, '2028-01-01T00:00:00Z')).toBe('done');
});

test('a task opens at the start of its local due day', () => {
  expect(task.opensAt.toISOString()).toBe('2027-03-13T05:00:00.000Z');
});

test('opensHoursBefore can open a task on the previous day', () => {
  const { opensAt } = calculateTaskInstants({ ...schedule, dueTime: '01:00', opensHoursBefore: 4 });
  expect(opensAt.toISOString()).toBe('2027-03-13T02:00:00.000Z');
});
