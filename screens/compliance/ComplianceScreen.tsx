import {
  COMPLIANCE_WINDOW_DAYS,
  DASHBOARD_WINDOW_DAYS,
  getWindowRange,
  type ComplianceQuery,
} from '@sidetowel/shared';
import { useState } from 'react';
import { Chip, ChipRow } from '../../components/Chip';
import { ScrollContent } from '../../components/layout/scrolling';
import { StackScreen } from '../../components/layout/StackScreen';
import { joinDetails } from '../../components/lists/ListRow';
import { QueryFallback } from '../../components/QueryFallback';
import { Typography } from '../../components/Typography';
import { useRouteParams } from '../../hooks/useNavigation';
import { formatDayRange } from './compliance-text';
import { GridSection } from './GridSection';
import { MostMissedSection } from './MostMissedSection';
import { OutOfRangeSection } from './OutOfRangeSection';
import { ReportLocationButton } from './ReportLocationButton';
import { ComplianceSummaryCard } from './ComplianceSummaryCard';
import { useComplianceReport } from './useComplianceReport';
import { useLocationLabels } from './useLocationLabels';

export function ComplianceScreen() {
  const getLocationLabel = useLocationLabels();
  const [locationId, setLocationId] = useState(useRouteParams<'Compliance'>()?.locationId);
  const [days, setDays] = useState<ComplianceQuery['days']>(DASHBOARD_WINDOW_DAYS);
  const { query, report } = useComplianceReport({ locationId, days });
  const rangeText = report && formatDayRange(getWindowRange(days), report.today);

  return (
    <StackScreen
      title="Compliance"
      subtitle={joinDetails(getLocationLabel(locationId), rangeText)}
      headerAction={<ReportLocationButton locationId={locationId} onChange={setLocationId} />}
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
            <ComplianceSummaryCard report={report} locationId={locationId} days={days} />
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
