import { z } from 'zod';
import {
  attachmentIdListSchema,
  attachmentReferencesSchema,
  type Attachment,
} from '../attachments';
import { createIntegerSchema, createTextSchema, idSchema, MAX_NOTE_LENGTH } from '../common';
import { locationIdSchema, searchPageQuerySchema } from '../facility';
import { calendarDateSchema, type CalendarDate } from '../time';
import type { VendorContact } from '../vendors';
import { serviceCategorySchema } from './service-category';
import type { ServiceStatus } from './service-status';

const MAX_SERVICE_INTERVAL_DAYS = 3650;

export interface Service {
  id: string;
  locationId: string;
  category: string;
  vendorId: string | null;
  vendor: VendorContact | null;
  intervalDays: number;
  lastDoneAt: CalendarDate | null;
  nextDueAt: CalendarDate;
  /** At the time of the response. A cached record needs `getServiceStatus`. */
  status: ServiceStatus;
  notes: string;
  /** The first file of the latest visit, or else of `attachments`. */
  fileUrl: string | null;
  attachments: Attachment[];
}

export interface ServiceVisit {
  id: string;
  serviceId: string;
  date: CalendarDate;
  vendorName: string | null;
  recordedByName: string;
  attachments: Attachment[];
}

export interface ServiceDetail extends Service {
  /** Newest first. */
  visits: ServiceVisit[];
}

export const intervalDaysSchema = createIntegerSchema(
  1,
  MAX_SERVICE_INTERVAL_DAYS,
  `Enter a number of days from 1 to ${MAX_SERVICE_INTERVAL_DAYS}`,
);

const serviceFieldsSchema = z.object({
  category: serviceCategorySchema,
  vendorId: idSchema.nullish(),
  /** Defaults to the category's usual interval, where it has one. */
  intervalDays: intervalDaysSchema.optional(),
  /** Applies only while the service has no visit. Defaults to today. */
  nextDueAt: calendarDateSchema.nullish(),
  notes: createTextSchema(MAX_NOTE_LENGTH).optional(),
  attachmentIds: attachmentIdListSchema.optional(),
});

export const createServiceSchema = z.object({
  locationId: locationIdSchema,
  ...serviceFieldsSchema.shape,
  ...attachmentReferencesSchema.shape,
  /** Recorded as the first visit. */
  lastDoneAt: calendarDateSchema.nullish(),
});
export type CreateServiceInput = z.output<typeof createServiceSchema>;

export const updateServiceSchema = serviceFieldsSchema.partial();
export type UpdateServiceInput = z.output<typeof updateServiceSchema>;

export const markServiceDoneSchema = z.object({
  /** Defaults to the location's today. */
  date: calendarDateSchema.optional(),
  ...attachmentReferencesSchema.shape,
});
export type MarkServiceDoneInput = z.output<typeof markServiceDoneSchema>;

export const serviceListQuerySchema = searchPageQuerySchema;
export type ServiceListQuery = z.output<typeof serviceListQuerySchema>;
