import type { Unsubscribe } from './device';

export interface PushNotification {
  title: string;
  body: string;
  data: Record<string, string>;
}

export interface PushEvent extends PushNotification {
  /** False when the push has just arrived; true when the user has opened its notification. */
  wasOpened: boolean;
}

export interface PushService {
  /** Resolves to this device's push token, or to null when the user refuses notifications. */
  register(): Promise<string | null>;
  onMessage(callback: (event: PushEvent) => void): Unsubscribe;
  /** Shows a system notification. */
  showLocal(notification: PushNotification): Promise<void>;
}
