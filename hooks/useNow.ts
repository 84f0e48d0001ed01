import { MINUTE_MS } from '@sidetowel/shared';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Epoch milliseconds. Updates on the minute, which is when every status changes. */
export function useNow(): number {
  const [now, setNow] = useState(() => Date.now());

  useEffect(() => {
    // Not a transition: FlashList mutates its layout while rendering, so an interrupted render
    // with another row count leaves it with indexes that are out of bounds.
    const updateNow = () => setNow(Date.now());
    const timeout = setTimeout(updateNow, MINUTE_MS - (Date.now() % MINUTE_MS));
    // Timers do not run while the app is in the background.
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearTimeout(timeout);
      subscription.remove();
    };
  }, [now]);

  return now;
}
