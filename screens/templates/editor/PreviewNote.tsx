import {
  formatRelativeDate,
  formatTimeOfDay,
  type CalendarDate,
  type LateStart,
  type SchedulePreview,
  type TimeOfDay,
} from '@sidetowel/shared';
import pluralize from 'pluralize';
import { Typography } from '../../../components/Typography';
import { useFormField } from '../../../hooks/useFormField';
import { FooterNotice } from '../FooterNotice';
import { describePreview } from '../template-text';

function describeLateStart({ locations, skippedLocations }: LateStart, dueTime: TimeOfDay): string {
  if (skippedLocations.length === 0) {
    return `${formatTimeOfDay(dueTime)} has passed, so today’s task starts past due.`;
  }
  return `Today’s task is past due at ${pluralize('location', locations.length, true)}. A later start also skips it at ${pluralize('other', skippedLocations.length, true)}.`;
}

function LateStartNotice({ lateStart, today }: { lateStart: LateStart; today: CalendarDate }) {
  const dueTime = useFormField<TimeOfDay>('dueTime').value;
  const startDateField = useFormField<CalendarDate>('recurrence.startDate');
  return (
    <FooterNotice
      tone="warn"
      message={describeLateStart(lateStart, dueTime)}
      action={{
        label: `Start ${formatRelativeDate(lateStart.deferredStartDate, today)}`,
        onPress: () => startDateField.setValue(lateStart.deferredStartDate),
      }}
    />
  );
}

/** Says, above the save button, which tasks saving will make. */
export function PreviewNote({ preview, today }: { preview: SchedulePreview; today: CalendarDate }) {
  if (preview.lateStart) return <LateStartNotice lateStart={preview.lateStart} today={today} />;
  return (
    <Typography variant="caption" color="steel" className="text-center">
      {describePreview(preview, today)}
    </Typography>
  );
}
