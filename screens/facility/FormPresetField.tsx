import { useState } from 'react';
import { PickerField } from '../../components/forms/PickerField';
import { FormTextField } from '../../components/forms/FormTextField';
import { EllipsisIcon, type LucideIcon } from '../../components/icons';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useFormField } from '../../hooks/useFormField';

const CUSTOM_OPTION = { value: '', label: 'Other', icon: EllipsisIcon };

interface FormPresetFieldProps {
  name: string;
  label: string;
  /** The label of the text field that "Other" reveals. */
  customLabel: string;
  presets: readonly string[];
  getIcon(preset: string): LucideIcon;
}

/** Holds null until a choice is made, then one of `presets` or the text typed under "Other". */
export function FormPresetField({
  name,
  label,
  customLabel,
  presets,
  getIcon,
}: FormPresetFieldProps) {
  const { value, error, setValue } = useFormField<string | null>(name);
  const [isOpen, setIsOpen] = useState(false);
  const [isCustom, setIsCustom] = useState(value !== null && !presets.includes(value));
  const presetOptions = presets.map(preset => ({
    value: preset,
    label: preset,
    icon: getIcon(preset),
  }));
  const selectedOption = isCustom
    ? CUSTOM_OPTION
    : presetOptions.find(option => option.value === value);

  function selectOption(optionValue: string) {
    if (optionValue === selectedOption?.value) return;
    setIsCustom(optionValue === CUSTOM_OPTION.value);
    setValue(optionValue);
  }

  return (
    <>
      <PickerField
        label={label}
        icon={selectedOption?.icon}
        valueText={selectedOption?.label}
        error={isCustom ? undefined : error}
        onPress={() => setIsOpen(true)}
      />
      {isCustom && <FormTextField name={name} label={customLabel} />}
      <OptionSheet
        title={label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={[...presetOptions, CUSTOM_OPTION]}
        selectedValues={selectedOption ? [selectedOption.value] : []}
        onSelect={selectOption}
      />
    </>
  );
}
