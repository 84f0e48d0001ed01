import type { DateTimePickerProps } from '../services/device';

// The native pickers show a Date in the phone's time zone, so these conversions use local fields.

type PickerValues = Pick<DateTimePickerProps, 'mode' | 'value' | 'minimumDate' | 'maximumDate'>;

/** Carries a time of day. No time zone changed its clocks on this date, so every time exists. */
const REFERENCE_DATE = '2021-01-13';

const createLocalDate = (date: string, time: string) => new Date(`${date}T${time}:00`);

const padNumber = (value: number) => String(value).padStart(2, '0');

export function createPickerOptions({ mode, value, minimumDate, maximumDate }: PickerValues) {
  return {
    mode,
    value:
      mode === 'date' ? createLocalDate(value, '12:00') : createLocalDate(REFERENCE_DATE, value),
    minimumDate: minimumDate ? createLocalDate(minimumDate, '00:00') : undefined,
    maximumDate: maximumDate ? createLocalDate(maximumDate, '23:59') : undefined,
  };
}

export function formatPickedDate(date: Date, mode: DateTimePickerProps['mode']): string {
  return mode === 'date'
    ? [date.getFullYear(), date.getMonth() + 1, date.getDate()].map(padNumber).join('-')
    : [date.getHours(), date.getMinutes()].map(padNumber).join(':');
}
