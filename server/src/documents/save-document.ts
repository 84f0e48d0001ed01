import { canAccessLocation, DOCUMENT_KIND_LABELS } from '@sidetowel/shared';
import type { EntityManager } from 'typeorm';
import { InvalidFieldsException } from '../common/exceptions';
import { findMember } from '../users/find-member';
import { DocumentEntity } from './entities/document.entity';

async function assertHolderIsMember(
  transaction: EntityManager,
  document: DocumentEntity,
): Promise<void> {
  const member = await findMember(transaction, document.orgId, document.holderId);
  if (!member || !canAccessLocation(member, document.locationId)) {
    throw new InvalidFieldsException({ holderId: 'Choose someone who works at this location' });
  }
}

/** An unchanged holder is not checked again, so the card of a removed member stays editable. */
export async function saveDocument(
  transaction: EntityManager,
  fields: Partial<DocumentEntity>,
  previous?: DocumentEntity,
): Promise<DocumentEntity> {
  const document = transaction.create(DocumentEntity, { ...previous, ...fields });
  if (document.holderId && document.kind === 'license') {
    throw new InvalidFieldsException({ holderId: 'A license cannot be linked to a team member' });
  }
  if (document.holderId && document.holderId !== previous?.holderId) {
    await assertHolderIsMember(transaction, document);
  }
  document.name ||= DOCUMENT_KIND_LABELS[document.kind];
  if (document.holderId || !document.holderName) document.holderName = null;
  return transaction.save(document);
}
