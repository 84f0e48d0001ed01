import { screen } from '@testing-library/react-native';
import { FAKE_USERS } from '../../dev/fake-api/seed-tables';
import { setUpScreenDriver } from '../../test/support/screen-driver';

const app = setUpScreenDriver();

beforeEach(async () => {
  await app.open(FAKE_USERS.manager);
  await app.press('More', 'tab');
  await app.press('Services');
  await app.press('Add service');
});

test('saving without a category asks for a choice', async () => {
  await app.press('Save service');
  expect(screen.getAllByRole('alert')[0]).toHaveTextContent('Choose the kind of service');
});

test('saving with a blank custom category asks for its text', async () => {
  await app.press('Service: Choose');
  await app.fillField('Search', 'Other');
  await app.press('Other', 'radio');
  await app.press('Save service');
  expect(screen.getAllByRole('alert')[0]).toHaveTextContent('Enter the kind of service');
});
