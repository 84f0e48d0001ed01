import type { AxiosInstance } from 'axios';
import type { Unsubscribe } from '../../services/device';
import { ignoreFailure } from '../../services/json-storage';
import { ListenerSet } from '../../services/listener-set';
import type { PushEvent, PushNotification } from '../../services/push-service';
import { CAUGHT_MESSAGES_PATH, type CaughtMessage } from '../caught-message';

const PUSH_POLL_INTERVAL_MS = 2000;

/** Stands in for a push network by polling the pushes that the dev server has caught. */
export class CaughtPushFeed {
  /** New on each launch, so that a restart does not replay earlier pushes. */
  readonly token = `dev-${Math.random().toString(36).slice(2)}`;

  private readonly listeners = new ListenerSet<PushEvent>();
  private receivedCount = 0;

  constructor(private readonly http: AxiosInstance) {}

  subscribe(listener: (event: PushEvent) => void): Unsubscribe {
    const unsubscribe = this.listeners.subscribe(listener);
    const interval = setInterval(() => ignoreFailure(this.fetchPushes()), PUSH_POLL_INTERVAL_MS);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }

  reportOpened(notification: PushNotification): void {
    this.listeners.notify({ ...notification, wasOpened: true });
  }

  private async fetchPushes(): Promise<void> {
    // The timeout keeps responses in order.
    const response = await this.http.get<CaughtMessage[]>(CAUGHT_MESSAGES_PATH, {
      timeout: PUSH_POLL_INTERVAL_MS,
    });
    const pushes = response.data.filter(message => message.to === this.token);
    const newPushes = pushes.slice(this.receivedCount);
    this.receivedCount = pushes.length;
    for (const { title, text: body, data = {} } of newPushes) {
      console.log('Push received', { title, body, data });
      this.listeners.notify({ title, body, data, wasOpened: false });
    }
  }
}
