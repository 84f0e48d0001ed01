import { Injectable, type OnModuleInit } from '@nestjs/common';
import { EntityManager, type SelectQueryBuilder } from 'typeorm';
import { AttachmentsService } from '../attachments/attachments.service';
import { Clock } from '../common/clock';
import { NotAllowedException, RecordNotFoundException } from '../common/exceptions';
import type { Actor } from '../scope/actor';
import { ScopeService } from '../scope/scope.service';
import { createDocumentQuery } from './document-conditions.sql';
import { DocumentRenewalEntity } from './entities/document-renewal.entity';
import { DocumentEntity } from './entities/document.entity';

/** Applies one visibility rule to the list, to a single document and to its files. */
@Injectable()
export class DocumentAccessService implements OnModuleInit {
  constructor(
    private readonly database: EntityManager,
    private readonly clock: Clock,
    private readonly scope: ScopeService,
    private readonly attachments: AttachmentsService,
  ) {}

  onModuleInit(): void {
    this.attachments.registerOwnerAccessCheck('document', (actor, id) =>
      this.getVisibleDocument(actor, id),
    );
    this.attachments.registerOwnerAccessCheck('document_renewal', async (actor, id) => {
      const renewal = await this.database.findOneBy(DocumentRenewalEntity, { id });
      if (!renewal) throw new RecordNotFoundException();
      return this.getVisibleDocument(actor, renewal.documentId);
    });
  }

  /** The query loads each document's `location` and `holder`. */
  async createVisibleQuery(
    actor: Actor,
    locationId?: string,
  ): Promise<SelectQueryBuilder<DocumentEntity>> {
    const locations = await this.scope.listLocations(actor, locationId);
    return createDocumentQuery(this.database, actor, locations, this.clock.now())
      .innerJoinAndSelect('document.location', 'location')
      .leftJoinAndSelect('document.holder', 'holder');
  }

  async getVisibleDocument(actor: Actor, id: string): Promise<DocumentEntity> {
    const { locationId } = await this.scope.getRecord(actor, DocumentEntity, id);
    const query = await this.createVisibleQuery(actor, locationId);
    const document = await query.andWhere('document.id = :id', { id }).getOne();
    if (!document) throw new NotAllowedException();
    return document;
  }
}
