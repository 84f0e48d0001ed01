import {
  getCompliancePercent,
  getWindowRange,
  type CalendarDate,
  type LocationTrend,
} from '@sidetowel/shared';
import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';
import { Typography } from '../../components/Typography';
import { TONES } from '../../theme/tones';
import { formatDayRange, formatPercent, getPercentTone, NO_PERCENT_TEXT } from './compliance-text';
import { useDrillDown } from './useDrillDown';
import type { GridColumn } from './useGridColumns';

interface GridCellProps {
  percent: number | null;
  label: string;
  onPress(): void;
}

function GridCell({ percent, label, onPress }: GridCellProps) {
  const { color, tintClass } = TONES[getPercentTone(percent)];
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${percent === null ? 'no tasks counted' : formatPercent(percent)}`}
      onPress={onPress}
      className="h-target min-w-11 flex-1 px-0.5 pb-3 active:opacity-70"
    >
      <View className={clsx('flex-1 items-center justify-center rounded-lg', tintClass)}>
        <Typography variant="micro" color={color}>
          {percent ?? NO_PERCENT_TEXT}
        </Typography>
      </View>
    </Pressable>
  );
}

interface GridRowProps {
  location: LocationTrend;
  columns: GridColumn[];
  days: number;
  today: CalendarDate;
}

/** The name has its own line, which leaves the full width for the cells' touch targets. */
export function GridRow({ location, columns, days, today }: GridRowProps) {
  const openTasks = useDrillDown(today);
  const { id: locationId, name, counts, periodPercents } = location;
  return (
    <View>
      <Pressable
        role="button"
        onPress={() => openTasks({ locationId, ...getWindowRange(days) })}
        className="min-h-target flex-row items-center gap-3 px-4 py-2 active:opacity-70"
      >
        <Typography variant="bodyStrong" numberOfLines={2} className="flex-1">
          {name}
        </Typography>
        <Typography variant="value">{formatPercent(getCompliancePercent(counts))}</Typography>
      </Pressable>
      <View className="flex-row justify-center px-2.5">
        {columns.map(({ period, periodIndex }) => (
          <GridCell
            key={periodIndex}
            percent={periodPercents[periodIndex] ?? null}
            label={`${name}, ${formatDayRange(period, today)}`}
            onPress={() => openTasks({ locationId, ...period })}
          />
        ))}
      </View>
    </View>
  );
}
