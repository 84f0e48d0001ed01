import { z } from 'zod';
import { attachmentIdListSchema, type Attachment } from '../attachments';
import {
  createRequiredTextSchema,
  createTextSchema,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  queryBooleanSchema,
} from '../common';
import { calendarDateSchema, type CalendarDate } from '../time';
import { locationIdSchema, searchPageQuerySchema } from '../facility';

export interface Equipment {
  id: string;
  locationId: string;
  name: string;
  type: string;
  installDate: CalendarDate | null;
  notes: string;
  /** Retired equipment gets no new tasks and keeps its history. */
  retired: boolean;
  attachments: Attachment[];
}

export interface EquipmentDetail extends Equipment {
  /** False once a template or a task refers to it. It can then only be retired. */
  deletable: boolean;
}

const equipmentFieldsSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter a name, such as Walk-in cooler'),
  type: createTextSchema(MAX_NAME_LENGTH, 'Choose the type of equipment').min(
    1,
    'Enter the type of equipment',
  ),
  installDate: calendarDateSchema.nullish(),
  notes: createTextSchema(MAX_NOTE_LENGTH).optional(),
  attachmentIds: attachmentIdListSchema.optional(),
});

export const createEquipmentSchema = z.object({
  locationId: locationIdSchema,
  ...equipmentFieldsSchema.shape,
});
export type CreateEquipmentInput = z.output<typeof createEquipmentSchema>;

export const updateEquipmentSchema = equipmentFieldsSchema
  .extend({ retired: z.boolean() })
  .partial();
export type UpdateEquipmentInput = z.output<typeof updateEquipmentSchema>;

export const equipmentListQuerySchema = searchPageQuerySchema.extend({
  retired: queryBooleanSchema.optional(),
});
export type EquipmentListQuery = z.output<typeof equipmentListQuerySchema>;
