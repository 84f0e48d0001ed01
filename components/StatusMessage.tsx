import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from '../theme/tones';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { Icon } from './Icon';
import type { LucideIcon } from './icons';
import { Typography } from './Typography';

export interface StatusMessageProps {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  message?: string;
  tone?: Tone;
  action?: ActionButtonProps;
  children?: ReactNode;
}

/** Fills the space of content that is empty, failed or not allowed. */
export function StatusMessage({
  icon,
  title,
  message,
  tone = 'brand',
  action,
  children,
}: StatusMessageProps) {
  return (
    <View className="items-center gap-2 px-2 py-8">
      <View
        className={clsx(
          'mb-2 h-16 w-16 items-center justify-center rounded-card',
          TONES[tone].tintClass,
        )}
      >
        <Icon icon={icon} color={TONES[tone].color} size="hero" />
      </View>
      <Typography variant="heading" role="heading" className="text-center">
        {title}
      </Typography>
      {message ? (
        <Typography color="steel" className="text-center">
          {message}
        </Typography>
      ) : null}
      {action && <ActionButton size="small" className="mt-3" {...action} />}
      {children}
    </View>
  );
}
