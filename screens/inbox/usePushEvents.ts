import { MINUTE_MS, reminderLinkSchema } from '@sidetowel/shared';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import { ignoreFailure } from '../../services/json-storage';
import type { PushEvent } from '../../services/push-service';
import { api } from '../../store/api';
import { useOpenReminderLink } from './useOpenReminderLink';
import { usePushRegistration } from './usePushRegistration';

const REGISTRATION_RETRY_DELAY_MS = MINUTE_MS;

/** Registers this device for the signed-in user's pushes, and handles each one. */
export function usePushEvents(): void {
  const { pushService } = useServices();
  const dispatch = useAppDispatch();
  const openLink = useOpenReminderLink();
  const { registerPush, hasFailed } = usePushRegistration();

  useEffect(() => {
    void registerPush();
  }, [registerPush]);

  useEffect(() => {
    if (!hasFailed) return;
    const interval = setInterval(() => registerPush(), REGISTRATION_RETRY_DELAY_MS);
    return () => clearInterval(interval);
  }, [hasFailed, registerPush]);

  const handlePushEvent = useEffectEvent(({ wasOpened, ...notification }: PushEvent) => {
    dispatch(api.util.invalidateTags(['Reminder']));
    if (wasOpened) {
      const link = reminderLinkSchema.safeParse(notification.data).data;
      if (link) openLink(link);
    } else if (pushService && AppState.currentState !== 'active') {
      // In the foreground, the refetched summary shows the app's own banner instead.
      void ignoreFailure(pushService.showLocal(notification));
    }
  });

  useEffect(() => pushService?.onMessage(event => handlePushEvent(event)), [pushService]);
}
