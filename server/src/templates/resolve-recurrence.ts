import {
  getLocalDate,
  toInstant,
  type CalendarDate,
  type CreateTemplateInput,
  type Location,
  type Recurrence,
} from '@sidetowel/shared';
import { InvalidFieldsException } from '../common/exceptions';

interface RecurrenceContext extends Pick<CreateTemplateInput, 'recurrence' | 'dueTime'> {
  /** Undefined for a new template. */
  previous: Recurrence | undefined;
  /** The template's active locations. Can be empty. */
  locations: Location[];
  now: Date;
}

/** Today. Where the locations' dates differ, the date that gives each of them its first task. */
function getDefaultStartDate({ recurrence, locations, now }: RecurrenceContext): CalendarDate {
  const localDates = locations.map(location => getLocalDate(now, location.timeZone)).sort();
  const isAnchored = recurrence.type === 'once' || recurrence.type === 'every_n_days';
  return (isAnchored ? localDates.at(-1) : localDates[0]) ?? getLocalDate(now, 'UTC');
}

/** Rejects a one-off `date` for which one of the locations would get no task. */
function assertOneOffDate(
  date: CalendarDate,
  { dueTime, previous, locations, now }: RecurrenceContext,
): void {
  for (const { name, timeZone } of locations) {
    if (date < getLocalDate(now, timeZone)) {
      throw new InvalidFieldsException({
        'recurrence.startDate': `That date has passed at ${name}. Choose a later one`,
      });
    }
    // An edit never makes a late task, so this move would remove the only task.
    if (previous?.type === 'once' && toInstant(date, dueTime, timeZone) <= now) {
      throw new InvalidFieldsException({
        dueTime: `That time has passed at ${name}. Choose a later one`,
      });
    }
  }
}

/** Fills in `startDate`: an edit that keeps the recurrence type also keeps its start date. */
export function resolveRecurrence(context: RecurrenceContext): Recurrence {
  const { recurrence, previous } = context;
  const previousStartDate = previous?.type === recurrence.type ? previous.startDate : undefined;
  const startDate = recurrence.startDate ?? previousStartDate ?? getDefaultStartDate(context);
  if (recurrence.type === 'once' && startDate !== previousStartDate) {
    assertOneOffDate(startDate, context);
  }
  return { ...recurrence, startDate };
}
