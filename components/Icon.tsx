import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';
import { useColors } from '../hooks/useColors';
import { ICON_SIZES, type ColorName } from '../theme/tokens';
import { TONES, type Tone } from '../theme/tones';
import type { LucideIcon } from './icons';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: keyof typeof ICON_SIZES;
}

/** Decorative: the control or text beside it carries the label. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'iron',
  size = 'medium',
}: IconProps) {
  const colors = useColors();
  return <Glyph color={colors[color]} size={ICON_SIZES[size]} />;
});

export function IconTile({ icon, tone = 'brand' }: { icon: LucideIcon; tone?: Tone }) {
  return (
    <View
      className={clsx('h-11 w-11 items-center justify-center rounded-input', TONES[tone].tintClass)}
    >
      <Icon icon={icon} color={TONES[tone].color} />
    </View>
  );
}
