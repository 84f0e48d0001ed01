import {
  findNameMismatch,
  nameConfirmationSchema,
  type NameConfirmationInput,
} from '@sidetowel/shared';
import type { ReactNode } from 'react';
import { useApiForm } from '../../hooks/useApiForm';
import { ListRow, type ListRowProps } from '../lists/ListRow';
import { RowGroup } from '../lists/RowGroup';
import { Notice } from '../Notice';
import { FormScreen } from './FormScreen';
import { FormTextField } from './FormTextField';

interface ConfirmNameScreenProps {
  /** Also the label of the button. */
  title: string;
  /** The name of the record, which the user must type. */
  name: string;
  /** One row for each kind of data that is deleted with the record. */
  consequences: Pick<ListRowProps, 'icon' | 'title' | 'subtitle'>[];
  onConfirm(input: NameConfirmationInput): Promise<unknown>;
  onDeleted?(): void;
  /** Shown under the field, such as an alternative to deleting. */
  children?: ReactNode;
}

/** Lists what a permanent deletion removes, and asks for the record's name. */
export function ConfirmNameScreen({
  title,
  name,
  consequences,
  onConfirm,
  onDeleted,
  children,
}: ConfirmNameScreenProps) {
  const form = useApiForm({
    initialValues: { name: '' },
    schema: nameConfirmationSchema,
    findExtraErrors: values => findNameMismatch(values.name, name) ?? {},
    save: onConfirm,
    onSaved: onDeleted,
  });

  return (
    <FormScreen
      title={title}
      subtitle={name}
      form={form}
      skipsDiscardPrompt
      submitLabel={title}
      submitVariant="destructive"
    >
      <Notice tone="warn" message="This cannot be undone. These will be deleted for everyone:" />
      <RowGroup>
        {consequences.map(consequence => (
          <ListRow key={consequence.title} tone="danger" {...consequence} />
        ))}
      </RowGroup>
      <FormTextField
        name="name"
        label="Type the name to confirm"
        hint={name}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {children}
    </FormScreen>
  );
}
