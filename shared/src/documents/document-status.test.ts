import fc from 'fast-check';
import { addDays } from '../time';
import { getDocumentStatus } from './document-status';

test.each([
  ['2027-03-10', 'valid'],
  ['2027-03-11', 'expiring'],
  ['2027-03-12', 'expiring'],
  ['2027-04-09', 'expiring'],
  ['2027-04-10', 'expiring'],
  ['2027-04-11', 'expired'],
])('on %s, a document that expires on April 10 is %s', (today, expectedStatus) => {
  expect(getDocumentStatus({ expiresAt: '2027-04-10', remindDaysBefore: 30 }, today)).toBe(
    expectedStatus,
  );
});

test('a document starts expiring exactly remindDaysBefore days before its expiry date', () => {
  fc.assert(
    fc.property(fc.nat(1500), fc.nat(365), (dayOffset, remindDaysBefore) => {
      const today = addDays('2027-01-01', dayOffset);
      const document = { expiresAt: addDays(today, remindDaysBefore), remindDaysBefore };
      expect(getDocumentStatus(document, addDays(today, -1))).toBe('valid');
      expect(getDocumentStatus(document, today)).toBe('expiring');
    }),
    { seed: 1 },
  );
});
