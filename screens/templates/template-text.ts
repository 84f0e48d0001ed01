import {
  formatLimits,
  formatRecurrence,
  formatRelativeDate,
  formatTimeOfDay,
  GENERATION_WINDOW_DAYS,
  type CalendarDate,
  type ItemType,
  type Location,
  type Schedule,
  type SchedulePreview,
  type StarterItem,
  type TemperatureUnit,
} from '@sidetowel/shared';
import pluralize from 'pluralize';
import { joinDetails } from '../../components/lists/ListRow';

export const ITEM_TYPE_LABELS: Record<ItemType, string> = {
  check: 'Checkbox',
  temp: 'Temperature',
  text: 'Text',
  photo: 'Photo',
};

const MAX_LISTED_NAMES = 3;
const MAX_LISTED_DATES = 3;

/** "Airport, Downtown", or "12 locations" when there are too many to list. */
export function summarizeNames(names: string[], noun: string): string {
  return names.length > MAX_LISTED_NAMES ? pluralize(noun, names.length, true) : names.join(', ');
}

export function summarizeLocations(locations: Location[]): string {
  return summarizeNames(
    locations.map(location => location.name),
    'location',
  );
}

/** "33 to 41 °F · Required". */
export function describeItem(item: StarterItem, unit: TemperatureUnit): string {
  const hasLimits = item.minTemp !== null || item.maxTemp !== null;
  return joinDetails(
    hasLimits ? formatLimits(item, unit) : ITEM_TYPE_LABELS[item.type],
    item.required ? 'Required' : 'Optional',
  );
}

/** "Daily · 10:00 AM". */
export function describeSchedule({ recurrence, dueTime }: Schedule): string {
  return joinDetails(formatRecurrence(recurrence), formatTimeOfDay(dueTime));
}

export function describeOpening(opensHoursBefore: number | null): string {
  if (opensHoursBefore === null) return 'Opens on its due day';
  const duration =
    opensHoursBefore % 24 === 0
      ? pluralize('day', opensHoursBefore / 24, true)
      : pluralize('hour', opensHoursBefore, true);
  return `Opens ${duration} before`;
}

/** "Next: today, Fri Jan 8, Mon Jan 11 · 18 tasks in 14 days". */
export function describePreview(
  { dates, taskCount }: SchedulePreview,
  today: CalendarDate,
): string {
  if (dates.length === 0) return 'No upcoming tasks';
  const dateTexts = dates.slice(0, MAX_LISTED_DATES).map(date => formatRelativeDate(date, today));
  const countText = taskCount === 0 ? 'no tasks' : pluralize('task', taskCount, true);
  const hasOneDueDate = dates.length === 1 && taskCount > 0;
  return joinDetails(
    `Next: ${dateTexts.join(', ')}`,
    hasOneDueDate ? countText : `${countText} in ${GENERATION_WINDOW_DAYS} days`,
  );
}
