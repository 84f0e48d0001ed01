import { matchesSearch } from '@sidetowel/shared';
import { useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { SearchField } from '../forms/TextField';
import { Icon } from '../Icon';
import { CheckIcon, SquareCheckIcon, SquareIcon, type LucideIcon } from '../icons';
import { ListRow } from '../lists/ListRow';
import { RowFrame } from '../lists/RowGroup';
import { Typography } from '../Typography';
import { Sheet, type SheetProps } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
  /** Searched but not shown. */
  keywords?: string;
}

interface OptionSheetProps<Value> extends Pick<SheetProps, 'title' | 'isOpen' | 'onClose'> {
  options: Option<Value>[];
  selectedValues: Value[];
  onSelect(value: Value): void;
  /** Shows checkboxes, and stays open after a choice. */
  allowsMultiple?: boolean;
  footer?: ReactNode;
}

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

function SelectionMark({ isSelected, isCheckbox }: { isSelected: boolean; isCheckbox?: boolean }) {
  if (isSelected)
    return <Icon icon={isCheckbox ? SquareCheckIcon : CheckIcon} color="stripe" size="large" />;
  return isCheckbox ? <Icon icon={SquareIcon} color="steel" size="large" /> : null;
}

export function OptionSheet<Value>({
  options,
  selectedValues,
  onSelect,
  allowsMultiple,
  footer,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const [searchText, setSearchText] = useState('');
  const matches = searchText
    ? options.filter(({ label, description, keywords }) =>
        matchesSearch([label, description, keywords].join(' '), searchText),
      )
    : options;

  function selectOption(value: Value) {
    onSelect(value);
    if (!allowsMultiple) sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps} onClosed={() => setSearchText('')}>
      {options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
        <SearchField label="Search" value={searchText} onChangeText={setSearchText} />
      )}
      {/* FlatList, because FlashList cannot size itself to its content. */}
      <FlatList
        data={matches}
        keyExtractor={option => String(option.value)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <Typography color="steel" className="py-6 text-center">
            {searchText
              ? 'Nothing matches. Try another word.'
              : 'There is nothing to choose from yet.'}
          </Typography>
        }
        renderItem={({ item: { value, label, description, icon }, index }) => (
          <RowFrame isFirst={index === 0} isLast={index === matches.length - 1}>
            <ListRow
              title={label}
              subtitle={description}
              icon={icon}
              role={allowsMultiple ? 'checkbox' : 'radio'}
              aria-checked={selectedValues.includes(value)}
              trailing={
                <SelectionMark
                  isSelected={selectedValues.includes(value)}
                  isCheckbox={allowsMultiple}
                />
              }
              onPress={() => selectOption(value)}
            />
          </RowFrame>
        )}
      />
      {footer}
    </Sheet>
  );
}
