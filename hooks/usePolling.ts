import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';

/** Query options that poll while the screen is focused and the app is in the foreground. */
export function usePolling(intervalMs = 30_000) {
  const [pollingInterval, setPollingInterval] = useState(intervalMs);

  // `useIsFocused` would render this screen again before a navigation could be painted.
  useFocusEffect(
    useCallback(() => {
      startTransition(() => setPollingInterval(intervalMs));
      return () => startTransition(() => setPollingInterval(0));
    }, [intervalMs]),
  );

  return { pollingInterval, skipPollingIfUnfocused: true };
}
