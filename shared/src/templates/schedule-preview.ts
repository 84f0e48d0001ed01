import type { Location } from '../locations';
import {
  addDays,
  getLocalDate,
  listDates,
  toEpochMs,
  toInstant,
  type CalendarDate,
  type Instant,
} from '../time';
import {
  getMonthlyDate,
  getWindowEndDate,
  isScheduledOn,
  MAX_INTERVAL_DAYS,
  type Closures,
  type Schedule,
} from './recurrence';

interface PreviewOptions {
  schedule: Schedule;
  /** One entry per task of a day, so a location repeats for each piece of equipment there. */
  targets: Location[];
  /** The stored template. Undefined for a new one. */
  previous?: Schedule & { locationIds: string[] };
  now: Instant;
}

export interface SchedulePreview {
  /** The distinct due dates in the generation window or, if it has none, the first one after it. */
  dates: CalendarDate[];
  /** The number of tasks in the generation window, leaving out any that were due before the save. */
  taskCount: number;
  /** Null unless saving would create a task whose due time has passed. */
  lateStart: LateStart | null;
}

export interface LateStart {
  locations: Location[];
  /** The earliest start date that avoids the late tasks. */
  deferredStartDate: CalendarDate;
  /** Locations that are not late, and would lose a task to `deferredStartDate`. */
  skippedLocations: Location[];
}

interface LocationPreview {
  location: Location;
  today: CalendarDate;
  dates: CalendarDate[];
  isLate: boolean;
}

/** The first scheduled date on or after `from`. Null for a one-off that has passed. */
export function findNextDate(
  schedule: Schedule,
  closures: Closures,
  from: CalendarDate,
): CalendarDate | null {
  const { type, startDate } = schedule.recurrence;
  if (type === 'once') return startDate >= from ? startDate : null;
  const firstCandidate = startDate > from ? startDate : from;
  for (let dayOffset = 0; dayOffset < MAX_INTERVAL_DAYS; dayOffset++) {
    const date = addDays(firstCandidate, dayOffset);
    if (isScheduledOn(schedule, closures, date)) return date;
  }
  return null;
}

function previewLocation(
  { schedule, previous, now }: PreviewOptions,
  location: Location,
): LocationPreview {
  const { recurrence } = schedule;
  const today = getLocalDate(now, location.timeZone);
  const windowDates = listDates(today, getWindowEndDate(today));
  const hasPassed = ({ dueTime }: Schedule, date: CalendarDate) =>
    toInstant(date, dueTime, location.timeZone).getTime() <= toEpochMs(now);

  if (!previous?.locationIds.includes(location.id)) {
    const dates = windowDates.filter(date => isScheduledOn(schedule, location, date));
    return { location, today, dates, isLate: dates[0] === today && hasPassed(schedule, today) };
  }

  // An edit never moves a task that is already due. It keeps an upcoming task whose new time, or
  // new day of the month, has passed.
  const dates = windowDates.filter(date => {
    const wasScheduled = isScheduledOn(previous, location, date);
    if (wasScheduled && hasPassed(previous, date)) return false;
    if (isScheduledOn(schedule, location, date)) return wasScheduled || !hasPassed(schedule, date);
    if (recurrence.type !== 'monthly' || previous.recurrence.type !== 'monthly') return false;
    const movedDate = getMonthlyDate(date, recurrence.monthDay);
    const wouldSkipMonth = movedDate < recurrence.startDate || hasPassed(schedule, movedDate);
    return wasScheduled && date >= recurrence.startDate && wouldSkipMonth;
  });
  return { location, today, dates, isLate: false };
}

function listDistinctLocations(previews: LocationPreview[]): Location[] {
  return [...new Set(previews.map(preview => preview.location))];
}

function findLateStart(
  { schedule: { recurrence }, previous }: PreviewOptions,
  previews: LocationPreview[],
): LateStart | null {
  const latePreviews = previews.filter(preview => preview.isLate);
  const lastLateDate = latePreviews
    .map(preview => preview.today)
    .sort()
    .pop();
  if (!lastLateDate) return null;

  // The start date anchors `every_n_days`, so a stored template moves by a whole interval.
  const dayCount = previous && recurrence.type === 'every_n_days' ? recurrence.interval : 1;
  const deferredStartDate = addDays(lastLateDate, dayCount);
  const skippedPreviews = previews.filter(
    ({ isLate, dates }) => !isLate && dates.some(date => date < deferredStartDate),
  );
  return {
    locations: listDistinctLocations(latePreviews),
    deferredStartDate,
    skippedLocations: listDistinctLocations(skippedPreviews),
  };
}

/** Predicts the tasks that the server schedules when a template is saved at `now`. */
export function previewSchedule(options: PreviewOptions): SchedulePreview {
  const previews = options.targets.map(location => previewLocation(options, location));
  const taskDates = previews.flatMap(preview => preview.dates);
  if (taskDates.length > 0) {
    return {
      dates: [...new Set(taskDates)].sort(),
      taskCount: taskDates.length,
      lateStart: findLateStart(options, previews),
    };
  }
  const laterDates = previews.flatMap(
    ({ location, today }) => findNextDate(options.schedule, location, addDays(today, 1)) ?? [],
  );
  return { dates: laterDates.sort().slice(0, 1), taskCount: 0, lateStart: null };
}
