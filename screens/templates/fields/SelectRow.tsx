import { useState } from 'react';
import { MultiOptionSheet } from '../../../components/sheets/MultiOptionSheet';
import { OptionSheet, type Option } from '../../../components/sheets/OptionSheet';
import { useFormField } from '../../../hooks/useFormField';
import { FieldRow, type FieldRowProps } from './FieldRow';

interface SelectRowProps<Value> extends FieldRowProps {
  name: string;
  options: Option<Value>[];
  /** Replaces the error of the field `name`. */
  error?: string;
}

export function SelectRow<Value>({ name, options, ...rowProps }: SelectRowProps<Value>) {
  const field = useFormField<Value>(name);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FieldRow error={field.error} {...rowProps} onPress={() => setIsOpen(true)} />
      <OptionSheet
        title={rowProps.label}
        options={options}
        selectedValues={[field.value]}
        onSelect={field.setValue}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function MultiSelectRow<Value>({ name, options, ...rowProps }: SelectRowProps<Value>) {
  const field = useFormField<Value[]>(name);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FieldRow error={field.error} {...rowProps} onPress={() => setIsOpen(true)} />
      <MultiOptionSheet
        title={rowProps.label}
        options={options}
        values={field.value}
        onChange={field.setValue}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
