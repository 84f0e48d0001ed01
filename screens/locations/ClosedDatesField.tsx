import {
  addDays,
  formatDate,
  getLocalDate,
  getWeekday,
  WEEKDAY_NAMES,
  type CalendarDate,
} from '@sidetowel/shared';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { CalendarOffIcon, PlusIcon, XIcon } from '../../components/icons';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { ErrorText } from '../../components/Notice';
import { useFormField } from '../../hooks/useFormField';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';

/** Lists `closedDates` from the location's today on. Earlier dates stay in the form's value. */
export function ClosedDatesField() {
  const { DateTimePicker } = useServices().device;
  const { value: closedDates, error, setValue } = useFormField<CalendarDate[]>('closedDates');
  const today = getLocalDate(useNow(), useFormField<string>('timeZone').value);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [lastAddedDate, setLastAddedDate] = useState<CalendarDate | null>(null);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function addDate(date: CalendarDate) {
    setIsPickerOpen(false);
    setLastAddedDate(date);
    if (!closedDates.includes(date)) setValue([...closedDates, date].sort());
  }

  return (
    <>
      <RowGroup>
        {closedDates
          .filter(date => date >= today)
          .map(date => (
            <ListRow
              key={date}
              icon={CalendarOffIcon}
              tone="neutral"
              title={formatDate(date, 'withYear')}
              subtitle={WEEKDAY_NAMES[getWeekday(date)]}
              accessory={
                <IconButton
                  icon={XIcon}
                  label={`Remove ${formatDate(date, 'withYear')}`}
                  color="steel"
                  onPress={() => setValue(closedDates.filter(other => other !== date))}
                />
              }
            />
          ))}
        <ListRow
          icon={PlusIcon}
          title="Add a closed date"
          subtitle="A holiday or a one-time closure"
          trailing={null}
          onPress={openPicker}
        />
      </RowGroup>
      {error ? <ErrorText message={error} /> : null}
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title="Closed date"
          // A closure of several days then needs no scrolling between its dates.
          value={lastAddedDate ? addDays(lastAddedDate, 1) : today}
          minimumDate={today}
          onConfirm={addDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
