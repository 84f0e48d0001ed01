import { z } from 'zod';
import { isTimeZone } from './time-zone';

const hasSupportedYear = (text: string) => text >= '1970' && text < '2200';
const yearMessage = 'Use a year from 1970 to 2199';

export const calendarDateSchema = z.iso.date('Choose a date').refine(hasSupportedYear, yearMessage);

export const instantSchema = z.iso
  .datetime({ offset: true, error: 'Use a date and time such as 2027-01-08T15:00:00Z' })
  .refine(hasSupportedYear, yearMessage);

export const timeOfDaySchema = z
  .string('Choose a time')
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time from 00:00 to 23:59');

export const timeZoneSchema = z
  .string('Choose a time zone')
  .refine(isTimeZone, 'Choose a time zone from the list');
