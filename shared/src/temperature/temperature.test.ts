import fc from 'fast-check';
import {
  findLimitViolation,
  formatLimits,
  formatLimitViolation,
  formatTemperature,
  formatTemperatureValue,
  parseTemperature,
  toDisplayTemperature,
} from '.';

const units = fc.constantFrom('F', 'C');

describe('findLimitViolation', () => {
  test('passes a reading equal to the maximum', () => {
    expect(findLimitViolation(41, { maxTemp: 41 })).toBeNull();
  });

  test('fails a reading 0.1 above the maximum', () => {
    expect(findLimitViolation(41.1, { maxTemp: 41 })).toEqual({ direction: 'too_warm', limit: 41 });
  });

  test('treats 0 as a limit', () => {
    expect(findLimitViolation(-1, { minTemp: 0 })).toEqual({ direction: 'too_cold', limit: 0 });
  });
});

describe('parseTemperature', () => {
  test.each([
    ['5,5', 5.5],
    ['-4', -4],
    ['−4', -4],
    [' 38 ', 38],
    ['88.5 F', 88.5],
    ['38°f', 38],
    ['38.50', 38.5],
    ['38.', 38],
    ['-0', 0],
  ])('reads "%s" as %d °F', (text, fahrenheit) => {
    expect(parseTemperature(text, 'F')).toEqual({ kind: 'valid', fahrenheit });
  });

  test.each([
    ['5,,5', 'Use only one decimal point'],
    ['51.1-52.1', 'Enter one reading, not a range'],
    ['1004.7', 'Use a temperature from −40 to 500 °F'],
    ['5 C', 'That is in °C. Enter it in °F'],
    ['41.04', 'Use one decimal place at most'],
    ['1,000', 'Use one decimal place at most'],
    ['cold', 'Enter a number, such as 38 or 3.5'],
    ['-', 'Enter a number, such as 38 or 3.5'],
  ])('rejects "%s" with its cause', (text, message) => {
    expect(parseTemperature(text, 'F')).toEqual({ kind: 'invalid', message });
  });

  test('does not read blank as zero', () => {
    expect(parseTemperature('  ', 'F')).toEqual({ kind: 'blank' });
  });

  test('stores 57.2 °C as the 135 °F limit that it displays', () => {
    expect(parseTemperature('57.2', 'C', { minTemp: 135 }).fahrenheit).toBe(135);
  });

  test('passes any limit typed as it is displayed', () => {
    fc.assert(
      fc.property(fc.integer({ min: -4000, max: 50000 }), units, (hundredths, unit) => {
        const limits = { minTemp: hundredths / 100, maxTemp: hundredths / 100 };
        const parsed = parseTemperature(formatTemperatureValue(limits.minTemp, unit), unit, limits);
        expect(parsed.fahrenheit).toBe(limits.minTemp);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });

  test('displays any reading as it was typed', () => {
    fc.assert(
      fc.property(fc.integer({ min: -400, max: 2600 }), units, (tenths, unit) => {
        const { fahrenheit } = parseTemperature(String(tenths / 10), unit);
        expect(toDisplayTemperature(fahrenheit, unit)).toBe(tenths / 10);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

test('formats 41 °F as 5.0 °C', () => {
  expect(formatTemperature(41, 'C')).toBe('5.0 °C');
});

test.each([
  [{ minTemp: 33, maxTemp: 41 }, '33 to 41 °F'],
  [{ maxTemp: 0 }, '0 °F or below'],
  [{ minTemp: 135 }, '135 °F or above'],
])('formats the limits %j', (limits, expected) => {
  expect(formatLimits(limits, 'F')).toBe(expected);
});

test('states how far a reading is out of range', () => {
  expect(formatLimitViolation(45, { direction: 'too_warm', limit: 41 }, 'F')).toBe('4 °F too warm');
});
