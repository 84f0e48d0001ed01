import type { Location } from '@sidetowel/shared';
import type { Option } from '../sheets/OptionSheet';

/** An archived location is listed only while it is among `selectedIds`. */
export function listLocationOptions(
  locations: Iterable<Location>,
  selectedIds: string[] = [],
): Option<string>[] {
  return [...locations]
    .filter(({ id, archived }) => !archived || selectedIds.includes(id))
    .map(({ id, name, city, archived }) => ({
      value: id,
      label: name,
      description: archived ? 'Archived' : city,
    }));
}
