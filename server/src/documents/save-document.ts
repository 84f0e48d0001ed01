import { DOCUMENT_KIND_LABELS } from '@sidetowel/shared';
import type { EntityManager } from 'typeorm';
import { InvalidFieldsException } from '../common/exceptions';
import { assertMemberAtLocation } from '../users/find-member';
import { DocumentEntity } from './entities/document.entity';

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
    await assertMemberAtLocation(transaction, document, document.holderId, 'holderId');
  }
  document.name ||= DOCUMENT_KIND_LABELS[document.kind];
  if (document.holderId || !document.holderName) document.holderName = null;
  return transaction.save(document);
}
