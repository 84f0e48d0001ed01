import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, useWindowDimensions } from 'react-native';
import { SIZES } from '../theme/tokens';
import { Icon } from './Icon';
import { ChevronDownIcon, type LucideIcon } from './icons';
import { Typography } from './Typography';

interface ChipProps {
  label: string;
  onPress(): void;
  /** `radio` for one of a set, `checkbox` for a toggle, `button` for an action or a menu. */
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  icon?: LucideIcon;
  opensMenu?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  opensMenu,
  accessibilityLabel = label,
}: ChipProps) {
  const color = isSelected ? 'surface' : 'iron';
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      className={clsx(
        'min-h-target min-w-target max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-4 py-1 active:opacity-70',
        isSelected ? 'border-iron bg-iron' : 'border-seam bg-surface',
      )}
    >
      {icon && <Icon icon={icon} color={isSelected ? color : 'stripe'} size="inline" />}
      <Typography
        variant="bodyStrong"
        color={color}
        numberOfLines={opensMenu ? 1 : 2}
        className="shrink"
      >
        {label}
      </Typography>
      {opensMenu && <Icon icon={ChevronDownIcon} color={color} size="inline" />}
    </Pressable>
  );
}

/** Scrolls out to the screen's edges. On a tablet the column stops short of them, so it wraps. */
export function ChipRow({ children }: { children: ReactNode }) {
  const isTablet = useWindowDimensions().width > SIZES.column;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-page shrink-0 grow-0"
      contentContainerClassName={clsx('gap-2 px-page', isTablet && 'w-column flex-wrap')}
    >
      {children}
    </ScrollView>
  );
}
