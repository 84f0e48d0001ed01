import { getLocalTime } from '../time';
import { describeReminderBatch } from './reminder-text';

function buildEvent(kind, fields = {}) {
  return {
    kind,
    title: 'Line check',
    personName: null,
    locationId: 'downtown',
    locationName: 'Downtown',
    timeZone: 'America/New_York',
    // Still March 1 in New York.
    createdAt: '2027-03-02T03:00:00Z',
    dueAt: '2027-03-02T01:00:00Z',
    ...fields,
  };
}

const describeEvents = (events, tempUnit = 'F') =>
  describeReminderBatch(events, { tempUnit, formatTime: getLocalTime });

test('names an overdue task, its location, due time and assignee', () => {
  expect(describeEvents([buildEvent('taskOverdue', { personName: 'Sam' })])).toEqual({
    title: 'Overdue: Line check',
    body: 'Downtown · Due 20:00 · Sam',
  });
});

test('names the date of a task that was due on an earlier day', () => {
  const { body } = describeEvents([buildEvent('taskOverdue', { dueAt: '2027-03-01T04:00:00Z' })]);

  expect(body).toBe('Downtown · Due Feb 28, 23:00');
});

test("shows a reading in the reader's unit, with the corrective note", () => {
  const event = buildEvent('outOfRange', {
    personName: 'Sam',
    submittedAt: '2027-03-02T02:59:00Z',
    answer: { label: 'Cooler', reading: 50, note: 'Moved food' },
    flaggedAnswerCount: 3,
  });

  expect(describeEvents([event], 'C')).toEqual({
    title: 'Out of range: Cooler, 10.0 °C and 2 more',
    body: 'Downtown · Line check · Sam, 21:59 · “Moved food”',
  });
});

test.each([
  ['documentExpiry', '2027-03-21', 'Expires in 20 days'],
  ['documentExpiry', '2027-03-02', 'Expires tomorrow'],
  ['documentExpiry', '2027-03-01', 'Expires today'],
  ['documentExpiry', '2027-02-28', 'Expired'],
  ['serviceDue', '2027-03-08', 'Service due in 7 days'],
  ['serviceDue', '2027-02-28', 'Service overdue'],
])('labels %s on %s as "%s"', (kind, dueDate, expectedLabel) => {
  const { title } = describeEvents([buildEvent(kind, { dueDate, title: 'Record' })]);

  expect(title).toBe(`${expectedLabel}: Record`);
});

test('counts several events by kind, most urgent first', () => {
  const events = [
    buildEvent('taskDue', { title: 'Buckets' }),
    buildEvent('taskOverdue'),
    buildEvent('taskOverdue', { locationId: 'airport' }),
  ];

  expect(describeEvents(events)).toEqual({
    title: '2 tasks overdue, 1 task due',
    body: '2 locations · Line check · Buckets',
  });
});
