import {
  addDays,
  toEpochMs,
  toInstant,
  type Reading,
  type ReadingHistory,
} from '@sidetowel/shared';

/** The space above and below the data, as a share of its range. */
const DOMAIN_PADDING_RATIO = 0.2;
const MIN_DOMAIN_PADDING_F = 2;

export interface ChartPoint {
  x: number;
  y: number;
  reading: Reading;
}

/** The area in which a reading is in range. A new band starts where the limits changed. */
export interface LimitBand {
  left: number;
  right: number;
  top: number;
  bottom: number;
  /** The y coordinates of the edges that are limits, as opposed to the edges of the plot. */
  limitYs: number[];
}

interface ChartGeometry {
  points: ChartPoint[];
  bands: LimitBand[];
  getY(fahrenheit: number): number;
}

function listLimits({ minTemp, maxTemp }: Reading): number[] {
  return [minTemp, maxTemp].filter(limit => limit !== null);
}

/** Maps a history to a plot of `width` by `height`, with the origin at the top left. */
export function calculateChartGeometry(
  { readings, selectedReading, from, to }: ReadingHistory,
  width: number,
  height: number,
): ChartGeometry {
  const startMs = toInstant(from, '00:00', selectedReading.timeZone).getTime();
  const endMs = toInstant(addDays(to, 1), '00:00', selectedReading.timeZone).getTime();
  const temperatures = readings.flatMap(reading => [reading.value, ...listLimits(reading)]);
  const highest = Math.max(...temperatures);
  const range = highest - Math.min(...temperatures);
  const padding = Math.max(MIN_DOMAIN_PADDING_F, range * DOMAIN_PADDING_RATIO);
  const getY = (fahrenheit: number) =>
    (height * (highest + padding - fahrenheit)) / (range + 2 * padding);

  const points = readings.map(reading => ({
    x: (width * (toEpochMs(reading.submittedAt) - startMs)) / (endMs - startMs),
    y: getY(reading.value),
    reading,
  }));
  const bandStarts = points.filter(({ reading }, index) => {
    const previous = readings[index - 1];
    return previous?.minTemp !== reading.minTemp || previous.maxTemp !== reading.maxTemp;
  });
  const bands = bandStarts.map(({ x, reading }, index) => ({
    left: index === 0 ? 0 : x,
    right: bandStarts[index + 1]?.x ?? width,
    top: reading.maxTemp === null ? 0 : getY(reading.maxTemp),
    bottom: reading.minTemp === null ? height : getY(reading.minTemp),
    limitYs: listLimits(reading).map(getY),
  }));
  return { points, bands, getY };
}

/** The temperatures to label: the limits, then the extremes that are `minSpacing` from any other. */
export function listAxisTemperatures(
  { readings, selectedReading }: ReadingHistory,
  { getY }: ChartGeometry,
  minSpacing: number,
): number[] {
  const values = readings.map(reading => reading.value);
  const candidates = [...listLimits(selectedReading), Math.max(...values), Math.min(...values)];
  const temperatures: number[] = [];
  for (const candidate of candidates) {
    const overlaps = temperatures.some(
      other => Math.abs(getY(other) - getY(candidate)) < minSpacing,
    );
    if (!overlaps) temperatures.push(candidate);
  }
  return temperatures;
}
