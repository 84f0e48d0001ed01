import fc from 'fast-check';
import {
  formatInviteCode,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  inviteCodeSchema,
} from './invite-code';

test.each([
  '7K2M-9QX4-B01T',
  ' 7k2m 9qx4 b01t ',
  '7K2M–9QX4–B01T',
  '7K2M-9QX4-BOlT',
  'sidetowel://invite/7K2M9QX4B01T',
  'Olivia invited you to join. Accept: https://sidetowel.example/invite/7K2M9QX4B01T?source=sms',
])('reads %j as the same code', text => {
  expect(inviteCodeSchema.parse(text)).toBe('7K2M9QX4B01T');
});

test('an incomplete code gets a message that names its length', () => {
  expect(inviteCodeSchema.safeParse('7K2M-9QX4').error.issues[0].message).toContain('12');
});

test('every formatted code parses back to itself', () => {
  const codes = fc.string({
    unit: fc.constantFrom(...INVITE_CODE_ALPHABET),
    minLength: INVITE_CODE_LENGTH,
    maxLength: INVITE_CODE_LENGTH,
  });
  fc.assert(
    fc.property(codes, code => {
      expect(inviteCodeSchema.parse(formatInviteCode(code).toLowerCase())).toBe(code);
    }),
    { seed: 1 },
  );
});
