import type { ComplianceQuery } from '@sidetowel/shared';
import { ComplianceScreen } from '../../screens/compliance/ComplianceScreen';
import { LocationGridScreen } from '../../screens/compliance/LocationGridScreen';
import { DashboardLayoutScreen } from '../../screens/dashboard/DashboardLayoutScreen';
import type { ScreenMap } from '../screen-map';

export type ComplianceRoutes = {
  /** Without `locationId`, it starts on every location that the user can access. */
  Compliance: { locationId?: string } | undefined;
  LocationGrid: Pick<ComplianceQuery, 'days'>;
  DashboardLayout: undefined;
};

export const COMPLIANCE_SCREENS: ScreenMap<ComplianceRoutes> = {
  Compliance: ComplianceScreen,
  LocationGrid: LocationGridScreen,
  DashboardLayout: DashboardLayoutScreen,
};
