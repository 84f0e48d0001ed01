import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import { useScaledWidth } from '../../hooks/useScaledWidth';
import type { ColorName } from '../../theme/tokens';
import { TONES, type Tone } from '../../theme/tones';
import { Icon, IconTile } from '../Icon';
import { ChevronRightIcon, type LucideIcon } from '../icons';
import { Typography } from '../Typography';

// Below these scaled widths, the text would have too little room and break mid-word.
const MIN_WIDTH_FOR_TRAILING_BADGE = 350;
const MIN_WIDTH_FOR_ICON_TILE = 260;

export interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-label' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** Unlimited by default. */
  titleLineCount?: number;
  icon?: LucideIcon;
  /** Keeps the icon, without its tile, where the row is too narrow for the tile. */
  keepsIcon?: boolean;
  tone?: Tone;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. It must not be a control: use `accessory`. */
  trailing?: ReactNode;
  /** Replaces the chevron, and goes under the text where the row is narrow. */
  badge?: ReactNode;
  /** A separate control at the end of the row. */
  accessory?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  onPress?(): void;
}

/** Badges under a row's text. */
export function BadgeLine({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-1.5 pt-1.5">{children}</View>;
}

export function ListRow({
  title,
  subtitle,
  subtitleColor = 'steel',
  titleLineCount,
  icon,
  keepsIcon,
  tone = 'brand',
  leading,
  trailing,
  badge,
  accessory,
  children,
  onPress,
  ...accessibilityProps
}: ListRowProps) {
  const width = useScaledWidth();
  const isBadgeTrailing = width >= MIN_WIDTH_FOR_TRAILING_BADGE;
  const rowClasses = clsx(
    'min-h-14 flex-row items-center gap-3 py-3 pl-4',
    accessory ? 'flex-1' : 'pr-4',
  );
  const hasChevron = onPress && trailing === undefined && !badge && !accessory;

  function renderIcon() {
    if (!icon) return null;
    if (width >= MIN_WIDTH_FOR_ICON_TILE) return <IconTile icon={icon} tone={tone} />;
    return keepsIcon ? <Icon icon={icon} color={TONES[tone].color} size="large" /> : null;
  }

  const content = (
    <>
      {leading ?? renderIcon()}
      <View className="flex-1">
        <Typography variant="bodyStrong" numberOfLines={titleLineCount}>
          {title}
        </Typography>
        {subtitle ? (
          <Typography variant="caption" color={subtitleColor}>
            {subtitle}
          </Typography>
        ) : null}
        {children}
        {badge && !isBadgeTrailing ? <BadgeLine>{badge}</BadgeLine> : null}
      </View>
      {isBadgeTrailing && badge}
      {hasChevron ? <Icon icon={ChevronRightIcon} color="steel" /> : trailing}
    </>
  );

  const row = onPress ? (
    <Pressable
      role="button"
      {...accessibilityProps}
      onPress={() => onPress()}
      className={clsx(rowClasses, 'active:bg-flour')}
    >
      {content}
    </Pressable>
  ) : (
    <View className={rowClasses}>{content}</View>
  );

  if (!accessory) return row;
  return (
    <View className="flex-row items-center pr-1">
      {row}
      {accessory}
    </View>
  );
}

/** Joins the parts of a subtitle, skipping the empty ones. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
