import { z } from 'zod';
import { createTextSchema, idListSchema, idSchema } from '../common';
import { ATTACHMENT_KINDS } from './attachment-limits';

export type AttachmentOwnerType =
  | 'task_run'
  | 'equipment'
  | 'service'
  | 'service_visit'
  | 'document'
  | 'document_renewal'
  | 'vendor';

export const MAX_ATTACHMENTS = 10;

export const attachmentIdListSchema = idListSchema.max(
  MAX_ATTACHMENTS,
  `Attach ${MAX_ATTACHMENTS} files at most`,
);

export interface Attachment {
  id: string;
  ownerType: AttachmentOwnerType | null;
  ownerId: string | null;
  /** A path on the API. Downloading it needs the bearer header. */
  url: string;
  /** False while a run refers to a file that has not been uploaded yet. */
  received: boolean;
  name: string;
  mime: string;
  size: number;
}

/** The text fields of the multipart upload, beside `file`. */
export const uploadAttachmentSchema = z
  .object({ id: idSchema, kind: z.enum(ATTACHMENT_KINDS), name: createTextSchema(255) })
  .partial();
export type UploadAttachmentInput = z.output<typeof uploadAttachmentSchema>;
