import { useState } from 'react';
import { Chip } from './Chip';
import type { LucideIcon } from './icons';
import { OptionSheet, type Option } from './sheets/OptionSheet';

interface FilterChipProps<Value> {
  title: string;
  /** The label of the choice that removes the filter. */
  anyLabel: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
  icon?: LucideIcon;
}

/** A chip that opens a sheet of values to filter by. */
export function FilterChip<Value>({
  title,
  anyLabel,
  options,
  value,
  onChange,
  icon,
}: FilterChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const label =
    value === undefined
      ? anyLabel
      : (options.find(option => option.value === value)?.label ?? title);
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${title}: ${label}`}
        icon={icon}
        opensMenu
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<Value | undefined>
        title={title}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={[{ value: undefined, label: anyLabel }, ...options]}
        selectedValues={[value]}
        onSelect={onChange}
      />
    </>
  );
}
