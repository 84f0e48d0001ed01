import { Injectable } from '@nestjs/common';
import type { Attachment, AttachmentOwnerType } from '@sidetowel/shared';
import { EntityManager, In, IsNull, Not, type FindOptionsWhere } from 'typeorm';
import { Clock } from '../common/clock';
import {
  InvalidFieldsException,
  NotAllowedException,
  RecordNotFoundException,
} from '../common/exceptions';
import type { Actor } from '../scope/actor';
import { ScopeService } from '../scope/scope.service';
import { toAttachment } from './attachment-responses';
import { AttachmentEntity } from './entities/attachment.entity';

export interface AttachmentOwner {
  ownerType: AttachmentOwnerType;
  ownerId: string;
  locationId: string | null;
}

/** Throws unless `actor` can see the owner record. */
type OwnerAccessCheck = (actor: Actor, ownerId: string) => Promise<unknown>;

/** Links files to the records that own them, and decides who can read them. */
@Injectable()
export class AttachmentsService {
  private readonly ownerAccessChecks = new Map<AttachmentOwnerType, OwnerAccessCheck>();

  constructor(
    private readonly database: EntityManager,
    private readonly clock: Clock,
    private readonly scope: ScopeService,
  ) {}

  /** For an owner type that is visible to fewer people than everyone at its location. */
  registerOwnerAccessCheck(ownerType: AttachmentOwnerType, check: OwnerAccessCheck): void {
    this.ownerAccessChecks.set(ownerType, check);
  }

  async getReadableAttachment(actor: Actor, id: string): Promise<AttachmentEntity> {
    const attachment = await this.database.findOneBy(AttachmentEntity, { id, deleted: false });
    if (!attachment) throw new RecordNotFoundException();
    const { orgId, locationId, ownerType, ownerId, uploaderId } = attachment;
    this.scope.requireAccess(actor, { orgId, locationId: locationId ?? undefined });
    if (ownerType && ownerId) await this.ownerAccessChecks.get(ownerType)?.(actor, ownerId);
    else if (uploaderId !== actor.id) throw new NotAllowedException();
    return attachment;
  }

  /** The caller has already scoped `ownerIds`. */
  async listAttachments(ownerType: AttachmentOwnerType, ownerIds: string[]): Promise<Attachment[]> {
    const attachments = await this.database.find(AttachmentEntity, {
      where: { ownerType, ownerId: In(ownerIds), deleted: false },
      order: { createdAt: 'ASC', id: 'ASC' },
    });
    return attachments.map(toAttachment);
  }

  /** Makes `ids` the owner's files. Each is already the owner's, or an unclaimed upload by `actor`. */
  async setAttachments(
    transaction: EntityManager,
    actor: Actor,
    owner: AttachmentOwner,
    ids: string[],
  ): Promise<void> {
    const ownerFilter = { ownerType: owner.ownerType, ownerId: owner.ownerId };
    await this.markDeleted(transaction, { ...ownerFilter, id: Not(In(ids)) });
    const kept = await transaction.findBy(AttachmentEntity, { ...ownerFilter, deleted: false });
    const newIds = ids.filter(id => !kept.some(attachment => attachment.id === id));
    await this.claimRows(transaction, actor, owner, newIds);
  }

  /** Links `ids` to a new owner whether or not their uploads have arrived. */
  async reserveAttachments(
    transaction: EntityManager,
    actor: Actor,
    owner: AttachmentOwner,
    ids: string[],
  ): Promise<void> {
    if (ids.length === 0) return;
    await this.insertMissingRows(transaction, actor, ids);
    await this.claimRows(transaction, actor, owner, ids);
  }

  async insertMissingRows(database: EntityManager, actor: Actor, ids: string[]): Promise<void> {
    const rows = ids.map(id => ({
      id,
      orgId: actor.orgId,
      uploaderId: actor.id,
      createdAt: this.clock.now(),
    }));
    await database
      .createQueryBuilder()
      .insert()
      .into(AttachmentEntity)
      .values(rows)
      .orIgnore()
      .updateEntity(false)
      .execute();
  }

  /** Ends access at once. `AttachmentPurgeService` removes the files after the commit. */
  async markDeleted(
    transaction: EntityManager,
    where: FindOptionsWhere<AttachmentEntity>,
  ): Promise<void> {
    await transaction.update(AttachmentEntity, where, { deleted: true });
  }

  private async claimRows(
    transaction: EntityManager,
    actor: Actor,
    owner: AttachmentOwner,
    ids: string[],
  ): Promise<void> {
    const { affected } = await transaction.update(
      AttachmentEntity,
      { id: In(ids), uploaderId: actor.id, ownerId: IsNull(), deleted: false },
      owner,
    );
    if (affected !== ids.length) {
      throw new InvalidFieldsException({
        attachmentIds: 'One of these files is no longer available. Attach it again',
      });
    }
  }
}
