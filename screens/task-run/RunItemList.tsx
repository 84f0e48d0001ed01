import { FlashList } from '@shopify/flash-list';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { FLASH_LIST_PROPS } from '../../components/lists/flash-list-props';
import { RowFrame } from '../../components/lists/RowGroup';
import { SIZES } from '../../theme/tokens';
import { hasEditor, ItemEditor } from './ItemEditor';
import { ItemRow, type ItemRowProps } from './ItemRow';
import type { ItemState } from './run-progress';
import { useFocusScroll } from './useFocusScroll';
import type { RunFlow } from './useRunFlow';

const CONTENT_STYLE = { paddingHorizontal: SIZES.page, paddingBottom: SIZES.page };

/** Memoized, so that a key press renders only the open card. */
const FramedItemRow = memo(function FramedItemRow({
  isFirst,
  isLast,
  ...rowProps
}: ItemRowProps & { isFirst: boolean; isLast: boolean }) {
  return (
    <View className={isLast ? 'pb-3' : undefined}>
      <RowFrame isFirst={isFirst} isLast={isLast}>
        <ItemRow {...rowProps} />
      </RowFrame>
    </View>
  );
});

interface RunItemListProps {
  flow: RunFlow;
  header: ReactNode;
  footer: ReactNode;
}

export function RunItemList({ flow, header, footer }: RunItemListProps) {
  const { states, focused, hasTriedSubmit, focusItem, skipItem, updateAnswer } = flow;
  const { listRef, handleLoad, handleLayout } = useFocusScroll(flow);
  const editorIndex = focused && hasEditor(focused) ? focused.index : null;

  function renderItem({ item: state, index }: { item: ItemState; index: number }) {
    if (index === editorIndex)
      return (
        <View className="pb-3">
          <ItemEditor key={state.item.id} state={state} flow={flow} />
        </View>
      );
    return (
      <FramedItemRow
        isFirst={index === 0 || index - 1 === editorIndex}
        isLast={index === states.length - 1 || index + 1 === editorIndex}
        unit={flow.draft.unit}
        {...{ state, hasTriedSubmit, focusItem, skipItem, updateAnswer }}
      />
    );
  }

  return (
    <View className="flex-1" onLayout={handleLayout}>
      <FlashList
        {...FLASH_LIST_PROPS}
        ref={listRef}
        data={states}
        keyExtractor={state => state.item.id}
        renderItem={renderItem}
        onLoad={handleLoad}
        ListHeaderComponent={<View>{header}</View>}
        ListFooterComponent={<View className="gap-3">{footer}</View>}
        contentContainerStyle={CONTENT_STYLE}
      />
    </View>
  );
}
