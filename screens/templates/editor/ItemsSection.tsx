import { MAX_TEMPLATE_ITEMS, type TemplateItem } from '@sidetowel/shared';
import { useFormikContext } from 'formik';
import { startTransition, useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { Chip } from '../../../components/Chip';
import { ClipboardPasteIcon, PlusIcon, TrashIcon } from '../../../components/icons';
import { ErrorText, Notice } from '../../../components/Notice';
import { moveItem } from '../../../components/reorder/reorder-math';
import { SectionTitle } from '../../../components/SectionTitle';
import { Typography } from '../../../components/Typography';
import { useFormField } from '../../../hooks/useFormField';
import { useServices } from '../../../hooks/useServices';
import { createBlankItem, upsertItem } from './item-form';
import { ItemList } from './ItemList';
import { ItemSheet } from './ItemSheet';
import { PasteListSheet } from './PasteListSheet';

/** A longer list starts collapsed, so that the editor opens quickly and the schedule stays in reach. */
const COLLAPSED_ITEM_COUNT = 10;

export function ItemsSection() {
  const { device } = useServices();
  const { value: items, error, setValue: setItems } = useFormField<TemplateItem[]>('items');
  const { setFieldValue } = useFormikContext();
  const [openItem, setOpenItem] = useState<TemplateItem | null>(null);
  const [lastRemoval, setLastRemoval] = useState<{ item: TemplateItem; index: number } | null>(
    null,
  );
  const [isPasting, setIsPasting] = useState(false);
  const [isReordering, setIsReordering] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleItems = useMemo(
    () => (isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT)),
    [items, isExpanded],
  );
  const canReorder = items.length > 1;

  const reorderItems = useCallback(
    (fromIndex: number, toIndex: number) =>
      setFieldValue('items', moveItem(items, fromIndex, toIndex)),
    [items, setFieldValue],
  );

  function updateItems(nextItems: TemplateItem[]) {
    if (nextItems.length > items.length) startTransition(() => setIsExpanded(true));
    setLastRemoval(null);
    setItems(nextItems);
  }

  function addPastedItems(labels: string[]) {
    updateItems([
      ...items,
      ...labels.map(label => ({ ...createBlankItem(device.createUuid()), label })),
    ]);
    setIsPasting(false);
  }

  function removeItem(item: TemplateItem) {
    setItems(items.filter(other => other !== item));
    setLastRemoval({ item, index: items.indexOf(item) });
    setOpenItem(null);
  }

  function toggleReordering() {
    // Rendering up to 200 rows must not block touches.
    startTransition(() => {
      setIsExpanded(true);
      setIsReordering(!isReordering);
    });
  }

  return (
    <>
      <SectionTitle
        title="Items"
        badge={items.length > 0 ? { label: String(items.length), tone: 'brand' } : undefined}
        action={
          canReorder
            ? { label: isReordering ? 'Finish' : 'Reorder', onPress: toggleReordering }
            : undefined
        }
      />
      {items.length > 0 ? (
        <ItemList
          items={visibleItems}
          showsMoveButtons={isReordering && canReorder}
          onOpen={setOpenItem}
          onMove={reorderItems}
        />
      ) : (
        <Typography color="steel">
          The steps of the task: checkboxes, temperatures, text and photos.
        </Typography>
      )}
      {items.length > COLLAPSED_ITEM_COUNT && !isReordering && (
        <ActionButton
          label={isExpanded ? 'Show fewer items' : `Show all ${items.length} items`}
          variant="text"
          size="small"
          onPress={() => startTransition(() => setIsExpanded(!isExpanded))}
        />
      )}
      {lastRemoval && (
        <Notice
          icon={TrashIcon}
          message={`Removed “${lastRemoval.item.label}”`}
          action={{
            label: 'Undo',
            onPress: () => updateItems(upsertItem(items, lastRemoval.item, lastRemoval.index)),
          }}
        />
      )}
      {items.length < MAX_TEMPLATE_ITEMS ? (
        <View className="flex-row flex-wrap gap-2">
          <Chip
            label="Add item"
            icon={PlusIcon}
            onPress={() => setOpenItem(createBlankItem(device.createUuid()))}
          />
          <Chip label="Paste a list" icon={ClipboardPasteIcon} onPress={() => setIsPasting(true)} />
        </View>
      ) : (
        <Notice message={`A template holds ${MAX_TEMPLATE_ITEMS} items at most.`} />
      )}
      {error ? <ErrorText message={error} /> : null}

      {openItem && (
        <ItemSheet
          item={openItem}
          items={items}
          onChange={updateItems}
          onRemove={() => removeItem(openItem)}
          onClose={() => setOpenItem(null)}
        />
      )}
      {isPasting && (
        <PasteListSheet
          itemCount={items.length}
          onAdd={addPastedItems}
          onClose={() => setIsPasting(false)}
        />
      )}
    </>
  );
}
