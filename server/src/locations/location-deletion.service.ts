import { Injectable } from '@nestjs/common';
import {
  findNameMismatch,
  type NameConfirmationInput,
  type LocationDeletionPreview,
} from '@sidetowel/shared';
import { And, ArrayContainedBy, ArrayContains, EntityManager, IsNull, Not } from 'typeorm';
import { AttachmentsService } from '../attachments/attachments.service';
import { AttachmentEntity } from '../attachments/entities/attachment.entity';
import { InvalidFieldsException } from '../common/exceptions';
import { DocumentEntity } from '../documents/entities/document.entity';
import { EquipmentEntity } from '../equipment/entities/equipment.entity';
import { GenerationService } from '../generation/generation.service';
import { lockReminders } from '../reminders/reminder-lock';
import { TaskRunEntity } from '../runs/entities/task-run.entity';
import type { Actor } from '../scope/actor';
import { ScopeService } from '../scope/scope.service';
import { ServiceEntity } from '../services/entities/service.entity';
import { TaskEntity } from '../tasks/entities/task.entity';
import { TemplateEntity } from '../templates/entities/template.entity';
import { UserEntity } from '../users/entities/user.entity';
import { LocationEntity } from './entities/location.entity';
import { removeLocationReferences } from './remove-location-references.sql';

@Injectable()
export class LocationDeletionService {
  constructor(
    private readonly database: EntityManager,
    private readonly scope: ScopeService,
    private readonly generation: GenerationService,
    private readonly attachments: AttachmentsService,
  ) {}

  async previewDeletion(actor: Actor, locationId: string): Promise<LocationDeletionPreview> {
    const { orgId } = await this.scope.getRecord(actor, LocationEntity, locationId);
    const soleLocationFilter = {
      orgId,
      locationIds: And(ArrayContains([locationId]), ArrayContainedBy([locationId])),
    };
    return {
      taskCount: await this.database.countBy(TaskEntity, { locationId, hidden: false }),
      runCount: await this.database.countBy(TaskRunEntity, { locationId }),
      equipmentCount: await this.database.countBy(EquipmentEntity, { locationId }),
      serviceCount: await this.database.countBy(ServiceEntity, { locationId }),
      documentCount: await this.database.countBy(DocumentEntity, { locationId }),
      fileCount: await this.database.countBy(AttachmentEntity, {
        orgId,
        locationId,
        storageKey: Not(IsNull()),
        deleted: false,
      }),
      orphanedTemplateCount: await this.database.countBy(TemplateEntity, soleLocationFilter),
      orphanedMemberCount: await this.database.countBy(UserEntity, {
        ...soleLocationFilter,
        removedAt: IsNull(),
      }),
    };
  }

  deleteLocation(actor: Actor, locationId: string, input: NameConfirmationInput): Promise<void> {
    const { orgId } = actor;
    return this.generation.applyChange(orgId, { locationId }, async transaction => {
      const location = await this.scope.getRecord(actor, LocationEntity, locationId, transaction);
      const nameErrors = findNameMismatch(input.name, location.name);
      if (nameErrors) throw new InvalidFieldsException(nameErrors);
      await removeLocationReferences(transaction, location);
      await this.eraseLocation(transaction, location);
    });
  }

  /** Foreign keys delete the location's records, and the purge job removes its files. */
  async eraseLocation(transaction: EntityManager, { id, orgId }: LocationEntity): Promise<void> {
    // A run locks its task and then the location. The same order here avoids a deadlock.
    await transaction.delete(TaskEntity, { locationId: id });
    await lockReminders(transaction);
    await transaction.delete(LocationEntity, id);
    await this.attachments.markDeleted(transaction, { orgId, locationId: id });
  }
}
