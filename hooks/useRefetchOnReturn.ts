import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/** Refetches when a screen regains focus. A tab stays mounted, so it gets no refetch on mount. */
export function useRefetchOnReturn({ refetch }: { refetch(): unknown }): void {
  const isFocused = useIsFocused();
  const wasFocusedRef = useRef(isFocused);

  useEffect(() => {
    if (isFocused && !wasFocusedRef.current) refetch();
    wasFocusedRef.current = isFocused;
  }, [isFocused, refetch]);
}
