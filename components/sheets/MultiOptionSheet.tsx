import { View } from 'react-native';
import { ActionButton } from '../ActionButton';
import { toggleValue } from '../toggle-value';
import { OptionSheet, type Option } from './OptionSheet';
import type { SheetProps } from './Sheet';

interface MultiOptionSheetProps<Value> extends Pick<SheetProps, 'title' | 'isOpen' | 'onClose'> {
  options: Option<Value>[];
  values: Value[];
  onChange(values: Value[]): void;
}

export function MultiOptionSheet<Value>({
  options,
  values,
  onChange,
  ...sheetProps
}: MultiOptionSheetProps<Value>) {
  const isEverythingSelected = options.every(option => values.includes(option.value));
  return (
    <OptionSheet
      {...sheetProps}
      options={options}
      allowsMultiple
      selectedValues={values}
      onSelect={value => onChange(toggleValue(values, value))}
      footer={
        <View className="flex-row gap-3">
          <ActionButton
            label={isEverythingSelected ? 'Clear all' : 'Select all'}
            variant="secondary"
            className="flex-1"
            onPress={() =>
              onChange(isEverythingSelected ? [] : options.map(option => option.value))
            }
          />
          <ActionButton label="Done" className="flex-1" onPress={sheetProps.onClose} />
        </View>
      }
    />
  );
}
