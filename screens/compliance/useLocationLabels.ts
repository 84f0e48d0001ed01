import { useLocations } from '../../hooks/useLocations';
import { useUser } from '../../hooks/useUser';

/** Returns a function that names a location, or all of the user's locations for undefined. */
export function useLocationLabels() {
  const { role } = useUser();
  const { locationsById } = useLocations();

  return function getLocationLabel(locationId: string | undefined): string {
    if (locationId) return locationsById.get(locationId)?.name ?? 'Location';
    return role === 'owner' ? 'All locations' : 'Your locations';
  };
}
