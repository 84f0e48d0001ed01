import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { RowFrame } from '../../components/lists/RowGroup';
import { SIZES } from '../../theme/tokens';
import { hasEditor, ItemEditor } from './ItemEditor';
import { ItemRow } from './ItemRow';
import type { ItemState } from './run-progress';
import type { RunFlow } from './useRunFlow';

const CONTENT_STYLE = { paddingHorizontal: SIZES.page, paddingBottom: SIZES.page };

/** Scrolls as little as possible, so that the instructions stay visible where they fit. */
function scrollItemIntoView(list: FlashListRef<ItemState>, index: number, viewportHeight: number) {
  const layout = list.getLayout(index);
  const { startIndex, endIndex } = list.computeVisibleIndices();
  if (!layout || index < startIndex || index > endIndex) {
    void list.scrollToIndex({ index, animated: true });
    return;
  }
  const top = list.getFirstItemOffset() + layout.y;
  const offset = Math.min(
    top,
    Math.max(list.getAbsoluteLastScrollOffset(), top + layout.height - viewportHeight),
  );
  list.scrollToOffset({ offset, animated: true });
}

export function RunItemList({
  flow,
  header,
  footer,
}: {
  flow: RunFlow;
  header: ReactNode;
  footer: ReactNode;
}) {
  const { states, focus, focused, hasTriedSubmit } = flow;
  const listRef = useRef<FlashListRef<ItemState>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  // Changes when the keypad or the keyboard opens, which can cover the focused item.
  const [viewportHeight, setViewportHeight] = useState(0);
  const editorIndex = focused && hasEditor(focused) ? focused.index : null;

  useEffect(() => {
    const list = listRef.current;
    if (!list || !isLoaded || viewportHeight === 0) return;
    if (focus) scrollItemIntoView(list, focus.index, viewportHeight);
    // With no item to blame, the blocker is the correction's reason, which is in the header.
    else if (hasTriedSubmit) list.scrollToTop({ animated: true });
  }, [focus, hasTriedSubmit, isLoaded, viewportHeight]);

  function renderItem({ item: state, index }: { item: ItemState; index: number }) {
    if (index === editorIndex)
      return (
        <View className="pb-3">
          <ItemEditor key={state.item.id} state={state} flow={flow} />
        </View>
      );
    const isLast = index === states.length - 1 || index + 1 === editorIndex;
    return (
      <View className={isLast ? 'pb-3' : undefined}>
        <RowFrame isFirst={index === 0 || index - 1 === editorIndex} isLast={isLast}>
          <ItemRow state={state} flow={flow} />
        </RowFrame>
      </View>
    );
  }

  return (
    <View className="flex-1" onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}>
      <FlashList
        ref={listRef}
        data={states}
        keyExtractor={state => state.item.id}
        renderItem={renderItem}
        onLoad={() => setIsLoaded(true)}
        ListHeaderComponent={<View>{header}</View>}
        ListFooterComponent={<View className="gap-3">{footer}</View>}
        contentContainerStyle={CONTENT_STYLE}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}
