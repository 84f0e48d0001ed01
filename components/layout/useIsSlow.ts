import { useDebouncedValue } from '../../hooks/useDebouncedValue';

/** Requests faster than this show no indicator, so that the screen does not flicker. */
const SLOW_REQUEST_MS = 800;

export function useIsSlow(isPending: boolean): boolean {
  return useDebouncedValue(isPending, SLOW_REQUEST_MS, false) && isPending;
}
