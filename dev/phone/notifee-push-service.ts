import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import axios from 'axios';
import { Platform } from 'react-native';
import type { PushNotification, PushService } from '../../services/push-service';
import { CaughtPushFeed } from '../push/caught-push-feed';

const ANDROID_CHANNEL = { id: 'reminders', name: 'Reminders', importance: AndroidImportance.HIGH };

function toPushNotification({ title = '', body = '', data = {} }: Notification): PushNotification {
  return { title, body, data: data as PushNotification['data'] };
}

/** Shows the dev server's pushes as system notifications while the app's JavaScript is running. */
export function createNotifeePushService(apiUrl: string): PushService {
  const feed = new CaughtPushFeed(axios.create({ baseURL: apiUrl }));

  async function handleNotifeeEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS && detail.notification)
      feed.reportOpened(toPushNotification(detail.notification));
  }

  async function reportInitialNotification(): Promise<void> {
    const initial = await notifee.getInitialNotification();
    if (initial) feed.reportOpened(toPushNotification(initial.notification));
  }

  notifee.onForegroundEvent(handleNotifeeEvent);
  notifee.onBackgroundEvent(handleNotifeeEvent);

  return {
    async register() {
      const { authorizationStatus } = await notifee.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED ? feed.token : null;
    },

    onMessage(callback) {
      // iOS reports the notification that launched the app as a foreground event instead.
      if (Platform.OS === 'android') void reportInitialNotification();
      return feed.subscribe(callback);
    },

    async showLocal({ title, body, data }) {
      const channelId = await notifee.createChannel(ANDROID_CHANNEL);
      await notifee.displayNotification({
        title,
        body,
        data,
        android: { channelId, pressAction: { id: 'default' } },
      });
    },
  };
}
