import type { DayRange } from '@sidetowel/shared';
import { useState } from 'react';

/** More columns than this are too narrow to read or tap on a phone. */
const MAX_VISIBLE_COLUMNS = 7;

export interface GridColumn {
  period: DayRange;
  periodIndex: number;
}

export type GridColumns = ReturnType<typeof useGridColumns>;

/** Pages through `periods`. Page 0 holds the latest ones. */
export function useGridColumns(periods: DayRange[]) {
  const [pageIndex, setPageIndex] = useState(0);
  const endIndex = periods.length - pageIndex * MAX_VISIBLE_COLUMNS;
  const startIndex = Math.max(0, endIndex - MAX_VISIBLE_COLUMNS);
  const allColumns = periods.map((period, periodIndex): GridColumn => ({ period, periodIndex }));
  return {
    columns: allColumns.slice(startIndex, endIndex),
    hasEarlierPage: startIndex > 0,
    hasLaterPage: pageIndex > 0,
    showEarlierPage: () => setPageIndex(pageIndex + 1),
    showLaterPage: () => setPageIndex(pageIndex - 1),
  };
}
