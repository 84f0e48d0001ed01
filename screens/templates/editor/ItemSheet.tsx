import {
  getFieldErrors,
  MAX_TEMPLATE_ITEMS,
  templateItemSchema,
  type TemplateItem,
} from '@sidetowel/shared';
import { FormikProvider, useFormik } from 'formik';
import { useRef, useState } from 'react';
import { ActionButton } from '../../../components/ActionButton';
import { FormTextField } from '../../../components/forms/FormTextField';
import { TrashIcon } from '../../../components/icons';
import { useServices } from '../../../hooks/useServices';
import { useUser } from '../../../hooks/useUser';
import { DraftSheet } from './DraftSheet';
import { findItemErrors, toItemValues, toTemplateItem, upsertItem } from './item-form';
import { ItemFields } from './ItemFields';

interface ItemSheetProps {
  /** One of `items`, or a new item to append. */
  item: TemplateItem;
  items: TemplateItem[];
  onChange(items: TemplateItem[]): void;
  onRemove(): void;
  onClose(): void;
}

export function ItemSheet({ item, items, onChange, onRemove, onClose }: ItemSheetProps) {
  const { device } = useServices();
  const { tempUnit } = useUser();
  const addsAnotherRef = useRef(false);
  const [isNew] = useState(!items.includes(item));
  const itemCount = isNew ? items.length + 1 : items.length;

  const form = useFormik({
    initialValues: toItemValues(item, isNew ? items.length : items.indexOf(item), tempUnit),
    validateOnBlur: false,
    validate: values => ({
      ...getFieldErrors(templateItemSchema, toTemplateItem(values)),
      ...findItemErrors(values, itemCount),
    }),
    onSubmit(values, { resetForm }) {
      const savedItem = toTemplateItem(values);
      const savedItems = upsertItem(items, savedItem, Number(values.position) - 1);
      onChange(savedItems);
      if (!addsAnotherRef.current) return onClose();
      // The type and limits carry over, because a log usually lists several units of one kind.
      const nextItem = { ...savedItem, id: device.createUuid(), label: '' };
      resetForm({ values: toItemValues(nextItem, savedItems.length, tempUnit) });
    },
  });

  // After "Add another", "Done" closes the sheet instead of rejecting the untouched next item.
  const isUnusedNextItem = form.values.id !== item.id && !form.dirty;

  function submitItem({ addsAnother }: { addsAnother: boolean }) {
    addsAnotherRef.current = addsAnother;
    void form.submitForm();
  }

  return (
    <FormikProvider value={form}>
      <DraftSheet
        title={isNew ? `Add item ${itemCount}` : 'Edit item'}
        hasChanges={form.dirty}
        onClose={onClose}
        footer={
          <>
            {!isNew && (
              <ActionButton
                label="Remove"
                variant="destructiveText"
                icon={TrashIcon}
                className="grow"
                onPress={onRemove}
              />
            )}
            {isNew && itemCount < MAX_TEMPLATE_ITEMS && (
              <ActionButton
                label="Add another"
                variant="secondary"
                className="grow"
                onPress={() => submitItem({ addsAnother: true })}
              />
            )}
            <ActionButton
              label="Done"
              className="grow"
              onPress={isUnusedNextItem ? onClose : () => submitItem({ addsAnother: false })}
            />
          </>
        }
      >
        {/* The key focuses the label again for each added item. */}
        <ItemFields key={form.values.id} focusesLabel={isNew} />
        {!isNew && itemCount > 1 && (
          <FormTextField
            name="position"
            label="Position in the list"
            hint={`From 1 to ${itemCount}`}
            inputMode="numeric"
            selectTextOnFocus
          />
        )}
      </DraftSheet>
    </FormikProvider>
  );
}
