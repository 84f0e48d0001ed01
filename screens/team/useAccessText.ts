import { describeLocationAccess, type Access } from '@sidetowel/shared';
import { useLocations } from '../../hooks/useLocations';

/** Names the locations of `access`, and counts those that the signed-in user cannot see. */
export function useAccessText({ role, locationIds }: Access): string {
  const { locationsById } = useLocations();
  const names = locationIds.flatMap(id => locationsById.get(id)?.name ?? []).sort();
  const hiddenCount = locationIds.length - names.length;
  const text = describeLocationAccess(role, names);
  return hiddenCount > 0 ? `${text} and ${hiddenCount} more` : text;
}
