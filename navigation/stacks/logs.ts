import type { ScreenMap } from '../screen-map';

export type LogRoutes = {
  /** The 30-day chart of one temperature item, up to the day of the run. */
  ReadingChart: { runId: string; itemId: string };
};

export const LOG_SCREENS: ScreenMap<LogRoutes> = {};
