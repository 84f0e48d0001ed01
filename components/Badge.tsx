import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from '../theme/tones';
import { Icon } from './Icon';
import type { LucideIcon } from './icons';
import { Typography } from './Typography';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export const Badge = memo(function Badge({ label, tone, icon }: BadgeProps) {
  const { color, tintClass } = TONES[tone];
  return (
    <View className={clsx('flex-row items-center gap-1 rounded-full px-2.5 py-1', tintClass)}>
      {icon && <Icon icon={icon} color={color} size="small" />}
      <Typography variant="micro" color={color}>
        {label}
      </Typography>
    </View>
  );
});
