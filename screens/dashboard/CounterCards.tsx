import { TASK_COUNTER_GROUPS, type TaskCounters } from '@sidetowel/shared';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { formatCount } from '../../components/format-count';
import { Icon } from '../../components/Icon';
import {
  AlarmClockIcon,
  CalendarDaysIcon,
  ClockIcon,
  FileBadgeIcon,
  type LucideIcon,
} from '../../components/icons';
import { joinDetails } from '../../components/lists/ListRow';
import { Typography } from '../../components/Typography';
import { useLocations } from '../../hooks/useLocations';
import { useAppNavigation } from '../../hooks/useNavigation';
import type { ColorName } from '../../theme/tokens';
import { CARD_TITLES, type DashboardCardProps } from './dashboard-card';
import { useHasTwoColumns } from './useHasTwoColumns';

type CounterName = keyof TaskCounters | 'expiringDocuments';

/** `alertColor` applies while the count is above 0. */
const COUNTER_STYLES: Record<CounterName, { icon: LucideIcon; alertColor?: ColorName }> = {
  overdue: { icon: AlarmClockIcon, alertColor: 'danger' },
  dueToday: { icon: ClockIcon },
  upcoming: { icon: CalendarDaysIcon },
  expiringDocuments: { icon: FileBadgeIcon, alertColor: 'warn' },
};

interface CounterCardProps {
  name: CounterName;
  count: number;
  /** Replaces the icon. */
  warning?: string;
  onPress(): void;
}

function CounterCard({ name, count, warning, onPress }: CounterCardProps) {
  const { icon, alertColor } = COUNTER_STYLES[name];
  const color = count > 0 ? alertColor : undefined;
  const hasTwoColumns = useHasTwoColumns();
  return (
    <Card
      accessibilityLabel={joinDetails(`${CARD_TITLES[name]}: ${formatCount(count)}`, warning)}
      onPress={onPress}
      className={clsx('py-3', hasTwoColumns ? 'grow basis-2/5' : 'w-full')}
    >
      <View className="flex-row flex-wrap items-center justify-between">
        <Typography variant="title" color={color}>
          {formatCount(count)}
        </Typography>
        {warning ? (
          <Badge label={warning} tone="danger" />
        ) : (
          <Icon icon={icon} color={color ?? 'stripe'} />
        )}
      </View>
      <Typography variant="label" color="steel">
        {CARD_TITLES[name]}
      </Typography>
    </Card>
  );
}

export function TaskCounterCard({
  name,
  dashboard,
  locationId,
}: DashboardCardProps & { name: keyof TaskCounters }) {
  const navigation = useAppNavigation();
  const { selectionLabel } = useLocations();

  function openList() {
    navigation.navigate('FilteredTasks', {
      title: CARD_TITLES[name],
      subtitle: selectionLabel,
      filters: { locationId, group: TASK_COUNTER_GROUPS[name], current: true },
    });
  }

  return <CounterCard name={name} count={dashboard[name]} onPress={openList} />;
}

export function DocumentCounterCard({ dashboard }: DashboardCardProps) {
  const navigation = useAppNavigation();
  const { expiringDocuments, expiredDocuments } = dashboard;
  const hasOnlyExpired = expiringDocuments === 0 && expiredDocuments > 0;
  return (
    <CounterCard
      name="expiringDocuments"
      count={expiringDocuments}
      warning={expiredDocuments > 0 ? `${formatCount(expiredDocuments)} expired` : undefined}
      onPress={() =>
        navigation.navigate('Documents', { status: hasOnlyExpired ? 'expired' : 'expiring' })
      }
    />
  );
}
