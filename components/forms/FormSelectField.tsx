import { useState } from 'react';
import { useFormField } from '../../hooks/useFormField';
import { MultiOptionSheet } from '../sheets/MultiOptionSheet';
import { OptionSheet, type Option } from '../sheets/OptionSheet';
import { PickerField, type PickerProps } from './PickerField';

interface FormSelectFieldProps<Value> extends PickerProps {
  name: string;
  options: Option<Value>[];
}

const MAX_LISTED_LABELS = 3;

export function FormSelectField<Value>({
  name,
  options,
  ...fieldProps
}: FormSelectFieldProps<Value>) {
  const { value, error, setValue } = useFormField<Value>(name);
  const [isOpen, setIsOpen] = useState(false);
  const valueText = options.find(option => option.value === value)?.label;
  return (
    <>
      <PickerField
        valueText={valueText}
        error={error}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <OptionSheet
        title={fieldProps.label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={options}
        selectedValues={[value]}
        onSelect={setValue}
      />
    </>
  );
}

export function FormMultiSelectField<Value>({
  name,
  options,
  ...fieldProps
}: FormSelectFieldProps<Value>) {
  const { value: values, error, setValue: setValues } = useFormField<Value[]>(name);
  const [isOpen, setIsOpen] = useState(false);
  const labels = options
    .filter(option => values.includes(option.value))
    .map(option => option.label);
  const valueText =
    labels.length > MAX_LISTED_LABELS ? `${labels.length} of ${options.length}` : labels.join(', ');

  return (
    <>
      <PickerField
        valueText={valueText || undefined}
        error={error}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <MultiOptionSheet
        title={fieldProps.label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={options}
        values={values}
        onChange={setValues}
      />
    </>
  );
}
