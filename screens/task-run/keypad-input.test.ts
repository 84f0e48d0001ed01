import { applyKeypadKey } from './keypad-input';

test.each([
  ['digits', ['3', '8'], '38'],
  ['a minus before the digits', ['−', '4'], '−4'],
  ['a minus after the digits', ['4', '−'], '−4'],
  ['a second minus', ['−', '4', '−'], '4'],
  ['a leading decimal point', ['.', '5'], '0.5'],
  ['a second decimal point', ['5', '.', '.', '5'], '5.5'],
  ['a second decimal', ['5', '.', '5', '5'], '5.5'],
  ['a fourth digit', ['1', '6', '5', '5'], '165'],
  ['backspace', ['3', '9', 'backspace', '8'], '38'],
])('handles %s', (_, keys, expected) => {
  expect(keys.reduce(applyKeypadKey, '')).toBe(expected);
});
