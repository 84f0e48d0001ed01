import { screen } from '@testing-library/react-native';
import { setUpScreenDriver } from './test/support/screen-driver';

const app = setUpScreenDriver();

test('a submitted run reaches the API', async () => {
  await app.openTask();
  await app.pressKeys('38');
  await app.press('Submit');

  expect(screen.getByText(/Synced/)).toBeOnTheScreen();
  expect(app.api.tables['task-runs']).toMatchObject([{ answers: [{ value: 38 }] }]);
});
