import {
  formatMonthDay,
  formatRelativeDate,
  formatTimeOfDay,
  getShortestGapDays,
  MAX_OPENS_HOURS_BEFORE,
  type CalendarDate,
  type Recurrence,
} from '@sidetowel/shared';
import { useFormikContext } from 'formik';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { FormDateTimeField } from '../../../components/forms/FormDateTimeField';
import { FormSelectField } from '../../../components/forms/FormSelectField';
import { FormTextField } from '../../../components/forms/FormTextField';
import { FormWeekdaysField } from '../../../components/forms/FormWeekdaysField';
import { AlarmClockIcon, CalendarIcon, ClockIcon, RepeatIcon } from '../../../components/icons';
import { RowGroup } from '../../../components/lists/RowGroup';
import { SectionTitle } from '../../../components/SectionTitle';
import type { Option } from '../../../components/sheets/OptionSheet';
import { describeOpening } from '../template-text';
import {
  changeRecurrenceType,
  toSchedule,
  type RecurrenceValues,
  type TemplateValues,
} from './template-form';

const RECURRENCE_OPTIONS: Option<Recurrence['type']>[] = [
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
  { value: 'every_n_days', label: 'Every N days' },
  { value: 'once', label: 'One-off' },
];

const MONTH_DAY_OPTIONS = Array.from({ length: 31 }, (_, index) => ({
  value: index + 1,
  label: formatMonthDay(index + 1),
}));

const OPENING_HOURS = [1, 2, 3, 4, 6, 8, 12, 24, 48, 72, 120, 168, MAX_OPENS_HOURS_BEFORE];

/** The windows that are shorter than the gap between the template's tasks. */
function listOpeningOptions(values: TemplateValues): Option<number | null>[] {
  const schedule = toSchedule(values);
  const gapHours = schedule ? getShortestGapDays(schedule.recurrence) * 24 : Infinity;
  const choices = new Set([
    null,
    ...OPENING_HOURS.filter(hours => hours < gapHours),
    values.opensHoursBefore,
  ]);
  return [...choices].map(hours => ({ value: hours, label: describeOpening(hours) }));
}

function describeStartDate({ type, startDate }: RecurrenceValues, today: CalendarDate): string {
  const dateText = formatRelativeDate(startDate, today);
  if (type === 'once') return `Once, ${dateText}`;
  return `${startDate < today ? 'Started' : 'Starts'} ${dateText}`;
}

export function ScheduleSection({ today }: { today: CalendarDate }) {
  const { values, initialValues, setFieldValue } = useFormikContext<TemplateValues>();
  const { recurrence } = values;
  const isOneOff = recurrence.type === 'once';

  function selectType(type: Recurrence['type']) {
    void setFieldValue(
      'recurrence',
      changeRecurrenceType(recurrence, type, initialValues.recurrence, today),
    );
  }

  return (
    <>
      <SectionTitle title="Schedule" />
      <View role="radiogroup" aria-label="Repeats" className="flex-row flex-wrap gap-2">
        {RECURRENCE_OPTIONS.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            isSelected={value === recurrence.type}
            onPress={() => selectType(value)}
          />
        ))}
      </View>
      {recurrence.type === 'weekly' && <FormWeekdaysField name="recurrence.weekdays" />}
      {recurrence.type === 'every_n_days' && (
        <FormTextField
          name="recurrence.interval"
          label="Days between tasks"
          hint="Counted from the start date"
          icon={RepeatIcon}
          inputMode="numeric"
          selectTextOnFocus
        />
      )}
      <RowGroup>
        {recurrence.type === 'monthly' && (
          <FormSelectField
            variant="row"
            name="recurrence.monthDay"
            label="Day of the month"
            icon={RepeatIcon}
            valueText={`On the ${formatMonthDay(recurrence.monthDay)}`}
            hint={recurrence.monthDay > 28 ? 'Or the last day of a shorter month' : undefined}
            options={MONTH_DAY_OPTIONS}
          />
        )}
        <FormDateTimeField
          variant="row"
          name="dueTime"
          mode="time"
          defaultValue={initialValues.dueTime}
          label="Due time"
          icon={ClockIcon}
          valueText={`Due ${formatTimeOfDay(values.dueTime)}`}
          hint="In each location’s time zone"
        />
        <FormSelectField
          variant="row"
          name="opensHoursBefore"
          label="Opening time"
          icon={AlarmClockIcon}
          valueText={describeOpening(values.opensHoursBefore)}
          hint="Nobody can fill it in earlier"
          options={listOpeningOptions(values)}
        />
        <FormDateTimeField
          variant="row"
          name="recurrence.startDate"
          mode="date"
          defaultValue={today}
          minimumDate={isOneOff ? today : undefined}
          label={isOneOff ? 'Date' : 'Start date'}
          icon={CalendarIcon}
          valueText={describeStartDate(recurrence, today)}
        />
      </RowGroup>
    </>
  );
}
