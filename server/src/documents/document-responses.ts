import {
  getDocumentStatus,
  getLocalDate,
  type Attachment,
  type DocumentRenewal,
  type RenewableDocument,
} from '@sidetowel/shared';
import { filterByOwner } from '../attachments/attachment-responses';
import type { DocumentRenewalEntity } from './entities/document-renewal.entity';
import type { DocumentEntity } from './entities/document.entity';

/** `document` must have its `location` and `holder` loaded. */
export function toDocument(
  document: DocumentEntity,
  allAttachments: Attachment[],
  now: Date,
): RenewableDocument {
  const attachments = filterByOwner(allAttachments, document.id);
  return {
    id: document.id,
    locationId: document.locationId,
    kind: document.kind,
    name: document.name,
    holderId: document.holderId,
    holderName: document.holder?.name ?? document.holderName,
    expiresAt: document.expiresAt,
    remindDaysBefore: document.remindDaysBefore,
    status: getDocumentStatus(document, getLocalDate(now, document.location.timeZone)),
    fileUrl: attachments[0]?.url ?? null,
    attachments,
  };
}

export function toDocumentRenewal(
  renewal: DocumentRenewalEntity,
  allAttachments: Attachment[],
): DocumentRenewal {
  return {
    id: renewal.id,
    previousExpiresAt: renewal.previousExpiresAt,
    renewedOn: renewal.renewedOn,
    recordedByName: renewal.recordedBy.name,
    attachments: filterByOwner(allAttachments, renewal.id),
  };
}
