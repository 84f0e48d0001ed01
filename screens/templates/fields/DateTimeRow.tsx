import { useState } from 'react';
import { useFormField } from '../../../hooks/useFormField';
import { useServices } from '../../../hooks/useServices';
import type { DateTimePickerProps } from '../../../services/device';
import { FieldRow, type FieldRowProps } from './FieldRow';

interface DateTimeRowProps
  extends FieldRowProps, Pick<DateTimePickerProps, 'mode' | 'minimumDate'> {
  name: string;
}

export function DateTimeRow({ name, mode, minimumDate, ...rowProps }: DateTimeRowProps) {
  const { DateTimePicker } = useServices().device;
  const field = useFormField<string>(name);
  const [isOpen, setIsOpen] = useState(false);

  function confirmValue(value: string) {
    setIsOpen(false);
    field.setValue(value);
  }

  return (
    <>
      <FieldRow {...rowProps} error={field.error} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          minimumDate={minimumDate}
          title={rowProps.label}
          value={field.value}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
