import { clsx } from 'clsx';
import { Pressable } from 'react-native';
import type { ColorName } from '../theme/tokens';
import { Icon } from './Icon';
import type { LucideIcon } from './icons';
import { Spinner } from './Spinner';
import { Typography } from './Typography';

const VARIANTS = {
  primary: { classes: 'bg-stripe px-5', color: 'surface' },
  secondary: { classes: 'border border-seam bg-surface px-5', color: 'iron' },
  destructive: { classes: 'bg-danger px-5', color: 'surface' },
  /** Looks unavailable but still responds, so that a press can explain what is missing. */
  blocked: { classes: 'bg-seam px-5', color: 'steel' },
  text: { classes: 'px-1', color: 'stripe' },
  destructiveText: { classes: 'px-1', color: 'danger' },
} satisfies Record<string, { classes: string; color: ColorName }>;

export interface ActionButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  size?: 'large' | 'small';
  icon?: LucideIcon;
  isLoading?: boolean;
  accessibilityLabel?: string;
  accessibilityHint?: string;
  className?: string;
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  accessibilityLabel = label,
  accessibilityHint,
  className,
}: ActionButtonProps) {
  const { classes, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      accessibilityHint={accessibilityHint}
      disabled={isLoading}
      onPress={() => onPress()}
      className={clsx(
        'min-w-target flex-row items-center justify-center gap-2 rounded-full py-2 active:opacity-70',
        size === 'large' ? 'min-h-14' : 'min-h-target',
        classes,
        className,
      )}
    >
      {isLoading ? <Spinner color={color} /> : icon && <Icon icon={icon} color={color} />}
      <Typography
        variant={size === 'large' ? 'leadStrong' : 'bodyStrong'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Typography>
    </Pressable>
  );
}
