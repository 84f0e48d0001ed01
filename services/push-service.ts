import type { Unsubscribe } from './device';

export interface PushNotification {
  title: string;
  body: string;
  data: Record<string, string>;
}

export interface PushService {
  /** Resolves to this device's push token, or to null when the user refuses notifications. */
  register(): Promise<string | null>;
  onMessage(callback: (notification: PushNotification) => void): Unsubscribe;
  showLocal(notification: PushNotification): Promise<void>;
}
