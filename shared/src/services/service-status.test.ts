import { getDueDateAfterVisit, getServiceStatus } from './service-status';

test.each([
  ['2027-03-26', 'scheduled'],
  ['2027-03-27', 'expiring'],
  ['2027-03-28', 'expiring'],
  ['2027-04-09', 'expiring'],
  ['2027-04-10', 'expiring'],
  ['2027-04-11', 'overdue'],
])('on %s, a service due on April 10 is %s', (today, expectedStatus) => {
  expect(getServiceStatus({ nextDueAt: '2027-04-10' }, today)).toBe(expectedStatus);
});

test.each([
  [null, '2027-08-06'],
  ['2027-05-01', '2027-08-06'],
  ['2027-08-06', '2027-05-01'],
])(
  'a 90-day service last done on %s is due on November 4 after a visit on %s',
  (lastDoneAt, visitDate) => {
    expect(getDueDateAfterVisit({ lastDoneAt, intervalDays: 90 }, visitDate)).toBe('2027-11-04');
  },
);
