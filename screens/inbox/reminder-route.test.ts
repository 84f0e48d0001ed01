import { createReminderLink } from '@sidetowel/shared';
import { getReminderRoute } from './reminder-route';

const buildEvent = (kind, subjectId, locationId = 'downtown') => ({ kind, subjectId, locationId });
const getRoute = (...events) => getReminderRoute(createReminderLink(events), undefined);

test.each([
  ['taskDue', 'Task', 'taskId'],
  ['taskOverdue', 'Task', 'taskId'],
  ['outOfRange', 'RunRecord', 'runId'],
  ['skippedItem', 'RunRecord', 'runId'],
  ['documentExpiry', 'DocumentDetail', 'documentId'],
  ['serviceDue', 'ServiceDetail', 'serviceId'],
])('one %s reminder opens %s', (kind, name, paramName) => {
  expect(getRoute(buildEvent(kind, 'a'))).toEqual({ name, params: { [paramName]: 'a' } });
});

test("overdue tasks at one location open that location's list", () => {
  const { params } = getRoute(buildEvent('taskOverdue', 'a'), buildEvent('taskOverdue', 'b'));

  expect(params.filters).toEqual({ group: 'overdue', locationId: 'downtown', current: true });
});

test('due tasks at two locations open the list for all locations', () => {
  const { params } = getRoute(buildEvent('taskDue', 'a'), buildEvent('taskDue', 'b', 'airport'));

  expect(params.filters).toEqual({ group: 'due_today', current: true });
});

test('reminders of different kinds open the inbox', () => {
  expect(getRoute(buildEvent('taskDue', 'a'), buildEvent('serviceDue', 'b')).name).toBe('Inbox');
});
