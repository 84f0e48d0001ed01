import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReminderLink } from '@sidetowel/shared';
import { useLocations } from '../../hooks/useLocations';
import { useMarkRemindersReadMutation } from '../../store/endpoints/reminders';
import { getReminderRoute } from './reminder-route';

/** Returns a function that opens what a banner or a push refers to and marks its reminders read. */
export function useOpenReminderLink(): (link: ReminderLink) => void {
  const navigation = useNavigation();
  const { locationsById } = useLocations();
  const [markRead] = useMarkRemindersReadMutation();

  return link => {
    const location = link.locationId ? locationsById.get(link.locationId) : undefined;
    const { name, params } = getReminderRoute(link, location?.name);
    // `navigate` would reuse a current screen of the same name and discard its state.
    navigation.dispatch(StackActions.push(name, params));
    // The inbox needs them unread, to show which reminders are the new ones.
    if (name !== 'Inbox') void markRead({ from: link.createdAt, through: link.createdAt });
  };
}
