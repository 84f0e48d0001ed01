import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { RADII, SHADOWS } from '../../theme/tokens';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { ArrowDownIcon, ArrowUpIcon, GripVerticalIcon } from '../icons';
import { RowFrame } from '../lists/RowGroup';
import { useRowDrag, type ReorderController } from './useRowDrag';

const ROW_SHADOW = { ...SHADOWS.floating, borderRadius: RADII.card };

/** The row decides where these go, usually in `ListRow`'s `accessory`. */
export interface ReorderControls {
  dragHandle: ReactElement;
  moveButtons: ReactElement;
}

export type RenderReorderItem<Item> = (item: Item, controls: ReorderControls) => ReactElement;

interface ReorderRowProps<Item> {
  item: Item;
  label: string;
  index: number;
  isLast: boolean;
  controller: ReorderController;
  renderItem: RenderReorderItem<Item>;
}

function UnmemoizedReorderRow<Item extends { id: string }>({
  item,
  label,
  index,
  isLast,
  controller,
  renderItem,
}: ReorderRowProps<Item>) {
  const { gesture, rowStyle, shadowStyle } = useRowDrag(controller, index);
  const { id } = item;

  function storeHeight(event: LayoutChangeEvent) {
    const { height } = event.nativeEvent.layout;
    controller.heightsById.modify(heights => {
      'worklet';
      return { ...heights, [id]: height };
    });
  }

  const dragHandle = (
    <GestureDetector gesture={gesture}>
      <View
        testID="drag-handle"
        collapsable={false}
        className="h-target w-target items-center justify-center"
      >
        <Icon icon={GripVerticalIcon} color="steel" />
      </View>
    </GestureDetector>
  );
  const moveButtons = (
    <>
      <IconButton
        icon={ArrowUpIcon}
        label={`Move ${label} up`}
        isDisabled={index === 0}
        onPress={() => controller.moveRow(index, index - 1)}
      />
      <IconButton
        icon={ArrowDownIcon}
        label={`Move ${label} down`}
        isDisabled={isLast}
        onPress={() => controller.moveRow(index, index + 1)}
      />
    </>
  );

  return (
    <Animated.View style={rowStyle} onLayout={storeHeight}>
      <Animated.View style={[StyleSheet.absoluteFill, ROW_SHADOW, shadowStyle]} />
      <RowFrame isFirst={index === 0} isLast={isLast}>
        {renderItem(item, { dragHandle, moveButtons })}
      </RowFrame>
    </Animated.View>
  );
}

// `memo` drops the type parameter.
export const ReorderRow = memo(UnmemoizedReorderRow) as typeof UnmemoizedReorderRow;
