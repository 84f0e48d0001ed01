import type { TemperatureLimits } from '../../temperature';
import type { RecurrencePattern } from '../recurrence';
import type { ItemType, Template, TemplateItem } from '../template';

export type StarterItem = Omit<TemplateItem, 'id'>;

export interface StarterTemplate extends Pick<
  Template,
  'id' | 'title' | 'category' | 'instructions' | 'dueTime' | 'opensHoursBefore' | 'defaultRole'
> {
  items: StarterItem[];
  recurrence: RecurrencePattern;
  /** Days until the first task, so that the long-interval jobs do not all fall on the first day. */
  startOffsetDays?: number;
  /** Nearly every kitchen needs it, so it is preselected for an organization without templates. */
  isEssential?: boolean;
}

export const FOOD_CODE_NOTE = 'Based on the FDA Food Code 2022. Check your local rules.';

export function createCheckItem(label: string): StarterItem {
  return { label, type: 'check', minTemp: null, maxTemp: null, required: true };
}

/** `limits` are in °F. */
export function createTemperatureItem(label: string, limits: TemperatureLimits): StarterItem {
  return { ...createCheckItem(label), type: 'temp', ...limits };
}

export function createTextItem(label: string): StarterItem {
  return { ...createCheckItem(label), type: 'text' };
}

export function createOptionalItem(
  label: string,
  type: ItemType,
  limits: TemperatureLimits = {},
): StarterItem {
  return { ...createCheckItem(label), type, ...limits, required: false };
}
