import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

interface CardProps {
  children: ReactNode;
  className?: string;
  onPress?(): void;
  accessibilityLabel?: string;
}

const CARD_CLASSES = 'rounded-card border border-flour bg-surface p-4';

export function Card({ children, className, onPress, accessibilityLabel }: CardProps) {
  if (!onPress) return <View className={clsx(CARD_CLASSES, className)}>{children}</View>;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={clsx(CARD_CLASSES, 'active:bg-flour', className)}
    >
      {children}
    </Pressable>
  );
}
