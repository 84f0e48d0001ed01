import { previewSchedule, type Equipment, type Template } from '@sidetowel/shared';
import { useMemo } from 'react';
import { useLocations } from '../../../hooks/useLocations';
import { useNow } from '../../../hooks/useNow';
import { filterByIds, getEarliestToday } from '../template-locations';
import { toSchedule, type TemplateValues } from './template-form';

/** `preview` is null while the form has no location or no valid recurrence. */
export function useSchedulePreview(
  { recurrence, dueTime, locationIds, equipmentIds }: TemplateValues,
  equipment: Equipment[] | undefined,
  previous: Template | undefined,
) {
  const now = useNow();
  const { locations, locationsById } = useLocations();

  return useMemo(() => {
    const targetIds =
      equipmentIds.length > 0
        ? filterByIds(equipment ?? [], equipmentIds)
            .filter(piece => !piece.retired)
            .map(piece => piece.locationId)
        : locationIds;
    const targets = targetIds
      .flatMap(id => locationsById.get(id) ?? [])
      .filter(location => !location.archived);
    const hasTargets = targets.length > 0;
    const schedule = toSchedule({ recurrence, dueTime });
    return {
      taskLocations: [...new Set(targets)],
      today: getEarliestToday(hasTargets ? targets : locations, now),
      preview:
        schedule && hasTargets ? previewSchedule({ schedule, targets, previous, now }) : null,
    };
  }, [
    recurrence,
    dueTime,
    locationIds,
    equipmentIds,
    equipment,
    previous,
    locations,
    locationsById,
    now,
  ]);
}
