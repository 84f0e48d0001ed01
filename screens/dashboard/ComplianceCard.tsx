import {
  addDays,
  canManage,
  COMPLIANCE_FLAGS,
  DASHBOARD_WINDOW_DAYS,
  formatDate,
  getCompliancePercent,
  getWindowRange,
  type Dashboard,
} from '@sidetowel/shared';
import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ChevronRightIcon } from '../../components/icons';
import { Typography } from '../../components/Typography';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useUser } from '../../hooks/useUser';
import { formatDoneRatio, formatPercent, listNonzeroCounts } from '../compliance/compliance-text';
import { useDrillDown } from '../compliance/useDrillDown';
import type { DashboardCardProps } from './dashboard-card';
import { useHasTwoColumns } from './useHasTwoColumns';

function DailyBars({ dailyCounts, today }: Pick<Dashboard, 'dailyCounts' | 'today'>) {
  return (
    <View aria-hidden className="h-20 max-w-64 grow basis-2/5 flex-row gap-1.5">
      {dailyCounts.map((counts, index) => {
        const date = addDays(today, index + 1 - dailyCounts.length);
        const percent = getCompliancePercent(counts);
        return (
          <View key={date} className="flex-1 items-center gap-1">
            <View className="w-full flex-1 justify-end">
              {percent !== null && (
                <View className="absolute inset-0 rounded-md bg-surface opacity-10" />
              )}
              <View
                className={clsx('min-h-1 rounded-md bg-surface', date !== today && 'opacity-50')}
                style={{ height: `${percent ?? 0}%` }}
              />
            </View>
            <Typography variant="micro" color="surface">
              {formatDate(date, 'weekdayInitial')}
            </Typography>
          </View>
        );
      })}
    </View>
  );
}

/** The minimum width lines the labels up in columns when they wrap. */
function DoneBreakdown({ counts }: Pick<Dashboard, 'counts'>) {
  const flagLabels = listNonzeroCounts(counts, ['late', ...COMPLIANCE_FLAGS]);
  const labels = flagLabels.length > 0 ? flagLabels : listNonzeroCounts(counts, ['onTime']);
  return (
    <View className="flex-1 flex-row flex-wrap gap-x-2.5">
      {labels.map(label => (
        <Typography key={label} variant="caption" color="surface" className="min-w-20">
          {label}
        </Typography>
      ))}
    </View>
  );
}

export function ComplianceCard({ dashboard, locationId }: DashboardCardProps) {
  const navigation = useAppNavigation();
  const canOpenReport = canManage(useUser());
  const hasTwoColumns = useHasTwoColumns();
  const { counts, compliancePercent, dailyCounts, today } = dashboard;
  const openTasks = useDrillDown(today);
  const openWindowTasks = () => openTasks({ locationId, ...getWindowRange(DASHBOARD_WINDOW_DAYS) });
  const openReport = () => navigation.navigate('Compliance', { locationId });

  return (
    <View className="w-full rounded-card bg-stripe px-4">
      <Pressable
        role="button"
        onPress={openWindowTasks}
        className="flex-row flex-wrap items-center justify-between gap-4 pb-3 pt-4 active:opacity-70"
      >
        <View className={hasTwoColumns ? 'w-1/2' : 'w-full'}>
          <Typography variant="label" color="surface">
            Compliance, last&nbsp;{DASHBOARD_WINDOW_DAYS}&nbsp;days
          </Typography>
          <Typography variant="figure" color="surface">
            {formatPercent(compliancePercent)}
          </Typography>
          <Typography variant="caption" color="surface">
            {formatDoneRatio(counts)}
          </Typography>
        </View>
        <DailyBars dailyCounts={dailyCounts} today={today} />
      </Pressable>
      <View className="h-px bg-surface opacity-20" />
      <Pressable
        role="button"
        onPress={canOpenReport ? openReport : openWindowTasks}
        className="min-h-target flex-row items-center gap-1 py-2.5 active:opacity-70"
      >
        <DoneBreakdown counts={counts} />
        <Typography variant="label" color="surface">
          Details
        </Typography>
        <Icon icon={ChevronRightIcon} color="surface" size="inline" />
      </Pressable>
    </View>
  );
}
