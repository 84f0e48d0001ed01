import {
  formatLimits,
  formatTemperature,
  READING_HISTORY_DAYS,
  type ReadingHistory,
} from '@sidetowel/shared';
import pluralize from 'pluralize';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { CheckIcon, TriangleAlertIcon } from '../../components/icons';
import { Typography } from '../../components/Typography';
import { useUser } from '../../hooks/useUser';
import { ReadingChart } from './ReadingChart';

function ReadingStatistics({ values }: { values: number[] }) {
  const { tempUnit } = useUser();
  const statistics = {
    Lowest: Math.min(...values),
    Average: values.reduce((sum, value) => sum + value, 0) / values.length,
    Highest: Math.max(...values),
  };
  return (
    <View className="flex-row flex-wrap justify-evenly gap-2 rounded-input bg-linen py-2.5">
      {Object.entries(statistics).map(([label, fahrenheit]) => (
        <View key={label} accessible className="items-center">
          <Typography variant="caption" color="steel">
            {label}
          </Typography>
          <Typography variant="value">{formatTemperature(fahrenheit, tempUnit)}</Typography>
        </View>
      ))}
    </View>
  );
}

/** The figures leave out corrected readings, since their corrections are counted. */
export function ReadingSummaryCard({ history }: { history: ReadingHistory }) {
  const { tempUnit } = useUser();
  const readings = history.readings.filter(reading => !reading.corrected);
  const outOfRangeCount = readings.filter(reading => reading.outOfRange).length;
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View>
          <Typography variant="bodyStrong">
            {formatLimits(history.selectedReading, tempUnit)}
          </Typography>
          <Typography variant="caption" color="steel">
            {pluralize('reading', readings.length, true)} in {READING_HISTORY_DAYS} days
          </Typography>
        </View>
        {outOfRangeCount > 0 ? (
          <Badge tone="danger" icon={TriangleAlertIcon} label={`${outOfRangeCount} out of range`} />
        ) : (
          <Badge tone="safe" icon={CheckIcon} label="All in range" />
        )}
      </View>
      <ReadingChart history={history} />
      {readings.length > 0 && <ReadingStatistics values={readings.map(reading => reading.value)} />}
    </Card>
  );
}
