import { addDays, formatDate, type CalendarDate, type DayRange } from '@sidetowel/shared';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ChevronLeftIcon, ChevronRightIcon } from '../../components/icons';
import { Typography } from '../../components/Typography';
import type { GridColumns } from './useGridColumns';

/** Two lines: "Fri" and "8" for a day, "Jan" and "8" for the week that starts on it. */
function formatColumnLabel({ fromDayOffset, toDayOffset }: DayRange, today: CalendarDate): string {
  const [weekday, month, monthDay] = formatDate(addDays(today, fromDayOffset), 'withWeekday').split(
    ' ',
  );
  return `${fromDayOffset === toDayOffset ? weekday : month}\n${monthDay}`;
}

export function GridHeader({ grid, today }: { grid: GridColumns; today: CalendarDate }) {
  const { columns, periodCount, periodUnit } = grid;
  return (
    <View>
      {(grid.hasEarlierPage || grid.hasLaterPage) && (
        <View className="-mb-2 flex-row items-center justify-between px-2 pt-1">
          <IconButton
            icon={ChevronLeftIcon}
            label={`Earlier ${periodUnit}s`}
            isDisabled={!grid.hasEarlierPage}
            onPress={grid.showEarlierPage}
          />
          <Typography variant="label" color="steel">
            {periodUnit === 'week' ? 'Week starting' : `${columns.length} of ${periodCount} days`}
          </Typography>
          <IconButton
            icon={ChevronRightIcon}
            label={`Later ${periodUnit}s`}
            isDisabled={!grid.hasLaterPage}
            onPress={grid.showLaterPage}
          />
        </View>
      )}
      {/* Each cell's own label names its dates. */}
      <View aria-hidden className="flex-row justify-center px-2.5 py-2">
        {columns.map(({ period, periodIndex }) => (
          <Typography
            key={periodIndex}
            variant="micro"
            color={period.toDayOffset === 0 ? 'iron' : 'steel'}
            className="min-w-11 flex-1 text-center"
          >
            {formatColumnLabel(period, today)}
          </Typography>
        ))}
      </View>
    </View>
  );
}
