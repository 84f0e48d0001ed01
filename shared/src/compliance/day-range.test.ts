import { getReferenceDate, listWindowPeriods } from './day-range';

const listBounds = dayCount =>
  listWindowPeriods(dayCount).map(period => [period.fromDayOffset, period.toDayOffset]);

test('a 7-day window has one period per day', () => {
  expect(listBounds(7)).toEqual([-6, -5, -4, -3, -2, -1, 0].map(offset => [offset, offset]));
});

test('a 30-day window has weeks that end today', () => {
  expect(listBounds(30)).toEqual([
    [-29, -28],
    [-27, -21],
    [-20, -14],
    [-13, -7],
    [-6, 0],
  ]);
});

test('the reference date is the earliest of the local dates', () => {
  const locations = [{ timeZone: 'America/New_York' }, { timeZone: 'America/Los_Angeles' }];
  expect(getReferenceDate(locations, '2027-03-02T05:30:00Z')).toBe('2027-03-01');
});
