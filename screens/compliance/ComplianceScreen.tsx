import {
  COMPLIANCE_WINDOW_DAYS,
  DASHBOARD_WINDOW_DAYS,
  getWindowRange,
  type ComplianceQuery,
} from '@sidetowel/shared';
import { useState } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from '../../components/Chip';
import { FilterChip } from '../../components/FilterChip';
import { ScrollContent } from '../../components/layout/scrolling';
import { StackScreen } from '../../components/layout/StackScreen';
import { QueryFallback } from '../../components/QueryFallback';
import { Typography } from '../../components/Typography';
import { useLocations } from '../../hooks/useLocations';
import { useRouteParams } from '../../hooks/useNavigation';
import { useUser } from '../../hooks/useUser';
import { formatDayRange } from './compliance-text';
import { GridSection } from './GridSection';
import { MostMissedSection } from './MostMissedSection';
import { OutOfRangeSection } from './OutOfRangeSection';
import { SummaryCard } from './SummaryCard';
import { useComplianceReport } from './useComplianceReport';
import { getAllLocationsLabel } from './useDrillDown';

export function ComplianceScreen() {
  const user = useUser();
  const { locations } = useLocations();
  const [locationId, setLocationId] = useState(useRouteParams<'Compliance'>()?.locationId);
  const [days, setDays] = useState<ComplianceQuery['days']>(DASHBOARD_WINDOW_DAYS);
  const { query, report } = useComplianceReport({ locationId, days });

  const locationChip = (
    <View className="max-w-32 min-[360px]:max-w-40">
      <FilterChip
        title="Location"
        anyLabel={getAllLocationsLabel(user)}
        options={locations.map(({ id, name }) => ({ value: id, label: name }))}
        value={locationId}
        onChange={setLocationId}
      />
    </View>
  );

  return (
    <StackScreen
      title="Compliance"
      subtitle={report && formatDayRange(getWindowRange(days), report.today)}
      headerAction={locations.length > 1 && locationChip}
      query={query}
    >
      <ScrollContent query={query}>
        <ChipRow>
          {COMPLIANCE_WINDOW_DAYS.map(dayCount => (
            <Chip
              key={dayCount}
              role="radio"
              label={`${dayCount} days`}
              isSelected={dayCount === days}
              onPress={() => setDays(dayCount)}
            />
          ))}
        </ChipRow>
        {report ? (
          <>
            <SummaryCard report={report} locationId={locationId} days={days} />
            <GridSection key={days} report={report} days={days} />
            <MostMissedSection report={report} locationId={locationId} days={days} />
            <OutOfRangeSection report={report} locationId={locationId} days={days} />
            <Typography variant="caption" color="steel" className="px-1">
              Compliance is the tasks done, out of those done, overdue or missed. A late task or an
              out-of-range reading still counts as done.
            </Typography>
          </>
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollContent>
    </StackScreen>
  );
}
