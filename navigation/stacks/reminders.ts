import type { ScreenMap } from '../screen-map';

export type ReminderRoutes = {
  Inbox: undefined;
  ReminderPreferences: undefined;
};

export const REMINDER_SCREENS: ScreenMap<ReminderRoutes> = {};
