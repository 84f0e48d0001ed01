import { z } from 'zod';
import {
  createIntegerSchema,
  createRequiredTextSchema,
  createTextSchema,
  idListSchema,
  idSchema,
  MAX_LABEL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  type FieldErrors,
} from '../common';
import { weekdayListSchema } from '../locations';
import { temperatureSchema } from '../temperature';
import { calendarDateSchema, timeOfDaySchema } from '../time';
import { roleSchema } from '../users/roles';
import { CATEGORIES } from './category';
import {
  GENERATION_WINDOW_DAYS,
  getShortestGapDays,
  MAX_INTERVAL_DAYS,
  type RecurrencePattern,
} from './recurrence';
import { ITEM_TYPES, itemIdSchema, MAX_TEMPLATE_ITEMS } from './template';

/** A task cannot open before it has been generated. */
export const MAX_OPENS_HOURS_BEFORE = (GENERATION_WINDOW_DAYS - 1) * 24;

export const templateItemSchema = z
  .object({
    /** The server makes one for an item that has none. */
    id: itemIdSchema.optional(),
    label: createRequiredTextSchema(MAX_LABEL_LENGTH, 'Say what to check'),
    type: z.enum(ITEM_TYPES, 'Choose a type'),
    minTemp: temperatureSchema.nullish(),
    maxTemp: temperatureSchema.nullish(),
    required: z.boolean().optional(),
  })
  .refine(({ minTemp, maxTemp }) => minTemp == null || maxTemp == null || minTemp <= maxTemp, {
    path: ['maxTemp'],
    error: 'The maximum cannot be below the minimum',
  });
export type TemplateItemInput = z.output<typeof templateItemSchema>;

function hasUniqueIds(items: TemplateItemInput[]): boolean {
  const ids = items.flatMap(item => item.id ?? []);
  return new Set(ids).size === ids.length;
}

const recurrenceBaseSchema = z.object({ startDate: calendarDateSchema.optional() });

const recurrenceSchema = z.discriminatedUnion(
  'type',
  [
    recurrenceBaseSchema.extend({ type: z.literal('daily') }),
    recurrenceBaseSchema.extend({
      type: z.literal('weekly'),
      weekdays: weekdayListSchema.min(1, 'Choose at least one day'),
    }),
    recurrenceBaseSchema.extend({
      type: z.literal('monthly'),
      monthDay: createIntegerSchema(1, 31),
    }),
    recurrenceBaseSchema.extend({
      type: z.literal('every_n_days'),
      interval: createIntegerSchema(1, MAX_INTERVAL_DAYS),
    }),
    recurrenceBaseSchema.extend({ type: z.literal('once') }),
  ],
  'Choose how often it repeats',
);

export const createTemplateSchema = z.object({
  title: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter a title'),
  category: z.enum(CATEGORIES, 'Choose a category'),
  instructions: createTextSchema(MAX_NOTE_LENGTH).optional(),
  items: z
    .array(templateItemSchema, 'Add at least one item')
    .min(1, 'Add at least one item')
    .max(MAX_TEMPLATE_ITEMS, `A template holds ${MAX_TEMPLATE_ITEMS} items at most`)
    .refine(hasUniqueIds, 'Each item needs its own id'),
  recurrence: recurrenceSchema,
  dueTime: timeOfDaySchema,
  opensHoursBefore: createIntegerSchema(1, MAX_OPENS_HOURS_BEFORE).nullish(),
  locationIds: idListSchema.optional(),
  equipmentIds: idListSchema.optional(),
  defaultAssigneeId: idSchema.nullish(),
  defaultRole: roleSchema.nullish(),
});
export type CreateTemplateInput = z.output<typeof createTemplateSchema>;

export const createTemplateRequestSchema = createTemplateSchema.extend({
  /** Made by the client, so that a repeated request gets a 409 instead of a second template. */
  id: idSchema.optional(),
});
export type CreateTemplateRequest = z.output<typeof createTemplateRequestSchema>;

export const updateTemplateSchema = createTemplateSchema.partial().extend({
  /** The version that the edit started from. */
  version: z.int32('Send the version that this edit started from'),
  archived: z.boolean().optional(),
});
export type UpdateTemplateInput = z.output<typeof updateTemplateSchema>;

type CrossFieldInput = Pick<
  CreateTemplateInput,
  'opensHoursBefore' | 'locationIds' | 'equipmentIds'
> & {
  recurrence: RecurrencePattern;
};

/** The rules that span fields. Not in the schemas, because a PATCH may carry only one of them. */
export function findTemplateCrossFieldErrors(template: CrossFieldInput): FieldErrors {
  const errors: FieldErrors = {};
  if (!template.locationIds?.length && !template.equipmentIds?.length) {
    errors.locationIds = 'Choose at least one location';
  }
  const gapHours = getShortestGapDays(template.recurrence) * 24;
  if (template.opensHoursBefore != null && template.opensHoursBefore >= gapHours) {
    errors.opensHoursBefore = `Open it less than ${gapHours} hours ahead, the gap between its tasks`;
  }
  return errors;
}
