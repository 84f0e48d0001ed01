import { DeleteLocationScreen } from '../../screens/locations/DeleteLocationScreen';
import { LocationFormScreen } from '../../screens/locations/LocationFormScreen';
import { LocationsScreen } from '../../screens/locations/LocationsScreen';
import type { ScreenMap } from '../screen-map';

export type LocationRoutes = {
  Locations: undefined;
  LocationForm: { locationId: string } | undefined;
  DeleteLocation: { locationId: string; name: string };
};

export const LOCATION_SCREENS: ScreenMap<LocationRoutes> = {
  Locations: LocationsScreen,
  LocationForm: LocationFormScreen,
  DeleteLocation: DeleteLocationScreen,
};
