import {
  completeDashboardLayout,
  DASHBOARD_CARD_IDS,
  dashboardLayoutSchema,
} from './dashboard-layout';

test('cards that a saved layout does not list follow it, visible', () => {
  const savedCard = { id: 'outOfRange', hidden: true };
  const otherIds = DASHBOARD_CARD_IDS.filter(id => id !== savedCard.id);
  expect(completeDashboardLayout([savedCard])).toEqual([
    savedCard,
    ...otherIds.map(id => ({ id, hidden: false })),
  ]);
});

test('a layout that repeats a card is invalid', () => {
  const layout = [{ id: 'overdue' }, { id: 'overdue' }];
  expect(dashboardLayoutSchema.safeParse(layout).success).toBe(false);
});
