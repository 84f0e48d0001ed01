import { useLayoutEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import type { Drag } from './reorder-math';
import { ReorderRow, type RenderReorderItem } from './ReorderRow';
import type { ReorderController } from './useRowDrag';

interface ReorderListProps<Item> {
  items: Item[];
  /** Names an item in the labels of its move buttons. */
  getLabel(item: Item): string;
  /** In a long list, memoize this so that only the rows that changed render again. */
  renderItem: RenderReorderItem<Item>;
  /** Must update `items`, usually with `moveItem`. */
  onMove(fromIndex: number, toIndex: number): void;
}

/** A card of rows of any height that are reordered by a drag handle or by buttons. It does not scroll. */
export function ReorderList<Item extends { id: string }>({
  items,
  getLabel,
  renderItem,
  onMove,
}: ReorderListProps<Item>) {
  const drag = useSharedValue<Drag | null>(null);
  const orderedIds = useSharedValue<string[]>([]);
  const heightsById = useSharedValue<Record<string, number>>({});
  const onMoveRef = useRef(onMove);

  useLayoutEffect(() => {
    onMoveRef.current = onMove;
  }, [onMove]);

  // Rows keep their dragged positions until the new order has rendered, so that they do not jump back.
  useLayoutEffect(() => {
    orderedIds.set(items.map(item => item.id));
    drag.set(null);
  }, [items, orderedIds, drag]);

  const controller = useMemo<ReorderController>(
    () => ({
      drag,
      orderedIds,
      heightsById,
      moveRow: (fromIndex, toIndex) => onMoveRef.current(fromIndex, toIndex),
    }),
    [drag, orderedIds, heightsById],
  );

  return (
    <View className="rounded-card bg-flour">
      {items.map((item, index) => (
        <ReorderRow
          key={item.id}
          item={item}
          label={getLabel(item)}
          index={index}
          isLast={index === items.length - 1}
          controller={controller}
          renderItem={renderItem}
        />
      ))}
    </View>
  );
}
