import { z } from 'zod';
import { roundToDecimals } from './conversion';

export const MIN_TEMPERATURE_F = -40;
export const MAX_TEMPERATURE_F = 500;

const rangeMessage = 'Use a temperature from −40 to 500 °F';

/** A temperature in °F, as the API carries and the database stores it. */
export const temperatureSchema = z
  .number('Enter a temperature')
  .min(MIN_TEMPERATURE_F, rangeMessage)
  .max(MAX_TEMPERATURE_F, rangeMessage)
  .overwrite(value => roundToDecimals(value, 2));

/** Inclusive limits in °F. */
export interface TemperatureLimits {
  minTemp?: number | null;
  maxTemp?: number | null;
}

export interface LimitViolation {
  direction: 'too_cold' | 'too_warm';
  limit: number;
}

export function findLimitViolation(
  fahrenheit: number,
  { minTemp, maxTemp }: TemperatureLimits,
): LimitViolation | null {
  if (minTemp != null && fahrenheit < minTemp) return { direction: 'too_cold', limit: minTemp };
  if (maxTemp != null && fahrenheit > maxTemp) return { direction: 'too_warm', limit: maxTemp };
  return null;
}
