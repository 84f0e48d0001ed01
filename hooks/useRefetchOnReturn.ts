import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** Refetches when a screen regains focus. A tab stays mounted, so it gets no refetch on mount. */
export function useRefetchOnReturn({ refetch }: { refetch(): unknown }): void {
  const wasBlurredRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (wasBlurredRef.current) refetch();
      return () => {
        wasBlurredRef.current = true;
      };
    }, [refetch]),
  );
}
