import { useScaledWidth } from '../../hooks/useScaledWidth';

/** Below this scaled width, a word such as "documents" no longer fits in half a row. */
const MIN_WIDTH_FOR_TWO_COLUMNS = 240;

export function useHasTwoColumns(): boolean {
  return useScaledWidth() >= MIN_WIDTH_FOR_TWO_COLUMNS;
}
