import { clsx } from 'clsx';
import { View } from 'react-native';
import { TONES, type Tone } from '../theme/tones';
import { ActionButton } from './ActionButton';
import { Icon } from './Icon';
import { InfoIcon, TriangleAlertIcon, type LucideIcon } from './icons';
import { Typography } from './Typography';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress(): void };
}

export function Notice({ message, tone = 'neutral', icon, action }: NoticeProps) {
  const isAlert = tone === 'danger' || tone === 'warn';
  return (
    <View
      className={clsx(
        'flex-row gap-2.5 rounded-input p-3',
        action && 'pb-0',
        TONES[tone].tintClass,
      )}
    >
      <Icon icon={icon ?? (isAlert ? TriangleAlertIcon : InfoIcon)} color={TONES[tone].color} />
      <View className="flex-1">
        <Typography role={tone === 'danger' ? 'alert' : undefined}>{message}</Typography>
        {action && (
          <ActionButton variant="text" size="small" className="-ml-1 self-start" {...action} />
        )}
      </View>
    </View>
  );
}

/** A line of error text, for beside a field or above a button. */
export function ErrorText({ message, className }: { message: string; className?: string }) {
  return (
    <View className={clsx('flex-row items-center gap-1.5', className)}>
      <Icon icon={TriangleAlertIcon} color="danger" size="small" />
      <Typography role="alert" aria-live="polite" variant="label" color="danger" className="shrink">
        {message}
      </Typography>
    </View>
  );
}
