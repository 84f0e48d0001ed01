import {
  DASHBOARD_WINDOW_DAYS,
  getCompliancePercent,
  getWindowRange,
  type LocationCompliance,
} from '@sidetowel/shared';
import { View } from 'react-native';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { ProgressBar } from '../../components/ProgressBar';
import { SectionTitle } from '../../components/SectionTitle';
import { Typography } from '../../components/Typography';
import { useLocations } from '../../hooks/useLocations';
import { useAppNavigation } from '../../hooks/useNavigation';
import { formatLocationStatus, formatPercent, getPercentTone } from '../compliance/compliance-text';
import { useDrillDown } from '../compliance/useDrillDown';
import { CARD_TITLES, type DashboardCardProps } from './dashboard-card';
import { useHasTwoColumns } from './useHasTwoColumns';

const MAX_VISIBLE_LOCATIONS = 5;

function RankedLocationRow({
  location,
  onPress,
}: {
  location: LocationCompliance;
  onPress(): void;
}) {
  const percent = getCompliancePercent(location.counts);
  const tone = getPercentTone(percent);
  const hasTwoColumns = useHasTwoColumns();
  return (
    <ListRow
      title={location.name}
      titleLineCount={2}
      subtitle={formatLocationStatus(location.counts)}
      onPress={onPress}
      trailing={
        <>
          {hasTwoColumns && (
            <View aria-hidden className="w-1/4">
              <ProgressBar
                fraction={(percent ?? 0) / 100}
                label={CARD_TITLES.compliance}
                tone={tone}
              />
            </View>
          )}
          <Typography
            variant="value"
            color={tone === 'danger' ? 'danger' : 'iron'}
            className="min-w-12 text-right"
          >
            {formatPercent(percent)}
          </Typography>
        </>
      }
    />
  );
}

/** The worst locations first. A user with one location has nothing to compare. */
export function LocationsCard({ dashboard }: DashboardCardProps) {
  const navigation = useAppNavigation();
  const locationCount = useLocations().locations.length;
  const openTasks = useDrillDown(dashboard.today);
  const openComparison = () => navigation.navigate('Compliance');
  if (locationCount < 2) return null;

  return (
    <View className="w-full gap-3">
      <SectionTitle
        title={CARD_TITLES.locations}
        action={{ label: 'Compare', onPress: openComparison }}
      />
      <RowGroup>
        {dashboard.locations.slice(0, MAX_VISIBLE_LOCATIONS).map(location => (
          <RankedLocationRow
            key={location.id}
            location={location}
            onPress={() =>
              openTasks({ locationId: location.id, ...getWindowRange(DASHBOARD_WINDOW_DAYS) })
            }
          />
        ))}
        {dashboard.locations.length > MAX_VISIBLE_LOCATIONS && (
          <ListRow
            title={`See all ${dashboard.locations.length} locations`}
            onPress={() => navigation.navigate('LocationGrid', { days: DASHBOARD_WINDOW_DAYS })}
          />
        )}
      </RowGroup>
    </View>
  );
}
