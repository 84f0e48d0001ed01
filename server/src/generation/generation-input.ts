import {
  calculateTaskInstants,
  canAccessLocation,
  type CalendarDate,
  type TaskInstants,
} from '@sidetowel/shared';
import { Any, type EntityManager } from 'typeorm';
import { EquipmentEntity } from '../equipment/entities/equipment.entity';
import { LocationEntity } from '../locations/entities/location.entity';
import type { TemplateEntity } from '../templates/entities/template.entity';
import { findMember } from '../users/find-member';
import { GenerationCursorEntity } from './entities/generation-cursor.entity';

export type TaskTiming = TaskInstants<Date> & { timeZone: string };

/** Limits generation to one location. Without `locationId` it covers all of them. */
export interface LocationFilter {
  locationId?: string;
}

/** Everything that decides which tasks one template makes at one location. */
export interface GenerationInput {
  template: TemplateEntity;
  location: LocationEntity;
  /** Undefined until the template has been generated at the location. */
  cursor: GenerationCursorEntity | undefined;
  /**
   * The `equipmentId` of each task that a scheduled day gets: `[null]` for a template without
   * equipment, and `[]` while the template is inactive at the location.
   */
  equipmentIds: (string | null)[];
  assigneeId: string | null;
  getTiming(dueDate: CalendarDate): TaskTiming;
}

export function groupByLocationId<Row extends { locationId: string }>(
  rows: Row[],
): Map<string, Row[]> {
  const groups = new Map<string, Row[]>(rows.map(row => [row.locationId, []]));
  for (const row of rows) groups.get(row.locationId)?.push(row);
  return groups;
}

/** Memoized, because a template's locations share a few time zones. */
function createTimingCalculator({ dueTime, opensHoursBefore }: TemplateEntity) {
  const cache = new Map<string, TaskTiming>();
  return (dueDate: CalendarDate, timeZone: string): TaskTiming => {
    const key = `${dueDate} ${timeZone}`;
    const timing = cache.get(key) ?? {
      timeZone,
      ...calculateTaskInstants({ dueDate, dueTime, timeZone, opensHoursBefore }),
    };
    cache.set(key, timing);
    return timing;
  };
}

/** Loads one input for each present and former location of `template` that matches `filter`. */
export async function loadGenerationInputs(
  transaction: EntityManager,
  template: TemplateEntity,
  filter: LocationFilter,
): Promise<GenerationInput[]> {
  const cursorsByLocationId = groupByLocationId(
    await transaction.findBy(GenerationCursorEntity, { templateId: template.id, ...filter }),
  );
  const locations = await transaction.findBy(LocationEntity, {
    id: filter.locationId ?? Any([...template.locationIds, ...cursorsByLocationId.keys()]),
  });
  const hasEquipment = template.equipmentIds.length > 0;
  const equipmentByLocationId = groupByLocationId(
    hasEquipment
      ? await transaction.findBy(EquipmentEntity, {
          id: Any(template.equipmentIds),
          retired: false,
          ...filter,
        })
      : [],
  );
  const assignee = await findMember(transaction, template.orgId, template.defaultAssigneeId);
  const presentLocationIds = new Set(template.locationIds);
  const calculateTiming = createTimingCalculator(template);

  return locations.map(location => {
    const isActive =
      !template.archived && !location.archived && presentLocationIds.has(location.id);
    const equipment = equipmentByLocationId.get(location.id) ?? [];
    const equipmentIds = hasEquipment ? equipment.map(({ id }) => id) : [null];
    return {
      template,
      location,
      cursor: cursorsByLocationId.get(location.id)?.[0],
      equipmentIds: isActive ? equipmentIds : [],
      assigneeId: assignee && canAccessLocation(assignee, location.id) ? assignee.id : null,
      getTiming: dueDate => calculateTiming(dueDate, location.timeZone),
    };
  });
}
