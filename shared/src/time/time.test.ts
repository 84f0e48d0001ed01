import fc from 'fast-check';
import {
  addDays,
  countDaysBetween,
  formatRelativeDate,
  formatTime,
  formatTimeOfDay,
  getLocalDate,
  getLocalTime,
  listDates,
  timeZoneSchema,
  toInstant,
} from '.';

const TIME_ZONES = [
  'America/New_York',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Africa/Casablanca',
  'Pacific/Kiritimati',
  'UTC',
];
const instants = fc.date({
  min: new Date('2026-01-01'),
  max: new Date('2031-01-01'),
  noInvalidDate: true,
});

describe('toInstant', () => {
  test.each([
    ['the day before a clock change', '2027-03-13', '10:00', '2027-03-13T15:00:00.000Z'],
    ['the day of a clock change', '2027-03-14', '10:00', '2027-03-14T14:00:00.000Z'],
    ['a skipped time forward', '2027-03-14', '02:30', '2027-03-14T07:30:00.000Z'],
    ['a repeated time to its first occurrence', '2027-11-07', '01:30', '2027-11-07T05:30:00.000Z'],
  ])('resolves %s', (_, date, time, expected) => {
    expect(toInstant(date, time, 'America/New_York').toISOString()).toBe(expected);
  });
});

test('the local date and time equal what Intl reports', () => {
  fc.assert(
    fc.property(instants, fc.constantFrom(...TIME_ZONES), (instant, timeZone) => {
      const expected = instant.toLocaleString('sv-SE', { timeZone }).slice(0, 16);
      expect(`${getLocalDate(instant, timeZone)} ${getLocalTime(instant, timeZone)}`).toBe(
        expected,
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('countDaysBetween inverts addDays', () => {
  fc.assert(
    fc.property(instants, fc.integer({ min: -900, max: 900 }), (instant, dayCount) => {
      const date = getLocalDate(instant, 'UTC');
      expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
    }),
    { seed: 1 },
  );
});

test('listDates is empty for a reversed range', () => {
  expect(listDates('2027-03-05', '2027-03-01')).toEqual([]);
});

test.each([
  ['00:05', '12:05 AM'],
  ['12:00', '12:00 PM'],
  ['15:30', '3:30 PM'],
])('formats %s as %s', (time, expected) => {
  expect(formatTimeOfDay(time)).toBe(expected);
});

test.each([
  ['2027-01-08', 'today'],
  ['2027-01-09', 'tomorrow'],
  ['2027-01-11', 'Mon Jan 11'],
  ['2028-01-11', 'Jan 11, 2028'],
])('formats %s relative to January 8 as %s', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-08')).toBe(expected);
});

test('a time omits the zone of the device', () => {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  expect(formatTime('2027-01-08T15:00:00Z', timeZone)).toMatch(/^\d+:\d\d [AP]M$/);
});

test('a time names a zone that differs from the device', () => {
  const spy = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(300);
  expect(formatTime('2027-01-08T15:00:00Z', 'America/Chicago')).toBe('9:00 AM CT');
  spy.mockRestore();
});

test.each(['Mars/Olympus', '+01:00', ''])('rejects the time zone "%s"', name => {
  expect(timeZoneSchema.safeParse(name).success).toBe(false);
});
