import { z } from 'zod';
import { createRequiredTextSchema, MAX_NAME_LENGTH } from '../common';
import { calendarDateSchema, timeZoneSchema, type CalendarDate } from '../time';

export interface Location {
  id: string;
  orgId: string;
  name: string;
  city: string;
  timeZone: string;
  /** 0 is Sunday. */
  closedWeekdays: number[];
  closedDates: CalendarDate[];
  archived: boolean;
}

export const weekdayListSchema = z
  .array(z.int('Use 0 (Sunday) to 6 (Saturday)').min(0).max(6))
  .max(7, 'List each weekday once')
  .overwrite(weekdays => [...new Set(weekdays)].sort());

const locationFieldsSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter a name for this location'),
  city: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter the city'),
  timeZone: timeZoneSchema,
  closedWeekdays: weekdayListSchema.max(6, 'Leave at least one day open'),
  closedDates: z
    .array(calendarDateSchema)
    .max(1000, 'List 1,000 dates at most')
    .overwrite(dates => [...new Set(dates)].sort()),
});

export const createLocationSchema = locationFieldsSchema.partial({
  closedWeekdays: true,
  closedDates: true,
});
export type CreateLocationInput = z.output<typeof createLocationSchema>;

export const updateLocationSchema = locationFieldsSchema
  .extend({ archived: z.boolean() })
  .partial();
export type UpdateLocationInput = z.output<typeof updateLocationSchema>;
