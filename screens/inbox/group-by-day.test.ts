import { groupByDay } from './group-by-day';

test("groups reminders by their location's day", () => {
  const reminders = [
    '2027-03-03T15:00:00Z',
    '2027-03-03T05:00:00Z',
    '2027-03-03T04:59:00Z',
    '2027-03-01T15:00:00Z',
  ].map(createdAt => ({ createdAt, timeZone: 'America/New_York' }));

  const days = groupByDay(reminders, '2027-03-03T16:00:00Z');

  expect(days.map(({ title, items }) => [title, items.length])).toEqual([
    ['Today', 2],
    ['Yesterday', 1],
    ['Monday, March 1', 1],
  ]);
});
