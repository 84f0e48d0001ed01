import { Keyboard, Pressable } from 'react-native';
import { Icon } from '../Icon';
import { ChevronDownIcon } from '../icons';
import { ListRow } from '../lists/ListRow';
import { ErrorText } from '../Notice';
import { Typography } from '../Typography';
import { FieldFrame, type FieldProps } from './FieldFrame';

export interface PickerProps extends FieldProps {
  /** Replaces the field's own text for its value. */
  valueText?: string;
  placeholder?: string;
  /** `row` draws it as a row of a `RowGroup`, which shows `valueText` without `label`. */
  variant?: 'input' | 'row';
}

/** A field whose value is chosen in a sheet or a picker. */
export function PickerField({
  valueText,
  placeholder = 'Choose',
  variant = 'input',
  onPress,
  ...fieldProps
}: PickerProps & { onPress(): void }) {
  const { label, icon, hint, error } = fieldProps;
  const text = valueText ?? placeholder;

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  if (variant === 'row') {
    return (
      <ListRow
        icon={icon}
        title={text}
        subtitle={error ? undefined : hint}
        aria-label={`${label}: ${text}`}
        onPress={openPicker}
      >
        {error ? <ErrorText message={error} /> : null}
      </ListRow>
    );
  }
  return (
    <FieldFrame {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`${label}: ${text}`}
        onPress={openPicker}
        className="min-h-target flex-1 flex-row items-center gap-2.5 px-4 py-3 active:bg-flour"
      >
        {icon && <Icon icon={icon} color="steel" />}
        <Typography color={valueText ? 'iron' : 'steel'} className="flex-1">
          {text}
        </Typography>
        {!fieldProps.accessory && <Icon icon={ChevronDownIcon} color="steel" />}
      </Pressable>
    </FieldFrame>
  );
}
