import { useEffect } from 'react';
import { AppState } from 'react-native';
import { BellOffIcon } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { useAsyncAction } from '../../hooks/useFeedback';
import { useReminderSummary } from '../../hooks/useReminderSummary';
import { useServices } from '../../hooks/useServices';
import { usePushRegistration } from './usePushRegistration';

const FALLBACK_MESSAGE = 'The inbox and email still work.';

/** Says why this phone gets no push. It draws nothing when push works. */
export function PushStatusNotice() {
  const { links } = useServices().device;
  const summary = useReminderSummary();
  const { registerPush, registration, hasFailed } = usePushRegistration();
  const [openAppSettings] = useAsyncAction(() => links.openAppSettings());

  // The user may be returning from the system settings with the permission granted.
  useEffect(() => {
    if (registration !== 'refused') return;
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') void registerPush();
    });
    return () => subscription.remove();
  }, [registration, registerPush]);

  if (registration === 'unavailable' || summary?.canSendPush === false)
    return (
      <Notice
        icon={BellOffIcon}
        message={`Push notifications are not available in this version of Sidetowel. ${FALLBACK_MESSAGE}`}
      />
    );
  if (registration === 'refused')
    return (
      <Notice
        tone="warn"
        icon={BellOffIcon}
        message={`Notifications are turned off for Sidetowel on this phone. ${FALLBACK_MESSAGE}`}
        action={{ label: 'Open Settings', onPress: openAppSettings }}
      />
    );
  if (hasFailed)
    return (
      <Notice
        tone="warn"
        message="Push could not be set up on this phone. Check your connection."
        action={{ label: 'Try again', onPress: () => void registerPush() }}
      />
    );
  return null;
}
