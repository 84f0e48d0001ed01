import fc from 'fast-check';
import { formatPhone, parsePhone, phoneSchema } from './phone';

test.each([
  '(312) 555-0142',
  '312.555.0142',
  '+1 312 555 0142',
  '13125550142',
  ' 312–555–0142 ',
  // As the iOS Contacts app copies it: with direction marks and a non-breaking hyphen.
  '\u202d(312)\u00a0555\u20110142\u202c',
])('%j is +13125550142', text => {
  expect(phoneSchema.parse(text)).toBe('+13125550142');
});

test.each([
  ['', 'Enter a phone number'],
  ['555-0142', 'Enter a full number'],
  ['312 555 01420', 'Enter a full number'],
  ['0412 345 678', 'Enter a full number'],
  ['1.31256E+10', 'Enter a full number'],
  ['312 555 0142 / 312 555 0143', 'Enter a full number'],
  ['312 555 0142 ext. 12', 'Leave out the extension'],
])('%j is refused with "%s"', (text, expectedMessage) => {
  expect(phoneSchema.safeParse(text).error.issues[0].message).toContain(expectedMessage);
});

test.each([
  ['+13125550142', '(312) 555-0142'],
  ['+442079460958', '+44 20 7946 0958'],
])('%s is displayed as %s', (phone, expectedText) => {
  expect(formatPhone(phone)).toBe(expectedText);
});

test('the displayed form of any accepted number parses to the same number', () => {
  const phoneArbitrary = fc
    .stringMatching(/^\+(1|44|52|61)\d{9,10}$/)
    .map(parsePhone)
    .filter(Boolean);
  fc.assert(
    fc.property(phoneArbitrary, phone => {
      expect(parsePhone(formatPhone(phone))).toBe(phone);
    }),
    { seed: 1, numRuns: 500 },
  );
});
