import { LocationFormScreen } from '../../screens/locations/LocationFormScreen';
import type { ScreenMap } from '../screen-map';

export type LocationRoutes = {
  Locations: undefined;
  LocationForm: { locationId: string } | undefined;
};

export const LOCATION_SCREENS: ScreenMap<LocationRoutes> = {
  LocationForm: LocationFormScreen,
};
