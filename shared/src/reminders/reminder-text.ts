import { formatTemperature, type TemperatureUnit } from '../temperature';
import { countDaysBetween, formatDate, getLocalDate, type Instant } from '../time';
import {
  REMINDER_KINDS,
  type DeadlineReminderEvent,
  type ReminderEvent,
  type ReminderKind,
  type RunReminderEvent,
  type TaskReminderEvent,
} from './reminder';
import type { ReminderBatch } from './reminder-link';

export interface ReminderTextOptions {
  tempUnit: TemperatureUnit;
  /** The app adds the zone when it differs from the phone's, which the server cannot know. */
  formatTime(instant: Instant, timeZone: string): string;
}

export interface ReminderText {
  /** What happened: "Overdue". */
  label: string;
  /** What it happened to: "Walk-in cooler temp". */
  subject: string;
  detail: string;
  /** The note that a run's author wrote. */
  note?: string;
  severity: 'info' | 'warning' | 'urgent';
}

const COUNT_LABELS: Record<ReminderKind, [singular: string, plural: string]> = {
  outOfRange: ['check out of range', 'checks out of range'],
  skippedItem: ["check that couldn't be done", "checks that couldn't be done"],
  taskOverdue: ['task overdue', 'tasks overdue'],
  taskDue: ['task due', 'tasks due'],
  documentExpiry: ['document to renew', 'documents to renew'],
  serviceDue: ['service to book', 'services to book'],
};

function joinParts(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Names the date unless it is the reminder's own, so that the text stays true on later days. */
function formatEventTime(instant: Instant, event: ReminderEvent, options: ReminderTextOptions) {
  const date = getLocalDate(instant, event.timeZone);
  const time = options.formatTime(instant, event.timeZone);
  const isSameDay = date === getLocalDate(event.createdAt, event.timeZone);
  return isSameDay ? time : `${formatDate(date, 'short')}, ${time}`;
}

function describeTaskEvent(event: TaskReminderEvent, options: ReminderTextOptions): ReminderText {
  const isOverdue = event.kind === 'taskOverdue';
  const dueTime = formatEventTime(event.dueAt, event, options);
  return {
    label: isOverdue ? 'Overdue' : 'Due',
    subject: event.title,
    detail: joinParts(event.locationName, `Due ${dueTime}`, event.personName),
    severity: isOverdue ? 'urgent' : 'info',
  };
}

function describeRunEvent(event: RunReminderEvent, options: ReminderTextOptions): ReminderText {
  const { label, reading, note } = event.answer;
  const isOutOfRange = event.kind === 'outOfRange';
  const answerText =
    reading === null ? label : `${label}, ${formatTemperature(reading, options.tempUnit)}`;
  const otherCount = event.flaggedAnswerCount - 1;
  const submittedTime = formatEventTime(event.submittedAt, event, options);
  return {
    label: isOutOfRange ? 'Out of range' : "Couldn't do",
    subject: otherCount > 0 ? `${answerText} and ${otherCount} more` : answerText,
    detail: joinParts(event.locationName, event.title, `${event.personName}, ${submittedTime}`),
    note: `“${note}”`,
    severity: isOutOfRange ? 'urgent' : 'warning',
  };
}

function describeRemainingDays(dayCount: number): string {
  if (dayCount === 0) return 'today';
  return dayCount === 1 ? 'tomorrow' : `in ${dayCount} days`;
}

function describeDeadlineEvent(event: DeadlineReminderEvent): ReminderText {
  const dayCount = countDaysBetween(getLocalDate(event.createdAt, event.timeZone), event.dueDate);
  const hasLapsed = dayCount < 0;
  const words =
    event.kind === 'documentExpiry'
      ? { upcoming: 'Expires', lapsed: 'Expired', date: 'Valid through' }
      : { upcoming: 'Service due', lapsed: 'Service overdue', date: 'Due' };
  return {
    label: hasLapsed ? words.lapsed : `${words.upcoming} ${describeRemainingDays(dayCount)}`,
    subject: event.title,
    detail: joinParts(
      event.locationName,
      event.personName,
      `${words.date} ${formatDate(event.dueDate, 'withYear')}`,
    ),
    severity: hasLapsed ? 'urgent' : 'warning',
  };
}

export function describeReminder(event: ReminderEvent, options: ReminderTextOptions): ReminderText {
  switch (event.kind) {
    case 'taskDue':
    case 'taskOverdue':
      return describeTaskEvent(event, options);
    case 'outOfRange':
    case 'skippedItem':
      return describeRunEvent(event, options);
    case 'documentExpiry':
    case 'serviceDue':
      return describeDeadlineEvent(event);
  }
}

export function sortByUrgency(events: ReminderBatch): ReminderBatch {
  const getRank = (event: ReminderEvent) => REMINDER_KINDS.indexOf(event.kind);
  const copy: ReminderBatch = [...events];
  return copy.sort((a, b) => getRank(a) - getRank(b) || a.title.localeCompare(b.title));
}

/** "2 tasks overdue, 1 task due". */
function describeCounts(events: ReminderEvent[]): string {
  return REMINDER_KINDS.flatMap(kind => {
    const count = events.filter(event => event.kind === kind).length;
    const [singular, plural] = COUNT_LABELS[kind];
    return count === 0 ? [] : `${count} ${count === 1 ? singular : plural}`;
  }).join(', ');
}

/** The text of one push, mail subject or banner for all of `events`. */
export function describeReminderBatch(
  events: ReminderBatch,
  options: ReminderTextOptions,
): { title: string; body: string } {
  const [firstEvent] = events;
  if (events.length === 1) {
    const { label, subject, detail, note } = describeReminder(firstEvent, options);
    return { title: `${label}: ${subject}`, body: joinParts(detail, note) };
  }
  const locationCount = new Set(events.map(event => event.locationId)).size;
  const subjects = sortByUrgency(events).map(event => describeReminder(event, options).subject);
  return {
    title: describeCounts(events),
    body: joinParts(
      locationCount === 1 ? firstEvent.locationName : `${locationCount} locations`,
      ...new Set(subjects),
    ),
  };
}
