import type { ScreenMap } from '../screen-map';

export type VendorRoutes = {
  FindVendor: undefined;
};

export const VENDOR_SCREENS: ScreenMap<VendorRoutes> = {};
