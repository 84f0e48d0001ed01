import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { Icon } from '../Icon';
import { ChevronDownIcon, type LucideIcon } from '../icons';
import { ErrorText } from '../Notice';
import { Typography } from '../Typography';

export interface FieldProps {
  label: string;
  /** The label then serves screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  icon?: LucideIcon;
  /** A control at the end of the field. */
  accessory?: ReactNode;
}

/** The label, border, hint and error that every input shares. */
export function FieldFrame({
  label,
  isLabelHidden,
  hint,
  error,
  accessory,
  isFocused,
  children,
}: FieldProps & { isFocused?: boolean; children: ReactNode }) {
  const idleBorderClass = isFocused ? 'border-stripe' : 'border-seam';
  return (
    <View className="gap-1.5">
      {!isLabelHidden && (
        <Typography variant="label" color="steel">
          {label}
        </Typography>
      )}
      <View
        className={clsx(
          'flex-row items-center overflow-hidden rounded-input border bg-surface',
          error ? 'border-danger' : idleBorderClass,
        )}
      >
        {children}
        {accessory}
      </View>
      {error ? <ErrorText message={error} /> : null}
      {hint && !error ? (
        <Typography variant="caption" color="steel">
          {hint}
        </Typography>
      ) : null}
    </View>
  );
}

interface PickerFieldProps extends FieldProps {
  valueText: string | undefined;
  placeholder?: string;
  onPress(): void;
}

/** A field whose value is chosen in a sheet or a picker. */
export function PickerField({
  valueText,
  placeholder = 'Choose',
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  const { label, icon } = fieldProps;
  return (
    <FieldFrame {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`${label}: ${valueText ?? placeholder}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        className="min-h-target flex-1 flex-row items-center gap-2.5 px-4 py-3 active:bg-flour"
      >
        {icon && <Icon icon={icon} color="steel" />}
        <Typography color={valueText ? 'iron' : 'steel'} className="flex-1">
          {valueText ?? placeholder}
        </Typography>
        {!fieldProps.accessory && <Icon icon={ChevronDownIcon} color="steel" />}
      </Pressable>
    </FieldFrame>
  );
}
