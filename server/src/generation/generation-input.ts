import { In, type EntityManager } from 'typeorm';
import { EquipmentEntity } from '../equipment/entities/equipment.entity';
import { LocationEntity } from '../locations/entities/location.entity';
import type { TemplateEntity } from '../templates/entities/template.entity';
import type { UserEntity } from '../users/entities/user.entity';
import { findMember } from '../users/find-member';
import { GenerationCursorEntity } from './entities/generation-cursor.entity';

/** Every record that decides which tasks a template makes. */
export interface GenerationInput {
  template: TemplateEntity;
  /** The template's present and former locations. */
  locations: LocationEntity[];
  cursorsByLocationId: Map<string, GenerationCursorEntity>;
  activeEquipment: EquipmentEntity[];
  defaultAssignee: UserEntity | null;
}

export async function loadGenerationInput(
  transaction: EntityManager,
  template: TemplateEntity,
): Promise<GenerationInput> {
  const cursors = await transaction.findBy(GenerationCursorEntity, { templateId: template.id });
  const cursorsByLocationId = new Map(cursors.map(cursor => [cursor.locationId, cursor]));
  const locationIds = new Set([...template.locationIds, ...cursorsByLocationId.keys()]);
  return {
    template,
    cursorsByLocationId,
    locations: await transaction.findBy(LocationEntity, { id: In([...locationIds]) }),
    activeEquipment: await transaction.findBy(EquipmentEntity, {
      id: In(template.equipmentIds),
      retired: false,
    }),
    defaultAssignee: await findMember(transaction, template.orgId, template.defaultAssigneeId),
  };
}

/**
 * The `equipmentId` of each task that a scheduled day gets at a location: `[null]` for a template
 * without equipment, and `[]` where the template is inactive.
 */
export function listTargetEquipmentIds(
  input: GenerationInput,
  locationId: string,
): (string | null)[] {
  const { template } = input;
  const location = input.locations.find(({ id }) => id === locationId);
  if (template.archived || location?.archived || !template.locationIds.includes(locationId))
    return [];
  if (template.equipmentIds.length === 0) return [null];
  return input.activeEquipment
    .filter(piece => piece.locationId === locationId)
    .map(piece => piece.id);
}
