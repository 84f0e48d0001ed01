import { formatDate, formatTimeOfDay } from '@sidetowel/shared';
import { useState } from 'react';
import { useFormField } from '../../hooks/useFormField';
import { useServices } from '../../hooks/useServices';
import type { DateTimePickerProps } from '../../services/device';
import { IconButton } from '../IconButton';
import { CalendarIcon, ClockIcon, XIcon } from '../icons';
import { PickerField, type PickerProps } from './PickerField';

interface FormDateTimeFieldProps
  extends PickerProps, Pick<DateTimePickerProps, 'mode' | 'minimumDate' | 'maximumDate'> {
  name: string;
  /** Where the picker starts while the field is empty, such as the location's today. */
  defaultValue: string;
  isClearable?: boolean;
}

const MODES = {
  date: { icon: CalendarIcon, formatValue: (date: string) => formatDate(date, 'withYear') },
  time: { icon: ClockIcon, formatValue: formatTimeOfDay },
};

/** Holds `YYYY-MM-DD`, `HH:mm` or null. */
export function FormDateTimeField({
  name,
  mode,
  defaultValue,
  minimumDate,
  maximumDate,
  isClearable,
  ...fieldProps
}: FormDateTimeFieldProps) {
  const { DateTimePicker } = useServices().device;
  const { value, error, setValue } = useFormField<string | null>(name);
  const [isOpen, setIsOpen] = useState(false);
  const { icon, formatValue } = MODES[mode];

  return (
    <>
      <PickerField
        icon={icon}
        valueText={value ? formatValue(value) : undefined}
        error={error}
        onPress={() => setIsOpen(true)}
        accessory={
          isClearable && value ? (
            <IconButton
              icon={XIcon}
              label={`Clear ${fieldProps.label}`}
              color="steel"
              onPress={() => setValue(null)}
            />
          ) : null
        }
        {...fieldProps}
      />
      {isOpen && (
        <DateTimePicker
          {...{ mode, minimumDate, maximumDate }}
          title={fieldProps.label}
          value={value ?? defaultValue}
          onConfirm={pickedValue => {
            setIsOpen(false);
            setValue(pickedValue);
          }}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
