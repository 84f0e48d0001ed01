import {
  COMPLIANCE_COUNT_FILTERS,
  COMPLIANCE_FLAGS,
  COMPLIANCE_RESULTS,
  getCompliancePercent,
  getWindowRange,
  type ComplianceCounts,
  type ComplianceQuery,
  type ComplianceReport,
} from '@sidetowel/shared';
import { clsx } from 'clsx';
import pluralize from 'pluralize';
import { Pressable, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { formatCount } from '../../components/format-count';
import { TrendingDownIcon, TrendingUpIcon } from '../../components/icons';
import { joinDetails } from '../../components/lists/ListRow';
import { Typography } from '../../components/Typography';
import { COUNT_LABELS, formatDoneRatio, formatPercent } from './compliance-text';
import { useDrillDown } from './useDrillDown';

const FILL_CLASSES: Partial<Record<keyof ComplianceCounts, string>> = {
  onTime: 'bg-safe',
  late: 'bg-safe opacity-50',
  overdue: 'bg-warn',
  missed: 'bg-danger',
};

function TrendBadge({ pointChange }: { pointChange: number }) {
  const pointsText = pluralize('point', Math.abs(pointChange), true);
  if (pointChange > 0)
    return <Badge tone="safe" icon={TrendingUpIcon} label={`${pointsText} up`} />;
  if (pointChange < 0)
    return <Badge tone="danger" icon={TrendingDownIcon} label={`${pointsText} down`} />;
  return <Badge tone="neutral" label="No change" />;
}

function ResultBar({ counts }: { counts: ComplianceCounts }) {
  const results = COMPLIANCE_RESULTS.filter(result => counts[result] > 0);
  return (
    <View
      className={clsx(
        'h-2.5 flex-row gap-0.5 overflow-hidden rounded-full',
        results.length === 0 && 'bg-flour',
      )}
    >
      {results.map(result => (
        <View
          key={result}
          className={clsx('w-1', FILL_CLASSES[result])}
          style={{ flexGrow: counts[result] }}
        />
      ))}
    </View>
  );
}

interface CountButtonProps {
  name: keyof ComplianceCounts;
  count: number;
  previousCount: number | undefined;
  onPress(): void;
}

function CountButton({ name, count, previousCount, onPress }: CountButtonProps) {
  const fillClass = FILL_CLASSES[name];
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="grow rounded-input px-1 py-2 active:bg-flour"
    >
      <View className="flex-row items-center gap-1.5">
        {fillClass ? <View className={clsx('h-2 w-2 rounded-full', fillClass)} /> : null}
        <Typography variant="heading">{formatCount(count)}</Typography>
      </View>
      <Typography variant="label">{COUNT_LABELS[name]}</Typography>
      {previousCount !== undefined && (
        <Typography variant="caption" color="steel">
          was {formatCount(previousCount)}
        </Typography>
      )}
    </Pressable>
  );
}

export function ComplianceSummaryCard({
  report,
  locationId,
  days,
}: ComplianceQuery & { report: ComplianceReport }) {
  const { counts, previousCounts, compliancePercent } = report;
  const openTasks = useDrillDown(report.today);
  const filters = { locationId, ...getWindowRange(days) };
  const previousPercent = getCompliancePercent(previousCounts);
  const hasPrevious = previousPercent !== null;

  const renderCount = (name: keyof ComplianceCounts) => (
    <CountButton
      key={name}
      name={name}
      count={counts[name]}
      // The overdue tasks of the previous window have all been done or missed since.
      previousCount={hasPrevious && name !== 'overdue' ? previousCounts[name] : undefined}
      onPress={() =>
        openTasks({ ...filters, ...COMPLIANCE_COUNT_FILTERS[name] }, COUNT_LABELS[name])
      }
    />
  );

  return (
    <Card className="gap-1 pb-2">
      <Pressable
        role="button"
        onPress={() => openTasks(filters)}
        className="pb-1 active:opacity-70"
      >
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Typography variant="figure">{formatPercent(compliancePercent)}</Typography>
          {hasPrevious && compliancePercent !== null && (
            <TrendBadge pointChange={compliancePercent - previousPercent} />
          )}
        </View>
        <Typography variant="caption" color="steel" className="pb-3">
          {joinDetails(
            formatDoneRatio(counts),
            hasPrevious && `${previousPercent}% the ${days} days before`,
          )}
        </Typography>
        <ResultBar counts={counts} />
      </Pressable>
      <View className="-mx-1 flex-row flex-wrap">{COMPLIANCE_RESULTS.map(renderCount)}</View>
      <View className="h-px bg-flour" />
      <View className="-mx-1 flex-row flex-wrap">{COMPLIANCE_FLAGS.map(renderCount)}</View>
    </Card>
  );
}
