import type { AxiosInstance } from 'axios';
import type { PushService } from '../../services/push-service';
import { CaughtPushFeed } from '../push/caught-push-feed';

/**
 * Receives the dev server's pushes. `isAllowed` stands in for the phone's permission prompt; the
 * browser asks for its own permission when it first shows a notification.
 */
export function createBrowserPushService(http: AxiosInstance, isAllowed: boolean): PushService {
  const feed = new CaughtPushFeed(http);

  return {
    register: async () => (isAllowed ? feed.token : null),

    onMessage: callback => feed.subscribe(callback),

    async showLocal({ title, body, data }) {
      if ((await Notification.requestPermission()) !== 'granted') return;
      new Notification(title, { body }).addEventListener('click', () => {
        window.focus();
        feed.reportOpened({ title, body, data });
      });
    },
  };
}
