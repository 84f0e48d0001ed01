import { useLocations } from './useLocations';

/** The `locationId` of a new record: null under "All locations" when there are several. */
export function useDefaultLocationId(): string | null {
  const { locations, selectedLocation } = useLocations();
  const onlyLocation = locations.length === 1 ? locations[0] : undefined;
  return (selectedLocation ?? onlyLocation)?.id ?? null;
}
