import { InboxScreen } from '../../screens/inbox/InboxScreen';
import { ReminderPreferencesScreen } from '../../screens/inbox/ReminderPreferencesScreen';
import type { ScreenMap } from '../screen-map';

export type ReminderRoutes = {
  Inbox: undefined;
  ReminderPreferences: undefined;
};

export const REMINDER_SCREENS: ScreenMap<ReminderRoutes> = {
  Inbox: InboxScreen,
  ReminderPreferences: ReminderPreferencesScreen,
};
