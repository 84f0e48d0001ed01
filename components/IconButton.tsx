import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { ColorName } from '../theme/tokens';
import { Icon } from './Icon';
import type { LucideIcon } from './icons';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  color?: ColorName;
  isOutlined?: boolean;
  isDisabled?: boolean;
  /** Drawn over the button, such as a count. */
  children?: ReactNode;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isOutlined,
  isDisabled,
  children,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'h-target w-target items-center justify-center rounded-full active:bg-flour',
        isOutlined && 'border border-seam bg-surface',
        isDisabled && 'opacity-30',
      )}
    >
      <Icon icon={icon} color={color} size={isOutlined ? 'medium' : 'large'} />
      {children}
    </Pressable>
  );
}
