import { MINUTE_MS } from '@sidetowel/shared';
import { screen } from '@testing-library/react-native';
import { createValidationFault, FAULTS } from '../../dev/fake-api/faults';
import { setUpScreenDriver } from '../../test/support/screen-driver';

const app = setUpScreenDriver();

const listRunRequests = () => app.api.listRequests('POST', '/task-runs');

test('a run submitted offline is listed with why it waits', async () => {
  await app.openTask();
  await app.setOnline(false);
  await app.submitReading('38');
  await app.press('Offline. 1 run is saved on this phone.');
  expect(screen.getByText('Pending sync')).toBeOnTheScreen();
  expect(screen.getByText(/sent when the signal returns/)).toBeOnTheScreen();
});

describe('a run whose five retries have failed', () => {
  beforeEach(async () => {
    await app.openTask();
    app.api.setFault(FAULTS.serverError);
    await app.submitReading('38');
    await app.advanceTime(31_000);
    app.api.clearFaults();
  });

  test('shows as failed', () => {
    expect(listRunRequests()).toHaveLength(6);
    expect(screen.getByText('Sync failed')).toBeOnTheScreen();
  });

  test('is sent by Retry', async () => {
    await app.press('Retry');
    expect(screen.getByText(/Synced/)).toBeOnTheScreen();
  });

  test('is sent on return to the foreground', async () => {
    await app.changeAppState('active');
    expect(screen.getByText(/Synced/)).toBeOnTheScreen();
  });
});

describe('a run that the server refused', () => {
  const REASON = 'Check this reading';

  beforeEach(async () => {
    await app.openTask();
    app.api.setFault(createValidationFault({ 'answers.0.value': REASON }), '/task-runs');
    await app.submitReading('38');
    app.api.clearFaults();
    await app.advanceTime(MINUTE_MS);
    await app.press(/1 run failed to sync/);
  });

  test('stays readable with the reason', async () => {
    await app.press('Walk-in cooler temp');
    expect(screen.getByText(new RegExp(REASON))).toBeOnTheScreen();
    expect(screen.getByText('38 °F')).toBeOnTheScreen();
  });

  test('shows the field error beside its item while it is fixed', async () => {
    await app.press('Fix');
    expect(screen.getByRole('button', { name: 'Walk-in cooler' })).toHaveTextContent(
      new RegExp(REASON),
    );
  });

  test('keeps its id and submitted time once fixed', async () => {
    const { id, submittedAt } = listRunRequests()[0].body;
    await app.press('Fix');
    await app.press('Walk-in cooler');
    await app.submitReading('36');
    expect(app.api.tables['task-runs']).toMatchObject([
      { id, submittedAt, answers: [{ value: 36 }] },
    ]);
  });

  test('leaves its task open once discarded', async () => {
    await app.press('Discard');
    await app.pressInSheet('Discard');
    await app.press('Back');
    expect(screen.getByRole('heading', { name: 'Due today' })).toBeOnTheScreen();
  });
});
