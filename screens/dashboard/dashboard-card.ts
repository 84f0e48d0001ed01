import type { Dashboard, DashboardCardId } from '@sidetowel/shared';

export interface DashboardCardProps {
  dashboard: Dashboard;
  /** Undefined under "All locations". */
  locationId: string | undefined;
}

export const CARD_TITLES: Record<DashboardCardId, string> = {
  compliance: 'Compliance',
  overdue: 'Overdue',
  dueToday: 'Due today',
  upcoming: 'Upcoming 7 days',
  expiringDocuments: 'Expiring documents',
  locations: 'Locations',
  outOfRange: 'Out of range',
};
