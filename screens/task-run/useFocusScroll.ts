import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { ItemState } from './run-progress';
import type { RunFlow } from './useRunFlow';

interface ScrollTarget {
  index: number;
  viewportHeight: number;
  /** For a card taller than the viewport: show its end, where the input is, before its label. */
  prefersEnd: boolean;
}

/** Scrolls as little as possible, so that the instructions stay visible where they fit. */
async function scrollItemIntoView(
  list: FlashListRef<ItemState>,
  { index, viewportHeight, prefersEnd }: ScrollTarget,
) {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  // The layout of a distant item is an estimate until it has been rendered.
  if (index < startIndex - 1 || index > endIndex + 1) await list.scrollToIndex({ index });
  const layout = list.getLayout(index);
  if (!layout) return;
  const startOffset = list.getFirstItemOffset() + layout.y;
  const endOffset = startOffset + layout.height - viewportHeight;
  const minOffset = prefersEnd ? endOffset : Math.min(startOffset, endOffset);
  const maxOffset = Math.max(startOffset, endOffset);
  const offset = Math.min(maxOffset, Math.max(minOffset, list.getAbsoluteLastScrollOffset()));
  list.scrollToOffset({ offset, animated: true });
}

/** Keeps the focused item clear of the keypad and the keyboard. */
export function useFocusScroll({ focus, focused, submitCount }: RunFlow) {
  const listRef = useRef<FlashListRef<ItemState>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [viewportHeight, setViewportHeight] = useState(0);

  // A typed reading can add a note editor below itself, so it is no longer at the card's end.
  const isEditingReading = focus?.isKeypadOpen && focused?.isAnswered;
  const prefersEnd = focus !== null && focus.prefersEnd && !isEditingReading;

  useEffect(() => {
    const list = listRef.current;
    if (!list || !isLoaded || viewportHeight === 0) return;
    if (focus) {
      void scrollItemIntoView(list, { index: focus.index, viewportHeight, prefersEnd });
    } else if (submitCount > 0) {
      // No item has an error, so the blocker is the correction's reason, which is in the header.
      list.scrollToTop({ animated: true });
    }
  }, [focus, prefersEnd, submitCount, isLoaded, viewportHeight]);

  return {
    listRef,
    handleLoad: () => setIsLoaded(true),
    handleLayout: (event: LayoutChangeEvent) => setViewportHeight(event.nativeEvent.layout.height),
  };
}
