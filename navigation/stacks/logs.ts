import type { ReadingHistoryQuery } from '@sidetowel/shared';
import { ReadingChartScreen } from '../../screens/logs/ReadingChartScreen';
import type { ScreenMap } from '../screen-map';

export type LogRoutes = {
  /** The 30-day chart of one temperature item, up to the day of the run. */
  ReadingChart: ReadingHistoryQuery;
};

export const LOG_SCREENS: ScreenMap<LogRoutes> = { ReadingChart: ReadingChartScreen };
