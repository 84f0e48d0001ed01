import { z } from 'zod';
import {
  attachmentIdListSchema,
  attachmentReferencesSchema,
  type Attachment,
} from '../attachments';
import { createIntegerSchema, createTextSchema, idSchema, MAX_NAME_LENGTH } from '../common';
import { locationIdSchema, searchPageQuerySchema } from '../facility';
import { calendarDateSchema, type CalendarDate } from '../time';
import { DOCUMENT_STATUSES, type DocumentStatus } from './document-status';

export const DOCUMENT_KINDS = ['food_handler', 'license', 'other'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

/** Also the default name of a document of each kind. */
export const DOCUMENT_KIND_LABELS: Record<DocumentKind, string> = {
  food_handler: 'Food handler card',
  license: 'License',
  other: 'Other document',
};

export const DEFAULT_REMIND_DAYS_BEFORE = 30;
const MAX_REMIND_DAYS_BEFORE = 365;

/** Not named `Document`, which would shadow the DOM's global type. */
export interface RenewableDocument {
  id: string;
  locationId: string;
  kind: DocumentKind;
  name: string;
  /** The linked member, who can see the document and gets its reminders. */
  holderId: string | null;
  holderName: string | null;
  expiresAt: CalendarDate;
  remindDaysBefore: number;
  /** At the time of the response. A cached record needs `getDocumentStatus`. */
  status: DocumentStatus;
  /** The first of `attachments`. */
  fileUrl: string | null;
  attachments: Attachment[];
}

/** The expiry date and files that a renewal replaced. */
export interface DocumentRenewal {
  id: string;
  previousExpiresAt: CalendarDate;
  renewedOn: CalendarDate;
  recordedByName: string;
  attachments: Attachment[];
}

export interface DocumentDetail extends RenewableDocument {
  /** Newest first. */
  renewals: DocumentRenewal[];
}

const documentKindSchema = z.enum(DOCUMENT_KINDS, 'Choose a kind of document');
const remindMessage = `Use a number of days from 0 to ${MAX_REMIND_DAYS_BEFORE}`;

const documentFieldsSchema = z.object({
  kind: documentKindSchema,
  name: createTextSchema(MAX_NAME_LENGTH).optional(),
  holderId: idSchema.nullish(),
  holderName: createTextSchema(MAX_NAME_LENGTH).nullish(),
  expiresAt: calendarDateSchema,
  remindDaysBefore: createIntegerSchema(0, MAX_REMIND_DAYS_BEFORE, remindMessage).optional(),
  attachmentIds: attachmentIdListSchema.optional(),
});

export const createDocumentSchema = z.object({
  locationId: locationIdSchema,
  ...documentFieldsSchema.shape,
  ...attachmentReferencesSchema.shape,
});
export type CreateDocumentInput = z.output<typeof createDocumentSchema>;

export const updateDocumentSchema = documentFieldsSchema.partial();
export type UpdateDocumentInput = z.output<typeof updateDocumentSchema>;

export const renewDocumentSchema = attachmentReferencesSchema.extend({
  expiresAt: calendarDateSchema,
});
export type RenewDocumentInput = z.output<typeof renewDocumentSchema>;

export const documentListQuerySchema = searchPageQuerySchema.extend({
  kind: documentKindSchema.optional(),
  status: z.enum(DOCUMENT_STATUSES, 'Use valid, expiring or expired').optional(),
});
export type DocumentListQuery = z.output<typeof documentListQuerySchema>;
