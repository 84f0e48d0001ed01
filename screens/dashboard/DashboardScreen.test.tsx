import { createComplianceCounts } from '@sidetowel/shared';
import { screen } from '@testing-library/react-native';
import { createErrorFault } from '../../dev/fake-api/faults';
import { buildTask, FAKE_USERS } from '../../dev/fake-api/seed-tables';
import { setUpScreenDriver } from '../../test/support/screen-driver';
import { CARD_TITLES } from './dashboard-card';

const NO_COUNTS = createComplianceCounts(() => 0);

const app = setUpScreenDriver();

function stubDashboard(overrides = {}) {
  const data = {
    today: '2027-03-01',
    hasTasks: true,
    overdue: 0,
    dueToday: 0,
    upcoming: 0,
    expiringDocuments: 0,
    expiredDocuments: 0,
    compliancePercent: null,
    counts: NO_COUNTS,
    dailyCounts: Array(7).fill(NO_COUNTS),
    locations: [],
    outOfRangeReadings: [],
    ...overrides,
  };
  app.api.setFault({ type: 'reply', status: 200, data }, '/dashboard');
}

test('without counted tasks, compliance shows a dash', async () => {
  stubDashboard();
  await app.open(FAKE_USERS.owner);
  expect(screen.getByText('—')).toBeOnTheScreen();
});

test('the number of expired documents is beside the expiring count', async () => {
  stubDashboard({ expiringDocuments: 2, expiredDocuments: 1 });
  await app.open(FAKE_USERS.owner);
  expect(screen.getByLabelText('Expiring documents: 2 · 1 expired')).toBeOnTheScreen();
});

test('returning to the tab refetches', async () => {
  stubDashboard();
  await app.open(FAKE_USERS.owner);
  await app.press('More', 'tab');
  stubDashboard({ expiringDocuments: 1 });
  await app.press('Dashboard', 'tab');
  expect(screen.getByLabelText('Expiring documents: 1')).toBeOnTheScreen();
});

test('staff cannot customize the dashboard', async () => {
  stubDashboard();
  await app.open(FAKE_USERS.staff);
  expect(screen.getByText('Up next')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Customize dashboard')).not.toBeOnTheScreen();
});

test("Up next lists today's tasks before yesterday's overdue ones", async () => {
  stubDashboard();
  app.api.tables.tasks = [
    buildTask({ title: 'Check of February 28', dueDate: '2027-02-28' }),
    buildTask({ title: 'Check of March 1' }),
  ];
  await app.open(FAKE_USERS.staff);
  const titles = screen.getAllByText(/^Check of/).map(({ props }) => props.children);
  expect(titles).toEqual(['Check of March 1', 'Check of February 28']);
});

describe('customizing', () => {
  beforeEach(async () => {
    stubDashboard();
    await app.open(FAKE_USERS.owner);
    await app.press('Customize dashboard');
  });

  test('hiding every card leaves a button to choose cards', async () => {
    for (const title of Object.values(CARD_TITLES)) await app.press(title, 'checkbox');
    await app.press('Save layout');
    expect(screen.getByRole('button', { name: 'Choose cards' })).toBeOnTheScreen();
  });

  test('a failed save shows its cause and keeps the changes', async () => {
    app.api.setFault(createErrorFault(500, 'Server failure'), '/me');
    await app.press('Overdue', 'checkbox');
    await app.press('Save layout');
    expect(screen.getByText('Server failure')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Overdue' })).not.toBeChecked();
  });
});
