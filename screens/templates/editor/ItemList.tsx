import type { TemplateItem } from '@sidetowel/shared';
import { memo, useCallback } from 'react';
import { ITEM_TYPE_ICONS } from '../../../components/domain-icons';
import { ListRow } from '../../../components/lists/ListRow';
import { ReorderList } from '../../../components/reorder/ReorderList';
import type { ReorderControls } from '../../../components/reorder/ReorderRow';
import { useUser } from '../../../hooks/useUser';
import { describeItem } from '../template-text';

interface ItemListProps {
  items: TemplateItem[];
  showsMoveButtons: boolean;
  onOpen(item: TemplateItem): void;
  onMove(fromIndex: number, toIndex: number): void;
}

/** Memoized, so that typing elsewhere in the form renders no row. Pass it stable callbacks. */
export const ItemList = memo(function ItemList({
  items,
  showsMoveButtons,
  onOpen,
  onMove,
}: ItemListProps) {
  const { tempUnit } = useUser();
  const canReorder = items.length > 1;
  const renderItem = useCallback(
    (item: TemplateItem, { dragHandle, moveButtons }: ReorderControls) => (
      <ListRow
        icon={showsMoveButtons ? undefined : ITEM_TYPE_ICONS[item.type]}
        title={item.label}
        titleLineCount={2}
        subtitle={describeItem(item, tempUnit)}
        onPress={() => onOpen(item)}
        accessory={canReorder && (showsMoveButtons ? moveButtons : dragHandle)}
      />
    ),
    [canReorder, showsMoveButtons, tempUnit, onOpen],
  );
  return (
    <ReorderList
      items={items}
      getLabel={item => item.label}
      renderItem={renderItem}
      onMove={onMove}
    />
  );
});
