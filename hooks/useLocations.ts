import type { Location } from '@sidetowel/shared';
import { useMemo } from 'react';
import { locationsApi } from '../store/endpoints/locations';
import { ALL_LOCATIONS } from '../store/session-slice';
import { useAppSelector } from './useStore';
import { useUser } from './useUser';

export interface Locations {
  /** The active locations that the user can access, by name. */
  locations: Location[];
  /** Includes archived locations, which old records still refer to. */
  locationsById: Map<string, Location>;
  /** Undefined under "All locations". */
  selectedLocation: Location | undefined;
  selectionLabel: string;
}

const selectLocationsQuery = locationsApi.endpoints.listLocations.select();

export function useLocations(): Locations {
  const isOwner = useUser().role === 'owner';
  const allLocations = useAppSelector(state => selectLocationsQuery(state).data);
  const selection = useAppSelector(state => state.session.locationSelection);

  return useMemo(() => {
    const locations = allLocations?.filter(location => !location.archived) ?? [];
    const defaultsToAll = isOwner && (selection === ALL_LOCATIONS || locations.length > 1);
    const selectedLocation =
      locations.find(({ id }) => id === selection) ?? (defaultsToAll ? undefined : locations[0]);
    return {
      locations,
      locationsById: new Map(allLocations?.map(location => [location.id, location])),
      selectedLocation,
      selectionLabel: selectedLocation?.name ?? (isOwner ? 'All locations' : 'No location'),
    };
  }, [allLocations, isOwner, selection]);
}
