import { FindVendorScreen } from '../../screens/vendors/FindVendorScreen';
import { VendorDetailScreen } from '../../screens/vendors/VendorDetailScreen';
import { VendorFormScreen } from '../../screens/vendors/VendorFormScreen';
import type { ScreenMap } from '../screen-map';

export type VendorRoutes = {
  /** Without parameters, it lists every category for the location that the switcher shows. */
  FindVendor: { category: string; locationId: string } | undefined;
  VendorDetail: { vendorId: string };
  /** `isForService` returns the new vendor to the service form that opened this one. */
  VendorForm: { vendorId?: string; category?: string; locationId?: string; isForService?: boolean };
};

export const VENDOR_SCREENS: ScreenMap<VendorRoutes> = {
  FindVendor: FindVendorScreen,
  VendorDetail: VendorDetailScreen,
  VendorForm: VendorFormScreen,
};
