import { Injectable } from '@nestjs/common';
import {
  formatDate,
  getLocalDate,
  listReferencedAttachmentIds,
  type CreateDocumentInput,
  type DocumentDetail,
  type DocumentListQuery,
  type Page,
  type RenewableDocument,
  type RenewDocumentInput,
  type UpdateDocumentInput,
} from '@sidetowel/shared';
import { EntityManager } from 'typeorm';
import { AttachmentsService, type AttachmentOwner } from '../attachments/attachments.service';
import { AttachmentEntity } from '../attachments/entities/attachment.entity';
import { Clock } from '../common/clock';
import { InvalidFieldsException } from '../common/exceptions';
import { fetchPage, mapPage } from '../common/pagination';
import { applySearch } from '../common/search-condition.sql';
import { LocationEntity } from '../locations/entities/location.entity';
import type { Actor } from '../scope/actor';
import { ScopeService } from '../scope/scope.service';
import { DocumentAccessService } from './document-access.service';
import { DOCUMENT_STATUS_CONDITIONS } from './document-conditions.sql';
import { DocumentErasureService } from './document-erasure.service';
import { toDocument, toDocumentRenewal } from './document-responses';
import { DocumentRenewalEntity } from './entities/document-renewal.entity';
import { DocumentEntity } from './entities/document.entity';
import { saveDocument } from './save-document';

const SEARCH_COLUMNS = ['document.name', 'document.holderName', 'holder.name', 'location.name'];

function toAttachmentOwner({ id, locationId }: DocumentEntity): AttachmentOwner {
  return { ownerType: 'document', ownerId: id, locationId };
}

@Injectable()
export class DocumentsService {
  constructor(
    private readonly database: EntityManager,
    private readonly clock: Clock,
    private readonly scope: ScopeService,
    private readonly attachments: AttachmentsService,
    private readonly access: DocumentAccessService,
    private readonly erasure: DocumentErasureService,
  ) {}

  async listDocuments(
    actor: Actor,
    listQuery: DocumentListQuery,
  ): Promise<Page<RenewableDocument>> {
    const { locationId, kind, status, search } = listQuery;
    const query = await this.access.createVisibleQuery(actor, locationId);
    if (kind) query.andWhere('document.kind = :kind', { kind });
    if (status) query.andWhere(DOCUMENT_STATUS_CONDITIONS[status]);
    applySearch(query, SEARCH_COLUMNS, search);

    const page = await fetchPage(query, listQuery, { by: ['expiresAt'] });
    const ids = page.items.map(document => document.id);
    const attachments = await this.attachments.listAttachments('document', ids);
    return mapPage(page, document => toDocument(document, attachments, this.clock.now()));
  }

  async getDocument(actor: Actor, id: string): Promise<DocumentDetail> {
    const document = await this.access.getVisibleDocument(actor, id);
    const attachments = await this.attachments.listAttachments('document', [id]);
    const renewals = await this.database.find(DocumentRenewalEntity, {
      where: { documentId: id },
      relations: { recordedBy: true },
      order: { renewedOn: 'DESC', previousExpiresAt: 'DESC' },
    });
    const renewalIds = renewals.map(renewal => renewal.id);
    const renewalFiles = await this.attachments.listAttachments('document_renewal', renewalIds);
    return {
      ...toDocument(document, attachments, this.clock.now()),
      renewals: renewals.map(renewal => toDocumentRenewal(renewal, renewalFiles)),
    };
  }

  async createDocument(actor: Actor, input: CreateDocumentInput): Promise<DocumentDetail> {
    const attachmentIds = listReferencedAttachmentIds(input);
    const { orgId } = await this.scope.getRecord(actor, LocationEntity, input.locationId);
    const id = await this.database.transaction(async transaction => {
      const document = await saveDocument(transaction, { ...input, orgId });
      const owner = toAttachmentOwner(document);
      await this.attachments.setAttachments(transaction, actor, owner, attachmentIds);
      return document.id;
    });
    return this.getDocument(actor, id);
  }

  async updateDocument(
    actor: Actor,
    id: string,
    input: UpdateDocumentInput,
  ): Promise<DocumentDetail> {
    const { attachmentIds, ...fields } = input;
    await this.database.transaction(async transaction => {
      const previous = await this.scope.getRecord(actor, DocumentEntity, id, transaction);
      const owner = toAttachmentOwner(await saveDocument(transaction, fields, previous));
      if (attachmentIds)
        await this.attachments.setAttachments(transaction, actor, owner, attachmentIds);
    });
    return this.getDocument(actor, id);
  }

  /** Moves the current expiry date and files to a renewal record, then applies the new ones. */
  async renewDocument(
    actor: Actor,
    id: string,
    input: RenewDocumentInput,
  ): Promise<DocumentDetail> {
    const { expiresAt } = input;
    const attachmentIds = listReferencedAttachmentIds(input);
    await this.database.transaction(async transaction => {
      const document = await this.scope.getRecord(actor, DocumentEntity, id, transaction);
      if (expiresAt <= document.expiresAt) {
        const currentDate = formatDate(document.expiresAt, 'withYear');
        throw new InvalidFieldsException({ expiresAt: `Choose a date after ${currentDate}` });
      }
      const { timeZone } = await transaction.findOneByOrFail(LocationEntity, {
        id: document.locationId,
      });
      const renewal = await transaction.save(DocumentRenewalEntity, {
        documentId: id,
        previousExpiresAt: document.expiresAt,
        renewedOn: getLocalDate(this.clock.now(), timeZone),
        recordedById: actor.id,
      });
      await transaction.update(
        AttachmentEntity,
        { ownerId: id },
        { ownerType: 'document_renewal', ownerId: renewal.id },
      );
      await transaction.update(DocumentEntity, id, { expiresAt });
      const owner = toAttachmentOwner(document);
      await this.attachments.setAttachments(transaction, actor, owner, attachmentIds);
    });
    return this.getDocument(actor, id);
  }

  deleteDocument(actor: Actor, id: string): Promise<void> {
    return this.database.transaction(async transaction => {
      await this.scope.getRecord(actor, DocumentEntity, id, transaction);
      await this.erasure.eraseDocuments(transaction, [id]);
    });
  }
}
