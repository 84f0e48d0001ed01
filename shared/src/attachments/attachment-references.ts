import { z } from 'zod';
import { idSchema } from '../common';
import { attachmentIdListSchema } from './attachment';

const ATTACHMENT_URL_PREFIX = '/attachments/';

export function getAttachmentUrl(id: string): string {
  return ATTACHMENT_URL_PREFIX + id;
}

function findAttachmentId(url: string): string | undefined {
  return idSchema.safeParse(url.split(ATTACHMENT_URL_PREFIX)[1]).data;
}

const fileUrlMessage = 'Use the url of an uploaded attachment';

/** The uploads of a new document, renewal, service or visit: a list, or one file by id or url. */
export const attachmentReferencesSchema = z
  .object({
    attachmentIds: attachmentIdListSchema,
    attachmentId: idSchema,
    fileUrl: z.string(fileUrlMessage).refine(findAttachmentId, fileUrlMessage),
  })
  .partial();
type AttachmentReferences = z.output<typeof attachmentReferencesSchema>;

/** A list that is not empty takes precedence, since `fileUrl` is the first file of a response. */
export function listReferencedAttachmentIds(references: AttachmentReferences): string[] {
  const { attachmentIds = [], attachmentId, fileUrl = '' } = references;
  const singleId = attachmentId ?? findAttachmentId(fileUrl);
  return attachmentIds.length === 0 && singleId ? [singleId] : attachmentIds;
}
