import { addDays, type CalendarDate } from '../../time';
import type { Schedule } from '../recurrence';
import { CHECKLIST_STARTERS } from './checklists';
import { FOOD_SAFETY_STARTERS } from './food-safety';
import { MAINTENANCE_STARTERS } from './maintenance';
import type { StarterTemplate } from './starter-template';

export { FOOD_CODE_NOTE, type StarterItem } from './starter-template';

export type ScheduledStarter = Omit<StarterTemplate, 'recurrence'> & Schedule;

/** The starter templates, with start dates counted from `today`. */
export function listStarterTemplates(today: CalendarDate): ScheduledStarter[] {
  return [...FOOD_SAFETY_STARTERS, ...CHECKLIST_STARTERS, ...MAINTENANCE_STARTERS].map(starter => ({
    ...starter,
    recurrence: { ...starter.recurrence, startDate: addDays(today, starter.startOffsetDays ?? 0) },
  }));
}
