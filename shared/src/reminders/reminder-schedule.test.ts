import { addDays } from '../time';
import { getCurrentLeadDays } from './reminder-schedule';

const DUE_DATE = '2027-06-30';

function getLeadDaysAt(remainingDays, fields = {}) {
  return getCurrentLeadDays({ dueDate: DUE_DATE, ...fields }, addDays(DUE_DATE, -remainingDays));
}

test.each([
  [31, null],
  [30, 30],
  [8, 30],
  [7, 7],
  [2, 7],
  [1, 1],
  [0, 1],
  [-1, -1],
  [-400, -1],
])('with %i days left, the current lead is %p', (remainingDays, expectedLeadDays) => {
  expect(getLeadDaysAt(remainingDays)).toBe(expectedLeadDays);
});

test.each([
  [61, null],
  [60, 60],
  [30, 30],
])('with remindDaysBefore 60 and %i days left, it is %p', (remainingDays, expectedLeadDays) => {
  expect(getLeadDaysAt(remainingDays, { remindDaysBefore: 60 })).toBe(expectedLeadDays);
});

test.each([
  [29, null],
  [7, 7],
])('for a 30-day service with %i days left, it is %p', (remainingDays, expectedLeadDays) => {
  const lastDoneAt = addDays(DUE_DATE, -30);

  expect(getLeadDaysAt(remainingDays, { lastDoneAt })).toBe(expectedLeadDays);
});
