import type { ScreenMap } from '../screen-map';

export type ComplianceRoutes = {
  Compliance: undefined;
};

export const COMPLIANCE_SCREENS: ScreenMap<ComplianceRoutes> = {};
