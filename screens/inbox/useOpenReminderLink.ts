import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReminderLink } from '@sidetowel/shared';
import { shallowEqual } from 'react-redux';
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
    const routes = navigation.getState()?.routes ?? [];
    const routeIndex = routes.findIndex(
      route => route.name === name && shallowEqual(route.params, params),
    );
    // `navigate` would reuse a current screen of the same name and discard its state. A screen that
    // is already open is not pushed again, since two forms of one task would share a run id.
    navigation.dispatch(
      routeIndex === -1
        ? StackActions.push(name, params)
        : StackActions.pop(routes.length - 1 - routeIndex),
    );
    // The inbox needs them unread, to show which reminders are the new ones.
    if (name !== 'Inbox') void markRead({ from: link.createdAt, through: link.createdAt });
  };
}
