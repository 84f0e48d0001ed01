import {
  findLimitViolation,
  formatDate,
  formatLimitViolation,
  formatTemperature,
  formatTime,
  getLocalDate,
  RUN_FLAG_LABELS,
  type Reading,
} from '@sidetowel/shared';
import { ScrollContent } from '../../components/layout/scrolling';
import { StackScreen } from '../../components/layout/StackScreen';
import { joinDetails, ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { getUsableData, QueryFallback } from '../../components/QueryFallback';
import { SectionTitle } from '../../components/SectionTitle';
import { Typography } from '../../components/Typography';
import { useAppNavigation, useRouteParams } from '../../hooks/useNavigation';
import { useUser } from '../../hooks/useUser';
import { useGetReadingHistoryQuery } from '../../store/endpoints/logs';
import { ReadingSummaryCard } from './ReadingSummaryCard';

function ReadingHistoryRow({ reading }: { reading: Reading }) {
  const navigation = useAppNavigation();
  const { tempUnit } = useUser();
  const { value, submittedAt, timeZone } = reading;
  const violation = findLimitViolation(value, reading);
  const dateText = formatDate(getLocalDate(submittedAt, timeZone), 'withWeekday');
  return (
    <ListRow
      title={`${dateText}, ${formatTime(submittedAt, timeZone)}`}
      subtitle={joinDetails(
        reading.authorName,
        reading.corrected && RUN_FLAG_LABELS.corrected,
        violation && formatLimitViolation(value, violation, tempUnit),
      )}
      trailing={
        <Typography variant="value" color={violation ? 'danger' : 'iron'}>
          {formatTemperature(value, tempUnit)}
        </Typography>
      }
      onPress={() => navigation.push('RunRecord', { runId: reading.runId })}
    >
      {reading.correctiveNote ? (
        <Typography variant="caption" numberOfLines={2}>
          {reading.correctiveNote}
        </Typography>
      ) : null}
    </ListRow>
  );
}

export function ReadingChartScreen() {
  const query = useGetReadingHistoryQuery(useRouteParams<'ReadingChart'>());
  const history = getUsableData(query);
  const selectedReading = history?.selectedReading;
  return (
    <StackScreen
      title={selectedReading?.label ?? 'Temperature history'}
      subtitle={joinDetails(selectedReading?.locationName, selectedReading?.equipmentName)}
      query={query}
    >
      <ScrollContent query={query}>
        {history ? (
          <>
            <ReadingSummaryCard history={history} />
            <SectionTitle title="Readings" />
            <RowGroup>
              {[...history.readings].reverse().map(reading => (
                <ReadingHistoryRow key={reading.runId} reading={reading} />
              ))}
            </RowGroup>
          </>
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollContent>
    </StackScreen>
  );
}
