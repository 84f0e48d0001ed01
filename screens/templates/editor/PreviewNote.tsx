import {
  formatRelativeDate,
  formatTimeOfDay,
  type CalendarDate,
  type LateStart,
  type SchedulePreview,
  type TimeOfDay,
} from '@sidetowel/shared';
import { Typography } from '../../../components/Typography';
import { useFormField } from '../../../hooks/useFormField';
import { FooterNotice } from '../FooterNotice';
import { describePreview, summarizeLocations } from '../template-text';

function describeLateStart({ locations, skippedLocations }: LateStart, dueTime: TimeOfDay): string {
  const cause = `${formatTimeOfDay(dueTime)} has passed`;
  if (skippedLocations.length === 0) return `${cause}, so today’s task starts past due.`;
  return `${cause} at ${summarizeLocations(locations)}, so today’s task there starts past due. A later start also skips it at ${summarizeLocations(skippedLocations)}.`;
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
  return (
    <>
      {preview.lateStart && <LateStartNotice lateStart={preview.lateStart} today={today} />}
      <Typography variant="caption" color="steel" className="text-center">
        {describePreview(preview, today)}
      </Typography>
    </>
  );
}
