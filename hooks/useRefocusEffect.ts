import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** Calls `effect`, which must be memoized, when a screen that stayed mounted regains focus. */
export function useRefocusEffect(effect: () => unknown): void {
  const wasBlurredRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (wasBlurredRef.current) effect();
      return () => {
        wasBlurredRef.current = true;
      };
    }, [effect]),
  );
}
