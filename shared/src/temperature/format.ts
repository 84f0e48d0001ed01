import { roundToDecimals, toDisplayTemperature, type TemperatureUnit } from './conversion';
import type { LimitViolation, TemperatureLimits } from './limits';

/** The number alone. °C always has its decimal ("5.0"); °F has one only when needed ("41"). */
export function formatTemperatureValue(fahrenheit: number, unit: TemperatureUnit): string {
  const value = toDisplayTemperature(fahrenheit, unit);
  return (unit === 'C' ? value.toFixed(1) : String(value)).replace('-', '−');
}

export function formatTemperature(fahrenheit: number, unit: TemperatureUnit): string {
  return `${formatTemperatureValue(fahrenheit, unit)} °${unit}`;
}

/** "33 to 41 °F", "41 °F or below", "135 °F or above" or "No limits". */
export function formatLimits(
  { minTemp, maxTemp }: TemperatureLimits,
  unit: TemperatureUnit,
): string {
  if (minTemp != null && maxTemp != null) {
    return `${formatTemperatureValue(minTemp, unit)} to ${formatTemperature(maxTemp, unit)}`;
  }
  if (maxTemp != null) return `${formatTemperature(maxTemp, unit)} or below`;
  if (minTemp != null) return `${formatTemperature(minTemp, unit)} or above`;
  return 'No limits';
}

/** "4 °F too warm". */
export function formatLimitViolation(
  fahrenheit: number,
  { direction, limit }: LimitViolation,
  unit: TemperatureUnit,
): string {
  const difference = toDisplayTemperature(fahrenheit, unit) - toDisplayTemperature(limit, unit);
  // A violation too small to show in °C must not read as "0 °C too warm".
  const amount = Math.max(0.1, roundToDecimals(Math.abs(difference), 1));
  return `${amount} °${unit} ${direction === 'too_warm' ? 'too warm' : 'too cold'}`;
}
