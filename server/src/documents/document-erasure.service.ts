import { Injectable } from '@nestjs/common';
import { In, type EntityManager } from 'typeorm';
import { AttachmentsService } from '../attachments/attachments.service';
import { DocumentRenewalEntity } from './entities/document-renewal.entity';
import { DocumentEntity } from './entities/document.entity';

/** Deletes documents with their renewals. The purge job removes their files after the commit. */
@Injectable()
export class DocumentErasureService {
  constructor(private readonly attachments: AttachmentsService) {}

  async eraseMemberDocuments(transaction: EntityManager, userId: string): Promise<void> {
    const documents = await transaction.find(DocumentEntity, {
      where: { holderId: userId },
      lock: { mode: 'pessimistic_write' },
    });
    await this.eraseDocuments(
      transaction,
      documents.map(document => document.id),
    );
  }

  /** The caller holds the row locks, so no concurrent renewal can add a file. */
  async eraseDocuments(transaction: EntityManager, ids: string[]): Promise<void> {
    const renewals = await transaction.findBy(DocumentRenewalEntity, { documentId: In(ids) });
    const ownerIds = [...ids, ...renewals.map(renewal => renewal.id)];
    await this.attachments.markDeleted(transaction, { ownerId: In(ownerIds) });
    await transaction.delete(DocumentEntity, { id: In(ids) });
  }
}
