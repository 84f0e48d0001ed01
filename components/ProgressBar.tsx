import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from '../theme/tones';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  tone?: Tone;
  className?: string;
}

export const ProgressBar = memo(function ProgressBar({
  fraction,
  label,
  tone = 'brand',
  className,
}: ProgressBarProps) {
  const percent = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={clsx('h-2 overflow-hidden rounded-full bg-flour', className)}
    >
      <View
        className={clsx('h-full rounded-full', TONES[tone].fillClass)}
        style={{ width: `${percent}%` }}
      />
    </View>
  );
});
