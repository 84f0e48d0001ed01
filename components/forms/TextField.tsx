import { clsx } from 'clsx';
import { useState, type Ref, type RefObject } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { SearchIcon, XIcon } from '../icons';
import { FieldFrame, type FieldProps } from './FieldFrame';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  /** The field that the keyboard's return key moves to. */
  nextFieldRef?: RefObject<TextInput | null>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  accessory,
  onFocus,
  onBlur,
  nextFieldRef,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const nextKeyProps: TextInputProps | undefined = nextFieldRef && {
    enterKeyHint: 'next',
    // The default blurs the field, which closes the keyboard between the two.
    submitBehavior: 'submit',
    onSubmitEditing: () => nextFieldRef.current?.focus(),
  };
  return (
    <FieldFrame {...{ label, isLabelHidden, hint, error, accessory, isFocused }}>
      {icon && (
        <View className="pl-4">
          <Icon icon={icon} color="steel" />
        </View>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.steel}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        maxFontSizeMultiplier={2}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={clsx(
          'min-w-0 flex-1 py-3 pr-4 font-regular text-iron',
          icon ? 'pl-2.5' : 'pl-4',
          inputProps.multiline ? 'max-h-48 min-h-24 text-body' : 'min-h-target text-input',
        )}
        {...nextKeyProps}
        {...inputProps}
      />
    </FieldFrame>
  );
}

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon={SearchIcon}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      accessory={
        value ? (
          <IconButton icon={XIcon} label="Clear" color="steel" onPress={() => onChangeText('')} />
        ) : null
      }
    />
  );
}
