import { z } from 'zod';

/** In the default order. */
export const DASHBOARD_CARD_IDS = [
  'compliance',
  'overdue',
  'dueToday',
  'upcoming',
  'expiringDocuments',
  'locations',
  'outOfRange',
] as const;
export type DashboardCardId = (typeof DASHBOARD_CARD_IDS)[number];

const duplicateMessage = 'List each card once';

export const dashboardLayoutSchema = z
  .array(z.object({ id: z.enum(DASHBOARD_CARD_IDS), hidden: z.boolean().default(false) }))
  .max(DASHBOARD_CARD_IDS.length, duplicateMessage)
  .refine(cards => new Set(cards.map(card => card.id)).size === cards.length, duplicateMessage);
export type DashboardLayout = z.output<typeof dashboardLayoutSchema>;

/** Appends the cards that a saved layout does not list, as visible. */
export function completeDashboardLayout(savedLayout: DashboardLayout | null): DashboardLayout {
  const savedCards = savedLayout ?? [];
  const missingIds = DASHBOARD_CARD_IDS.filter(id => !savedCards.some(card => card.id === id));
  return [...savedCards, ...missingIds.map(id => ({ id, hidden: false }))];
}
