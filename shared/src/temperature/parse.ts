import { toDisplayTemperature, toStoredTemperature, type TemperatureUnit } from './conversion';
import { formatLimits } from './format';
import {
  findLimitViolation,
  MAX_TEMPERATURE_F,
  MIN_TEMPERATURE_F,
  type TemperatureLimits,
} from './limits';

export type ParsedTemperature =
  { kind: 'blank' } | { kind: 'valid'; fahrenheit: number } | { kind: 'invalid'; message: string };

const SUPPORTED_RANGE = { minTemp: MIN_TEMPERATURE_F, maxTemp: MAX_TEMPERATURE_F };
const UNIT_SUFFIX_PATTERN = /\s*[°º]?\s*([FC])?$/;

function findSyntaxError(numberText: string): string | null {
  if (/\d\s*(-|\/|TO|\s)\s*-?\d/.test(numberText)) return 'Enter one reading, not a range';
  if (/\..*\./.test(numberText)) return 'Use only one decimal point';
  if (!/^[-+]?(\d+\.?\d*|\.\d+)$/.test(numberText)) return 'Enter a number, such as 38 or 3.5';
  // "38.50" is exact, but "1,000" could be a thousand or one.
  if (/\.(\d[1-9]|\d{3})/.test(numberText)) return 'Use one decimal place at most';
  return null;
}

/**
 * Reads typed or pasted `text` in `unit`. A value equal to a displayed limit becomes exactly that
 * limit, because 135 °F shows as 57.2 °C, which converts back to 134.96.
 */
export function parseTemperature(
  text: string,
  unit: TemperatureUnit,
  limits: TemperatureLimits = {},
): ParsedTemperature {
  const normalized = text
    .trim()
    .toUpperCase()
    .replace('℉', 'F')
    .replace('℃', 'C')
    .replace(/[-−–—]\s*/g, '-')
    .replaceAll(',', '.');
  if (normalized === '') return { kind: 'blank' };

  const numberText = normalized.replace(UNIT_SUFFIX_PATTERN, '');
  const syntaxError = findSyntaxError(numberText);
  if (syntaxError) return { kind: 'invalid', message: syntaxError };

  const typedUnit = UNIT_SUFFIX_PATTERN.exec(normalized)?.[1] ?? unit;
  if (typedUnit !== unit) {
    return { kind: 'invalid', message: `That is in °${typedUnit}. Enter it in °${unit}` };
  }

  const value = Number(numberText);
  const matchingLimit = [limits.minTemp, limits.maxTemp].find(
    limit => limit != null && toDisplayTemperature(limit, unit) === value,
  );
  const fahrenheit = matchingLimit ?? toStoredTemperature(value, unit);
  if (findLimitViolation(fahrenheit, SUPPORTED_RANGE)) {
    return {
      kind: 'invalid',
      message: `Use a temperature from ${formatLimits(SUPPORTED_RANGE, unit)}`,
    };
  }
  return { kind: 'valid', fahrenheit };
}
