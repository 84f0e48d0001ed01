import {
  listRunFlags,
  RUN_FLAG_LABELS,
  type Run,
  type RunFlag,
  type RunFlags,
} from '@sidetowel/shared';
import type { Tone } from '../theme/tones';
import { Badge } from './Badge';
import { BadgeLine } from './lists/ListRow';

const FLAG_TONES: Record<RunFlag, Tone> = {
  outOfRange: 'danger',
  skipped: 'warn',
  after_miss: 'danger',
  too_early: 'warn',
  late: 'warn',
  syncedLate: 'neutral',
  clockAdjusted: 'neutral',
  duplicate: 'neutral',
  correction: 'brand',
  corrected: 'brand',
};

export function RunFlagBadges({ run }: { run: RunFlags & Pick<Run, 'outcome'> }) {
  const flags = listRunFlags(run);
  if (flags.length === 0) return null;
  return (
    <BadgeLine>
      {flags.map(flag => (
        <Badge key={flag} label={RUN_FLAG_LABELS[flag]} tone={FLAG_TONES[flag]} />
      ))}
    </BadgeLine>
  );
}
