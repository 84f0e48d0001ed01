import { Injectable } from '@nestjs/common';
import {
  normalizeSearchText,
  type DeleteLocationInput,
  type LocationDeletionPreview,
} from '@sidetowel/shared';
import { And, ArrayContainedBy, ArrayContains, EntityManager, IsNull, Not } from 'typeorm';
import { AttachmentsService } from '../attachments/attachments.service';
import { AttachmentEntity } from '../attachments/entities/attachment.entity';
import { InvalidFieldsException } from '../common/exceptions';
import { EquipmentEntity } from '../equipment/entities/equipment.entity';
import { GenerationService } from '../generation/generation.service';
import { TaskRunEntity } from '../runs/entities/task-run.entity';
import type { Actor } from '../scope/actor';
import { ScopeService } from '../scope/scope.service';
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

  /** Foreign keys delete the location's records, and the purge job removes its files. */
  deleteLocation(actor: Actor, locationId: string, input: DeleteLocationInput): Promise<void> {
    const { orgId } = actor;
    return this.generation.applyChange(orgId, { locationId }, async transaction => {
      const location = await this.scope.getRecord(actor, LocationEntity, locationId, transaction);
      if (normalizeSearchText(input.name) !== normalizeSearchText(location.name)) {
        throw new InvalidFieldsException({ name: `Type ${location.name} to confirm` });
      }
      await removeLocationReferences(transaction, location);
      // A run locks its task and then the location. The same order here avoids a deadlock.
      await transaction.delete(TaskEntity, { locationId });
      await transaction.delete(LocationEntity, locationId);
      await this.attachments.markDeleted(transaction, { orgId, locationId });
    });
  }
}
