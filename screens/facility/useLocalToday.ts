import { getLocalDate, type CalendarDate } from '@sidetowel/shared';
import { useLocations } from '../../hooks/useLocations';
import { useNow } from '../../hooks/useNow';

/** Returns a lookup of today's date by location. Without a location, it uses the first one. */
export function useLocalToday(): (locationId: string | null) => CalendarDate {
  const now = useNow();
  const { locations, locationsById } = useLocations();
  return locationId => {
    const location = locationId ? locationsById.get(locationId) : locations[0];
    return getLocalDate(now, location?.timeZone ?? 'UTC');
  };
}
