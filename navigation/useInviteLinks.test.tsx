import { act, screen } from '@testing-library/react-native';
import { setUpScreenDriver } from '../test/support/screen-driver';

const app = setUpScreenDriver();

async function receiveLink(url) {
  await app.launch();
  act(() => app.device.receiveLink(url));
  await app.advanceTime();
}

test('an invite link that arrives while the app is open shows its invite', async () => {
  await receiveLink('sidetowel://invite/7K2M9QX4B01T');
  expect(screen.getByText('Your invite')).toBeOnTheScreen();
  expect(app.api.listRequests('POST', '/auth/invite/preview')).toMatchObject([
    { body: { token: '7K2M9QX4B01T' } },
  ]);
});

test('another link is ignored', async () => {
  await receiveLink('sidetowel://inbox');
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
