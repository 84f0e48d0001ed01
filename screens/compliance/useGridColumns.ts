import type { DayRange } from '@sidetowel/shared';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

/** In a narrower window, seven columns would be under the minimum touch target of 44 points. */
const MIN_WIDTH_FOR_SEVEN_COLUMNS = 360;

export interface GridColumn {
  period: DayRange;
  periodIndex: number;
}

export type GridColumns = ReturnType<typeof useGridColumns>;

/** Pages back through `periods` from the latest. Every page is full, so two pages can overlap. */
export function useGridColumns(periods: DayRange[]) {
  const columnCount = useWindowDimensions().width < MIN_WIDTH_FOR_SEVEN_COLUMNS ? 6 : 7;
  const [pageIndex, setPageIndex] = useState(0);
  const startIndex = Math.max(0, periods.length - (pageIndex + 1) * columnCount);
  const endIndex = startIndex + columnCount;
  const allColumns = periods.map((period, periodIndex): GridColumn => ({ period, periodIndex }));
  const isDaily = periods.every(period => period.fromDayOffset === period.toDayOffset);
  return {
    columns: allColumns.slice(startIndex, endIndex),
    periodCount: periods.length,
    periodUnit: isDaily ? 'day' : 'week',
    hasEarlierPage: startIndex > 0,
    hasLaterPage: endIndex < periods.length,
    showEarlierPage: () => setPageIndex(pageIndex + 1),
    showLaterPage: () => setPageIndex(pageIndex - 1),
  } as const;
}
