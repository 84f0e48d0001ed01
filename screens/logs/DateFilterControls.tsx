import { addDays, formatDate, type CalendarDate, type LogFilters } from '@sidetowel/shared';
import { useState } from 'react';
import { View } from 'react-native';
import { FilterChip } from '../../components/FilterChip';
import { PickerField } from '../../components/forms/PickerField';
import { useServices } from '../../hooks/useServices';

type DateFilters = Pick<LogFilters, 'lastDays' | 'from' | 'to'>;
type DateChoice = number | 'custom';

interface DateFilterProps {
  filters: DateFilters;
  today: CalendarDate;
  onChange(changes: DateFilters): void;
}

const DEFAULT_CUSTOM_DAYS = 7;

const DATE_OPTIONS: { value: DateChoice; label: string }[] = [
  { value: 1, label: 'Today' },
  ...[7, 30, 90].map(dayCount => ({ value: dayCount, label: `Last ${dayCount} days` })),
  { value: 'custom', label: 'Custom dates' },
];

export function DatePresetChip({ filters, today, onChange }: DateFilterProps) {
  function selectChoice(choice: DateChoice | undefined) {
    onChange(
      choice === 'custom'
        ? { lastDays: undefined, from: addDays(today, 1 - DEFAULT_CUSTOM_DAYS), to: today }
        : { lastDays: choice, from: undefined, to: undefined },
    );
  }

  return (
    <FilterChip
      title="Dates"
      anyLabel="Any date"
      options={DATE_OPTIONS}
      value={filters.from ? 'custom' : filters.lastDays}
      onChange={selectChoice}
    />
  );
}

interface DateFieldProps {
  label: string;
  date: CalendarDate;
  onChange(date: CalendarDate): void;
}

function DateField({ label, date, onChange }: DateFieldProps) {
  const { DateTimePicker } = useServices().device;
  const [isOpen, setIsOpen] = useState(false);

  function confirmDate(pickedDate: CalendarDate) {
    setIsOpen(false);
    onChange(pickedDate);
  }

  return (
    <View className="grow basis-40">
      <PickerField
        label={label}
        valueText={formatDate(date, 'withYear')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode="date"
          title={label}
          value={date}
          onConfirm={confirmDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

/** Moving one end past the other moves both, so the range is never reversed. */
export function CustomDateFields({
  filters: { from, to },
  onChange,
}: Omit<DateFilterProps, 'today'>) {
  if (!from || !to) return null;
  return (
    <View className="flex-row flex-wrap gap-3">
      <DateField
        label="From"
        date={from}
        onChange={date => onChange({ from: date, to: date > to ? date : to })}
      />
      <DateField
        label="To"
        date={to}
        onChange={date => onChange({ from: date < from ? date : from, to: date })}
      />
    </View>
  );
}
