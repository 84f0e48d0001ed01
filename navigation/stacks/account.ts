import type { ScreenMap } from '../screen-map';

export type AccountRoutes = {
  Team: undefined;
  Settings: undefined;
};

export const ACCOUNT_SCREENS: ScreenMap<AccountRoutes> = {};
