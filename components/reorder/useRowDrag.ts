import { usePanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { findDropIndex, getRowShift, type Drag } from './reorder-math';

/** What the rows of one list share. It keeps its identity, so that rows can be memoized. */
export interface ReorderController {
  drag: SharedValue<Drag | null>;
  orderedIds: SharedValue<string[]>;
  heightsById: SharedValue<Record<string, number>>;
  moveRow(fromIndex: number, toIndex: number): void;
}

/** Less than a scroll view's own threshold, so that a touch on the handle drags instead of scrolling. */
const ACTIVATION_DISTANCE = 2;
const SHIFT_DURATION_MS = 140;
const DRAGGED_SCALE = 1.03;

/** The gesture of one row's handle and the row's style. A drag runs on the UI thread until the drop. */
export function useRowDrag(
  { drag, orderedIds, heightsById, moveRow }: ReorderController,
  index: number,
) {
  const offsetY = useSharedValue(0);

  const gesture = usePanGesture({
    minDistance: ACTIVATION_DISTANCE,
    onUpdate: ({ translationY }) => {
      'worklet';
      const heights = heightsById.get();
      const rowHeights = orderedIds.get().map(id => heights[id] ?? 0);
      const toIndex = findDropIndex(rowHeights, index, translationY);
      offsetY.set(translationY);
      // Every row reacts to `drag`, so it is written only when the target changes.
      if (drag.get()?.toIndex !== toIndex) {
        drag.set({ fromIndex: index, toIndex, rowHeight: rowHeights[index] ?? 0 });
      }
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      const toIndex = drag.get()?.toIndex ?? index;
      if (canceled || toIndex === index) drag.set(null);
      else scheduleOnRN(moveRow, index, toIndex);
    },
  });

  const rowStyle = useAnimatedStyle(() => {
    const currentDrag = drag.get();
    if (currentDrag?.fromIndex === index) {
      return { zIndex: 1, transform: [{ translateY: offsetY.get() }, { scale: DRAGGED_SCALE }] };
    }
    const translateY = currentDrag
      ? withTiming(getRowShift(currentDrag, index), { duration: SHIFT_DURATION_MS })
      : 0;
    return { zIndex: 0, transform: [{ translateY }, { scale: 1 }] };
  });

  const shadowStyle = useAnimatedStyle(() => ({
    opacity: drag.get()?.fromIndex === index ? 1 : 0,
  }));

  return { gesture, rowStyle, shadowStyle };
}
