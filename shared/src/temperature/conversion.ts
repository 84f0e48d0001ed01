export const TEMPERATURE_UNITS = ['F', 'C'] as const;
export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];

export function roundToDecimals(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  // Adding 0 turns -0 into 0.
  return Math.round(value * scale) / scale + 0;
}

/** Converts a stored °F value to the number shown in `unit`. */
export function toDisplayTemperature(fahrenheit: number, unit: TemperatureUnit): number {
  return roundToDecimals(unit === 'C' ? ((fahrenheit - 32) * 5) / 9 : fahrenheit, 1);
}

/** Converts a typed value to °F. Two decimals make a one-decimal °C value round-trip. */
export function toStoredTemperature(value: number, unit: TemperatureUnit): number {
  return roundToDecimals(unit === 'C' ? (value * 9) / 5 + 32 : value, 2);
}
