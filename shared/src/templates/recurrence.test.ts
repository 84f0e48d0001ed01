import fc from 'fast-check';
import { RRule } from 'rrule';
import { createRecurrenceArbitrary, dueTimes } from '../../../test/support/schedule-arbitraries';
import { addDays, countDaysBetween, HOUR_MS, listDates, toInstant } from '../time';
import { getShortestGapDays, isOccurrence, isScheduledOn } from './recurrence';

const DATES = listDates('2027-01-01', '2030-12-31');
const RRULE_WEEKDAYS = [RRule.SU, RRule.MO, RRule.TU, RRule.WE, RRule.TH, RRule.FR, RRule.SA];

/** Each zone's lower and higher UTC offset, in hours. */
const ZONE_OFFSETS = {
  'America/New_York': [-5, -4],
  'America/Santiago': [-4, -3], // Skips midnight.
  'America/Havana': [-5, -4], // Repeats midnight.
  'America/Nuuk': [-2, -1], // Skips the last hour of a day.
  'Antarctica/Troll': [0, 2], // Changes by two hours.
  'Australia/Lord_Howe': [10.5, 11], // Changes by half an hour.
  'Pacific/Chatham': [12.75, 13.75], // Changes at 02:45.
};

const recurrences = createRecurrenceArbitrary(
  fc.nat(500).map(dayCount => addDays(DATES[0], dayCount)),
  730,
);

const listOccurrences = recurrence => DATES.filter(date => isOccurrence(recurrence, date));

function toRRuleOptions({ type, weekdays, monthDay, interval }) {
  switch (type) {
    case 'daily':
      return { freq: RRule.DAILY };
    case 'weekly':
      return { freq: RRule.WEEKLY, byweekday: weekdays.map(weekday => RRULE_WEEKDAYS[weekday]) };
    case 'monthly':
      // The earlier of `monthDay` and the last day of the month.
      return { freq: RRule.MONTHLY, bymonthday: [monthDay, -1], bysetpos: 1 };
    case 'every_n_days':
      return { freq: RRule.DAILY, interval };
    case 'once':
      return { freq: RRule.DAILY, count: 1 };
  }
}

/** Floating times, held in UTC fields. The results of rrule's `tzid` depend on the process zone. */
function listRRuleTimes(recurrence, dueTime) {
  return new RRule({
    ...toRRuleOptions(recurrence),
    dtstart: new Date(`${recurrence.startDate}T${dueTime}Z`),
    until: new Date(`${DATES.at(-1)}T23:59Z`),
  }).all();
}

/** RFC 5545: a repeated time takes the higher offset, and a skipped time takes the lower one. */
function resolveFloatingTimes(floatingTimes, timeZone) {
  const formatter = new Intl.DateTimeFormat('en-GB', { timeZone, timeStyle: 'short' });
  const [lowerOffset, higherOffset] = ZONE_OFFSETS[timeZone];
  return floatingTimes.map(floatingTime => {
    const earlierEpochMs = floatingTime.getTime() - higherOffset * HOUR_MS;
    const isValid = formatter.format(earlierEpochMs) === floatingTime.toISOString().slice(11, 16);
    return isValid ? earlierEpochMs : floatingTime.getTime() - lowerOffset * HOUR_MS;
  });
}

test('the dates of a recurrence equal those of rrule over four years', () => {
  fc.assert(
    fc.property(recurrences, recurrence => {
      const expected = listRRuleTimes(recurrence, '00:00').map(time =>
        time.toISOString().slice(0, 10),
      );
      expect(listOccurrences(recurrence)).toEqual(expected);
    }),
    { seed: 1, numRuns: 150 },
  );
});

test.each(Object.keys(ZONE_OFFSETS))(
  'due instants in %s follow RFC 5545 over four years',
  timeZone => {
    const clockChangeExamples = ['00:30', '01:30', '02:15', '03:00', '23:30'].map(dueTime => [
      { type: 'weekly', weekdays: [0, 6], startDate: DATES[0] },
      dueTime,
    ]);
    fc.assert(
      fc.property(recurrences, dueTimes, (recurrence, dueTime) => {
        const instants = listOccurrences(recurrence).map(date =>
          toInstant(date, dueTime, timeZone).getTime(),
        );
        expect(instants).toEqual(
          resolveFloatingTimes(listRRuleTimes(recurrence, dueTime), timeZone),
        );
      }),
      { seed: 1, numRuns: 15, examples: clockChangeExamples },
    );
  },
);

test('no two consecutive dates are closer than the shortest gap', () => {
  fc.assert(
    fc.property(recurrences, recurrence => {
      const dates = listOccurrences(recurrence);
      const gaps = dates.slice(1).map((date, index) => countDaysBetween(dates[index], date));
      expect(Math.min(...gaps)).toBeGreaterThanOrEqual(getShortestGapDays(recurrence));
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('monthly on the 31st falls on the last day of a shorter month', () => {
  const dates = listOccurrences({ type: 'monthly', monthDay: 31, startDate: '2027-01-01' });
  expect(dates.slice(0, 3)).toEqual(['2027-01-31', '2027-02-28', '2027-03-31']);
  expect(dates).toContain('2028-02-29');
});

test.each([
  ['Monday', '01:00', true, '2027-03-08'],
  ['Monday', '04:00', false, '2027-03-08'],
  ['Tuesday', '01:00', false, '2027-03-09'],
  ['Tuesday', '03:59', false, '2027-03-09'],
  ['Tuesday', '04:00', true, '2027-03-09'],
])('with Mondays closed, isScheduledOn for %s %s is %s', (_, dueTime, expected, date) => {
  const schedule = { recurrence: { type: 'daily', startDate: '2027-03-01' }, dueTime };
  expect(isScheduledOn(schedule, { closedWeekdays: [1], closedDates: [] }, date)).toBe(expected);
});
