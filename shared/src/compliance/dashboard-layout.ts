import { z } from 'zod';

export const DASHBOARD_CARD_IDS = [
  'compliance',
  'overdue',
  'dueToday',
  'upcoming',
  'expiringDocuments',
  'locations',
  'outOfRange',
] as const;

export const dashboardLayoutSchema = z
  .array(z.object({ id: z.enum(DASHBOARD_CARD_IDS), hidden: z.boolean().default(false) }))
  .max(DASHBOARD_CARD_IDS.length);
export type DashboardLayout = z.output<typeof dashboardLayoutSchema>;
