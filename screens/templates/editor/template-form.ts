import {
  canAccessLocation,
  createTemplateSchema,
  findTemplateCrossFieldErrors,
  getWeekday,
  MAX_NAME_LENGTH,
  ROLES,
  type Access,
  type CalendarDate,
  type FieldErrors,
  type Recurrence,
  type Schedule,
  type Template,
} from '@sidetowel/shared';

/** Holds the settings of every recurrence type, so that switching the type loses nothing. */
export interface RecurrenceValues {
  type: Recurrence['type'];
  startDate: CalendarDate;
  weekdays: number[];
  monthDay: number;
  interval: string;
}

/** The fields of a template that the editor saves. */
export type TemplateFields = Omit<Template, 'id' | 'orgId' | 'version' | 'archived'>;

export interface TemplateValues extends Omit<
  TemplateFields,
  'recurrence' | 'defaultAssigneeId' | 'defaultRole'
> {
  /** The version that the edit started from. */
  version: number;
  recurrence: RecurrenceValues;
  /** A role, a member id, or null for anyone. */
  assignee: string | null;
}

function toRecurrenceValues(recurrence: Recurrence, today: CalendarDate): RecurrenceValues {
  return {
    weekdays: [getWeekday(today)],
    monthDay: Number(today.slice(8)),
    ...recurrence,
    interval: recurrence.type === 'every_n_days' ? String(recurrence.interval) : '30',
  };
}

function toRecurrence({
  type,
  startDate,
  weekdays,
  monthDay,
  interval,
}: RecurrenceValues): Recurrence {
  switch (type) {
    case 'weekly':
      return { type, startDate, weekdays: [...weekdays].sort() };
    case 'monthly':
      return { type, startDate, monthDay };
    case 'every_n_days':
      return { type, startDate, interval: Number(interval) };
    default:
      return { type, startDate };
  }
}

export function createBlankValues(
  today: CalendarDate,
  locationId?: string,
  equipmentId?: string,
): TemplateValues {
  return {
    version: 0,
    title: '',
    category: equipmentId ? 'equipment_pm' : 'food_safety',
    instructions: '',
    items: [],
    recurrence: toRecurrenceValues({ type: 'daily', startDate: today }, today),
    dueTime: '10:00',
    opensHoursBefore: null,
    locationIds: locationId ? [locationId] : [],
    equipmentIds: equipmentId ? [equipmentId] : [],
    assignee: null,
  };
}

export function toTemplateValues(template: Template, today: CalendarDate): TemplateValues {
  return {
    ...template,
    recurrence: toRecurrenceValues(template.recurrence, today),
    assignee: template.defaultAssigneeId ?? template.defaultRole,
  };
}

/** A copy keeps only the locations that `user` can access, and the equipment that is there. */
export function toDuplicateValues(
  template: Template,
  today: CalendarDate,
  user: Access,
  accessibleEquipmentIds: string[],
): TemplateValues {
  const suffix = ' (copy)';
  const values = toTemplateValues(template, today);
  const { type, startDate } = values.recurrence;
  // A past start date matters only as the anchor of `every_n_days`.
  const keepsStartDate = type === 'every_n_days' || startDate > today;
  return {
    ...values,
    title: template.title.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix,
    recurrence: { ...values.recurrence, startDate: keepsStartDate ? startDate : today },
    locationIds: template.locationIds.filter(id => canAccessLocation(user, id)),
    equipmentIds: template.equipmentIds.filter(id => accessibleEquipmentIds.includes(id)),
  };
}

export function toTemplateFields(values: TemplateValues): TemplateFields {
  const { title, category, instructions, items, dueTime, opensHoursBefore, equipmentIds } = values;
  const defaultRole = ROLES.find(role => role === values.assignee) ?? null;
  return {
    title: title.trim(),
    category,
    instructions: instructions.trim(),
    items,
    recurrence: toRecurrence(values.recurrence),
    dueTime,
    opensHoursBefore,
    // The server takes the locations from the equipment.
    locationIds: equipmentIds.length > 0 ? [] : values.locationIds,
    equipmentIds,
    defaultAssigneeId: defaultRole ? null : values.assignee,
    defaultRole,
  };
}

export function findCrossFieldErrors(values: TemplateValues): FieldErrors {
  return findTemplateCrossFieldErrors(toTemplateFields(values));
}

/** Null while the recurrence is incomplete or invalid. */
export function toSchedule(
  values: Pick<TemplateValues, 'recurrence' | 'dueTime'>,
): Schedule | null {
  const recurrence = toRecurrence(values.recurrence);
  const isValid = createTemplateSchema.shape.recurrence.safeParse(recurrence).success;
  return isValid ? { recurrence, dueTime: values.dueTime } : null;
}

/** A past start date belongs to the initial type: under another it would date a one-off in the past. */
export function changeRecurrenceType(
  current: RecurrenceValues,
  type: Recurrence['type'],
  initial: RecurrenceValues,
  today: CalendarDate,
): RecurrenceValues {
  if (type === current.type || current.startDate > today) return { ...current, type };
  return { ...current, type, startDate: type === initial.type ? initial.startDate : today };
}
