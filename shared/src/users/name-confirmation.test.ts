import { findNameMismatch } from './name-confirmation';

test.each(["Joe's Café", ' joe’s  cafe '])('%j confirms "Joe\'s Café"', typedName => {
  expect(findNameMismatch(typedName, "Joe's Café")).toBeNull();
});

test('part of the name does not confirm it', () => {
  expect(findNameMismatch('Harbor', 'Harbor Group')).toEqual({
    name: 'Type “Harbor Group” to confirm',
  });
});
