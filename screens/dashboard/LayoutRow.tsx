import type { DashboardCardId } from '@sidetowel/shared';
import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { SquareCheckIcon, SquareIcon } from '../../components/icons';
import type { ReorderControls } from '../../components/reorder/ReorderRow';
import { Typography } from '../../components/Typography';
import { useScaledWidth } from '../../hooks/useScaledWidth';
import { CARD_TITLES } from './dashboard-card';

/** Below this scaled width, the controls go under the title. */
const MIN_WIDTH_FOR_ONE_LINE = 300;

interface LayoutRowProps extends ReorderControls {
  id: DashboardCardId;
  hidden: boolean;
  onToggle(): void;
}

/** Tighter than `ListRow`, so that a title fits beside three controls on a small phone. */
export function LayoutRow({ id, hidden, onToggle, moveButtons, dragHandle }: LayoutRowProps) {
  const fitsOneLine = useScaledWidth() >= MIN_WIDTH_FOR_ONE_LINE;
  return (
    <View className="flex-row flex-wrap items-center justify-end">
      <Pressable
        role="checkbox"
        aria-checked={!hidden}
        onPress={onToggle}
        className={clsx(
          'min-h-14 flex-row items-center gap-2 py-2 pl-3 active:bg-flour',
          fitsOneLine ? 'flex-1' : 'w-full',
        )}
      >
        <Icon icon={hidden ? SquareIcon : SquareCheckIcon} color={hidden ? 'steel' : 'stripe'} />
        <Typography variant="bodyStrong" color={hidden ? 'steel' : 'iron'} className="flex-1">
          {CARD_TITLES[id]}
        </Typography>
      </Pressable>
      {moveButtons}
      {dragHandle}
    </View>
  );
}
