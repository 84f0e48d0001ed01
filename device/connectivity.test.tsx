import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';
import { createConnectivity } from './connectivity';

// NetInfo's own JavaScript runs in these tests. Only its native module and `fetch` are replaced.
jest.mock('@react-native-community/netinfo', () => {
  jest.requireActual('react-native').NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    getCurrentState: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('@react-native-community/netinfo');
});

const WIFI = { type: 'wifi', isConnected: true };
const NO_NETWORK = { type: 'none', isConnected: false };

const fetchMock = jest.spyOn(globalThis, 'fetch');
const mockServerUp = () => fetchMock.mockResolvedValue({ ok: true });
const mockServerUnreachable = () =>
  fetchMock.mockRejectedValue(new Error('Network request failed'));

async function startConnectivity(networkState) {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(networkState);
  const connectivity = createConnectivity('https://sidetowel.example');
  const states = [];
  const unsubscribe = connectivity.subscribe(isOnline => states.push(isOnline));
  await jest.advanceTimersByTimeAsync(0);
  return { connectivity, states, unsubscribe };
}

async function emitNetworkChange(networkState) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', networkState);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  mockServerUp();
});

afterEach(() => jest.clearAllTimers());

test("only the server's /health is probed", async () => {
  await startConnectivity(WIFI);
  const urls = new Set(fetchMock.mock.calls.map(([url]) => url));
  expect([...urls]).toEqual(['https://sidetowel.example/health']);
});

test('a pending probe is not reported as offline', async () => {
  const { states } = await startConnectivity(WIFI);
  expect(states).toEqual([true]);
});

test('a failing health check is offline', async () => {
  fetchMock.mockResolvedValue({ ok: false });
  const { states } = await startConnectivity(WIFI);
  expect(states).toEqual([false]);
});

test('joining a network is reported without waiting for a timer', async () => {
  const { states } = await startConnectivity(NO_NETWORK);
  await emitNetworkChange(WIFI);
  expect(states).toEqual([false, true]);
});

test('a restored uplink is reported by the next probe', async () => {
  mockServerUnreachable();
  const { states } = await startConnectivity(WIFI);
  mockServerUp();
  await jest.advanceTimersByTimeAsync(3_000);
  expect(states).toEqual([false, true]);
});

test("a successful probe overrides Android's verdict that there is no internet", async () => {
  const { states } = await startConnectivity(WIFI);
  await emitNetworkChange({ ...WIFI, isInternetReachable: false });
  expect(states.at(-1)).toBe(true);
});

test('a reconnect in the background is reported on return to the foreground', async () => {
  const { states } = await startConnectivity(NO_NETWORK);
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(WIFI);
  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;
  onAppStateChange('active');
  await jest.advanceTimersByTimeAsync(0);
  expect(states).toEqual([false, true]);
});

test('a late subscriber receives the current state', async () => {
  const { connectivity } = await startConnectivity(WIFI);
  const listener = jest.fn();
  connectivity.subscribe(listener);
  expect(listener.mock.calls).toEqual([[true]]);
});

test('an unsubscribed listener is not called', async () => {
  const { states, unsubscribe } = await startConnectivity(WIFI);
  unsubscribe();
  await emitNetworkChange(NO_NETWORK);
  expect(states).toEqual([true]);
});
