import {
  COMPLIANCE_COUNT_FILTERS,
  formatDateTime,
  formatTemperature,
  getWindowRange,
  type ComplianceQuery,
  type ComplianceReport,
  type Reading,
} from '@sidetowel/shared';
import { View } from 'react-native';
import { ThermometerIcon } from '../../components/icons';
import { joinDetails, ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { Typography } from '../../components/Typography';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useNow } from '../../hooks/useNow';
import { useUser } from '../../hooks/useUser';
import { COUNT_LABELS } from './compliance-text';
import { useDrillDown } from './useDrillDown';

interface OutOfRangeRowProps {
  reading: Reading;
  showsLocation: boolean;
  now: number;
}

function OutOfRangeRow({ reading, showsLocation, now }: OutOfRangeRowProps) {
  const navigation = useAppNavigation();
  const { tempUnit } = useUser();
  return (
    <ListRow
      title={`${reading.label}, ${formatTemperature(reading.value, tempUnit)}`}
      subtitle={joinDetails(
        showsLocation ? reading.locationName : reading.authorName,
        reading.equipmentName,
        formatDateTime(reading.submittedAt, reading.timeZone, now),
      )}
      icon={ThermometerIcon}
      tone="danger"
      onPress={() => navigation.navigate('RunRecord', { runId: reading.runId })}
    >
      <Typography variant="caption" numberOfLines={3} className="pt-0.5">
        {reading.correctiveNote}
      </Typography>
    </ListRow>
  );
}

interface OutOfRangeSectionProps extends ComplianceQuery {
  report: Pick<ComplianceReport, 'today' | 'counts' | 'outOfRangeReadings'>;
}

export function OutOfRangeSection({ report, locationId, days }: OutOfRangeSectionProps) {
  const now = useNow();
  const openTasks = useDrillDown(report.today);
  const title = COUNT_LABELS.outOfRange;
  const filters = { locationId, ...getWindowRange(days), ...COMPLIANCE_COUNT_FILTERS.outOfRange };
  const listAction = { label: 'See all', onPress: () => openTasks(filters, title) };

  return (
    <View className="w-full gap-3">
      <SectionTitle title={title} action={report.counts.outOfRange > 0 ? listAction : undefined} />
      <RowGroup>
        {report.outOfRangeReadings.map(reading => (
          <OutOfRangeRow
            key={`${reading.runId} ${reading.itemId}`}
            reading={reading}
            showsLocation={locationId === undefined}
            now={now}
          />
        ))}
        {report.outOfRangeReadings.length === 0 && (
          <ListRow title={`None in the last ${days} days`} icon={ThermometerIcon} tone="neutral" />
        )}
      </RowGroup>
    </View>
  );
}
