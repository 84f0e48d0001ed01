import { Linking } from 'react-native';
import { links } from './links';

const INVITE_URL = 'sidetowel://invite/abc';

beforeEach(() => {
  jest.clearAllMocks();
  Linking.getInitialURL.mockResolvedValue(null);
});

test('openUrl resolves to false when no app handles the URL', async () => {
  Linking.canOpenURL.mockResolvedValue(false);
  expect(await links.openUrl('tel:+13125550100')).toBe(false);
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('a cancelled call confirmation still counts as opened', async () => {
  Linking.canOpenURL.mockResolvedValue(true);
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
  expect(await links.openUrl('tel:+13125550100')).toBe(true);
});

test('a subscriber receives the launch URL', async () => {
  Linking.getInitialURL.mockResolvedValue(INVITE_URL);
  expect(await new Promise(resolve => links.subscribe(resolve))).toBe(INVITE_URL);
});

test('a subscriber receives a URL that is opened later', () => {
  const listener = jest.fn();
  links.subscribe(listener);
  const [, onUrl] = Linking.addEventListener.mock.lastCall;
  onUrl({ url: INVITE_URL });
  expect(listener.mock.calls).toEqual([[INVITE_URL]]);
});

test('the launch URL is not delivered after unsubscribing', async () => {
  Linking.getInitialURL.mockResolvedValue(INVITE_URL);
  const listener = jest.fn();
  const unsubscribe = links.subscribe(listener);
  unsubscribe();
  await Linking.getInitialURL();
  expect(listener).not.toHaveBeenCalled();
});
