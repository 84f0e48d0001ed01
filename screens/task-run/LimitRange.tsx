import { formatTemperature, type TemperatureLimits, type TemperatureUnit } from '@sidetowel/shared';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { Typography } from '../../components/Typography';
import { TONES, type Tone } from '../../theme/tones';

/** Where the limits sit on the bar, as percentages of its width. */
const LOW_PERCENT = 25;
const HIGH_PERCENT = 75;

/** The span in °F between those positions when the limits do not define one. */
const DEFAULT_SPAN_F = 20;

interface LimitRangeProps {
  limits: TemperatureLimits;
  unit: TemperatureUnit;
  marker: { fahrenheit: number; tone: Tone } | null;
}

function getMarkerPercent(fahrenheit: number, { minTemp, maxTemp }: TemperatureLimits): number {
  const span =
    minTemp != null && maxTemp != null && maxTemp > minTemp ? maxTemp - minTemp : DEFAULT_SPAN_F;
  const low = minTemp ?? (maxTemp ?? 0) - span;
  const percent = LOW_PERCENT + ((fahrenheit - low) / span) * (HIGH_PERCENT - LOW_PERCENT);
  return Math.min(97, Math.max(3, percent));
}

export function LimitRange({ limits, unit, marker }: LimitRangeProps) {
  const { minTemp, maxTemp } = limits;
  if (minTemp == null && maxTemp == null) return null;

  return (
    <View className="gap-0.5">
      <View className="h-5 justify-center">
        <View className="h-2 flex-row overflow-hidden rounded-full">
          {minTemp != null && <View className="w-1/4 bg-danger-tint" />}
          <View className="flex-1 bg-safe opacity-30" />
          {maxTemp != null && <View className="w-1/4 bg-danger-tint" />}
        </View>
        {marker && (
          <View
            className={clsx(
              'absolute -ml-2.5 h-5 w-5 rounded-full border-4 border-surface',
              TONES[marker.tone].fillClass,
            )}
            style={{ left: `${getMarkerPercent(marker.fahrenheit, limits)}%` }}
          />
        )}
      </View>
      <View className="flex-row">
        {[minTemp, maxTemp].map((limit, index) => (
          <Typography key={index} variant="caption" color="steel" className="flex-1 text-center">
            {limit != null && `${index === 0 ? 'Min' : 'Max'} ${formatTemperature(limit, unit)}`}
          </Typography>
        ))}
      </View>
    </View>
  );
}
