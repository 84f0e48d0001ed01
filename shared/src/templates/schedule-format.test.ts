import { formatRecurrence } from './schedule-format';

it.each([
  [{ type: 'daily' }, 'Daily'],
  [{ type: 'weekly', weekdays: [0] }, 'Sundays'],
  [{ type: 'weekly', weekdays: [4, 1] }, 'Mon, Thu'],
  [{ type: 'monthly', monthDay: 31 }, 'Monthly on the 31st'],
  [{ type: 'monthly', monthDay: 12 }, 'Monthly on the 12th'],
  [{ type: 'every_n_days', interval: 1 }, 'Every day'],
  [{ type: 'every_n_days', interval: 90 }, 'Every 90 days'],
  [{ type: 'once' }, 'Once on Mar 5, 2027'],
])('formats %j as "%s"', (pattern, expected) => {
  expect(formatRecurrence({ ...pattern, startDate: '2027-03-05' })).toBe(expected);
});
