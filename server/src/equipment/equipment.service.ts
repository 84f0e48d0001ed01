import { ConflictException, Injectable } from '@nestjs/common';
import type {
  Attachment,
  CreateEquipmentInput,
  Equipment,
  EquipmentDetail,
  EquipmentListQuery,
  Page,
  UpdateEquipmentInput,
} from '@sidetowel/shared';
import { ArrayContains, EntityManager } from 'typeorm';
import { filterByOwner } from '../attachments/attachment-responses';
import { AttachmentsService, type AttachmentOwner } from '../attachments/attachments.service';
import { fetchPage, mapPage } from '../common/pagination';
import { applySearch } from '../common/search-condition.sql';
import { GenerationService } from '../generation/generation.service';
import { LocationEntity } from '../locations/entities/location.entity';
import type { Actor } from '../scope/actor';
import { ScopeService } from '../scope/scope.service';
import { TaskEntity } from '../tasks/entities/task.entity';
import { TemplateEntity } from '../templates/entities/template.entity';
import { EquipmentEntity } from './entities/equipment.entity';

function toEquipment(
  { id, locationId, name, type, installDate, notes, retired }: EquipmentEntity,
  attachments: Attachment[],
): Equipment {
  return { id, locationId, name, type, installDate, notes, retired, attachments };
}

function toAttachmentOwner({ id, locationId }: EquipmentEntity): AttachmentOwner {
  return { ownerType: 'equipment', ownerId: id, locationId };
}

@Injectable()
export class EquipmentService {
  constructor(
    private readonly database: EntityManager,
    private readonly scope: ScopeService,
    private readonly attachments: AttachmentsService,
    private readonly generation: GenerationService,
  ) {}

  async listEquipment(actor: Actor, listQuery: EquipmentListQuery): Promise<Page<Equipment>> {
    const { locationId, retired, search } = listQuery;
    const query = await this.scope.createQuery(actor, EquipmentEntity, 'equipment', locationId);
    query.innerJoin('equipment.location', 'location');
    if (!locationId) query.andWhere('NOT location.archived');
    if (retired !== undefined) query.andWhere('equipment.retired = :retired', { retired });
    applySearch(query, ['equipment.name', 'equipment.type', 'location.name'], search);

    const page = await fetchPage(query, listQuery, { by: ['retired', 'name'] });
    const ids = page.items.map(equipment => equipment.id);
    const attachments = await this.attachments.listAttachments('equipment', ids);
    return mapPage(page, equipment =>
      toEquipment(equipment, filterByOwner(attachments, equipment.id)),
    );
  }

  async getEquipment(actor: Actor, id: string): Promise<EquipmentDetail> {
    const equipment = await this.scope.getRecord(actor, EquipmentEntity, id);
    const attachments = await this.attachments.listAttachments('equipment', [id]);
    const deletable = !(await this.hasMaintenance(this.database, equipment));
    return { ...toEquipment(equipment, attachments), deletable };
  }

  async createEquipment(actor: Actor, input: CreateEquipmentInput): Promise<EquipmentDetail> {
    const { attachmentIds = [], ...fields } = input;
    const { orgId } = await this.scope.getRecord(actor, LocationEntity, input.locationId);
    const id = await this.database.transaction(async transaction => {
      const equipment = await transaction.save(
        transaction.create(EquipmentEntity, { ...fields, orgId }),
      );
      await this.attachments.setAttachments(
        transaction,
        actor,
        toAttachmentOwner(equipment),
        attachmentIds,
      );
      return equipment.id;
    });
    return this.getEquipment(actor, id);
  }

  async updateEquipment(
    actor: Actor,
    id: string,
    input: UpdateEquipmentInput,
  ): Promise<EquipmentDetail> {
    const { attachmentIds, ...fields } = input;
    await this.generation.applyChange(actor.orgId, { equipmentId: id }, async transaction => {
      const equipment = await this.scope.getRecord(actor, EquipmentEntity, id, transaction);
      await transaction.save(EquipmentEntity, { ...equipment, ...fields });
      const owner = toAttachmentOwner(equipment);
      if (attachmentIds)
        await this.attachments.setAttachments(transaction, actor, owner, attachmentIds);
    });
    return this.getEquipment(actor, id);
  }

  /** Runs as a schedule change, so that no template can link to the equipment concurrently. */
  deleteEquipment(actor: Actor, id: string): Promise<void> {
    return this.generation.applyChange(actor.orgId, { equipmentId: id }, async transaction => {
      const equipment = await this.scope.getRecord(actor, EquipmentEntity, id, transaction);
      if (await this.hasMaintenance(transaction, equipment)) {
        throw new ConflictException('This equipment has maintenance on record. Retire it instead');
      }
      await this.attachments.markDeleted(transaction, { ownerId: id });
      await transaction.delete(EquipmentEntity, id);
    });
  }

  private async hasMaintenance(
    database: EntityManager,
    { id, orgId }: EquipmentEntity,
  ): Promise<boolean> {
    return (
      (await database.existsBy(TaskEntity, { equipmentId: id })) ||
      database.existsBy(TemplateEntity, { orgId, equipmentIds: ArrayContains([id]) })
    );
  }
}
