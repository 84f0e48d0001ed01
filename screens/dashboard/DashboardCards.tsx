import { DASHBOARD_WINDOW_DAYS, type DashboardCardId } from '@sidetowel/shared';
import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';
import { OutOfRangeSection } from '../compliance/OutOfRangeSection';
import { ComplianceCard } from './ComplianceCard';
import { DocumentCounterCard, TaskCounterCard } from './CounterCards';
import type { DashboardCardProps } from './dashboard-card';
import { LocationsCard } from './LocationsCard';

const DashboardCard = memo(function DashboardCard({
  id,
  ...props
}: DashboardCardProps & { id: DashboardCardId }) {
  switch (id) {
    case 'compliance':
      return <ComplianceCard {...props} />;
    case 'overdue':
    case 'dueToday':
    case 'upcoming':
      return <TaskCounterCard name={id} {...props} />;
    case 'expiringDocuments':
      return <DocumentCounterCard {...props} />;
    case 'locations':
      return <LocationsCard {...props} />;
    case 'outOfRange':
      return (
        <OutOfRangeSection
          report={props.dashboard}
          locationId={props.locationId}
          days={DASHBOARD_WINDOW_DAYS}
        />
      );
  }
});

/** Adjacent counters share a row, and every other card takes the full width. */
export function DashboardCards({
  cardIds,
  dashboard,
  locationId,
}: DashboardCardProps & { cardIds: DashboardCardId[] }) {
  // This tab stays mounted behind a run, so its update must not delay the response to Submit.
  const deferredDashboard = useDeferredValue(dashboard);
  return (
    <View className="flex-row flex-wrap gap-3">
      {cardIds.map(id => (
        <DashboardCard key={id} id={id} dashboard={deferredDashboard} locationId={locationId} />
      ))}
    </View>
  );
}
