import {
  addDays,
  formatDate,
  getDoneCount,
  getDueCount,
  RUN_FLAG_LABELS,
  type CalendarDate,
  type ComplianceCounts,
  type DayRange,
} from '@sidetowel/shared';
import { formatCount } from '../../components/format-count';
import { joinDetails } from '../../components/lists/ListRow';
import type { Tone } from '../../theme/tones';

const MIN_SAFE_PERCENT = 95;
const MIN_WARN_PERCENT = 85;

const NO_BREAK_SPACE = '\u00A0';

export const NO_PERCENT_TEXT = '—';

export const COUNT_LABELS: Record<keyof ComplianceCounts, string> = {
  onTime: 'On time',
  late: RUN_FLAG_LABELS.late,
  overdue: 'Overdue',
  missed: 'Missed',
  outOfRange: RUN_FLAG_LABELS.outOfRange,
  skipped: RUN_FLAG_LABELS.skipped,
  syncedLate: RUN_FLAG_LABELS.syncedLate,
};

export function getPercentTone(percent: number | null): Tone {
  if (percent === null) return 'neutral';
  if (percent >= MIN_SAFE_PERCENT) return 'safe';
  return percent >= MIN_WARN_PERCENT ? 'warn' : 'danger';
}

export function formatPercent(percent: number | null): string {
  return percent === null ? NO_PERCENT_TEXT : `${percent}%`;
}

/** "386 of 420 done". */
export function formatDoneRatio(counts: ComplianceCounts): string {
  if (getDueCount(counts) === 0) return 'Nothing counted yet';
  return `${formatCount(getDoneCount(counts))} of ${formatCount(getDueCount(counts))} done`;
}

/** A label such as "3 overdue" for each count in `names` that is not 0. */
export function listNonzeroCounts(
  counts: ComplianceCounts,
  names: (keyof ComplianceCounts)[],
): string[] {
  return names
    .filter(name => counts[name] > 0)
    .map(
      name => `${formatCount(counts[name])}${NO_BREAK_SPACE}${COUNT_LABELS[name].toLowerCase()}`,
    );
}

export function formatLocationStatus(counts: ComplianceCounts): string {
  if (getDueCount(counts) === 0) return formatDoneRatio(counts);
  return joinDetails(...listNonzeroCounts(counts, ['overdue', 'missed'])) || 'On track';
}

/** "Jan 1 to Jan 7", or "Thu Jan 7" for a single day. */
export function formatDayRange(
  { fromDayOffset, toDayOffset }: DayRange,
  today: CalendarDate,
): string {
  const from = addDays(today, fromDayOffset);
  const to = addDays(today, toDayOffset);
  if (from === to) return formatDate(from, 'withWeekday');
  return `${formatDate(from, 'short')} to ${formatDate(to, 'short')}`;
}
