import type { ScreenMap } from '../screen-map';

export type FacilityRoutes = {
  EquipmentList: undefined;
  EquipmentDetail: { equipmentId: string };
  Services: undefined;
  ServiceDetail: { serviceId: string };
  Documents: { status?: 'expiring' | 'expired' } | undefined;
  DocumentDetail: { documentId: string };
};

export const FACILITY_SCREENS: ScreenMap<FacilityRoutes> = {};
