import { screen } from '@testing-library/react-native';
import { FAKE_USERS } from '../../dev/fake-api/seed-tables';
import { setUpScreenDriver } from '../../test/support/screen-driver';

const app = setUpScreenDriver();

test('the photo viewer closes when the system viewer fails, so that the error is visible', async () => {
  app.device.viewFile = () => Promise.reject(new Error('No viewer is installed'));
  await app.open(FAKE_USERS.manager);
  await app.press('More', 'tab');
  await app.press('Documents');
  await app.press('Add document');
  await app.press('Add a photo, video or file');
  await app.pressInSheet('Take a photo');
  await app.press('Open photo.jpg');
  await app.press('Zoom or share');

  expect(screen.getByText('No app on this device can open this file.')).toBeVisible();
  expect(screen.queryByText('Zoom or share')).toBeNull();
});
