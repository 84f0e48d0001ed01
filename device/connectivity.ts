import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { REQUEST_TIMEOUT_MS } from '../services/api-client';
import { API_PATHS } from '../services/api-paths';
import type { Connectivity } from '../services/device';
import { ListenerSet } from '../services/listener-set';

const OFFLINE_PROBE_INTERVAL_MS = 3_000;
const ONLINE_PROBE_INTERVAL_MS = 60_000;

/** Online means that the server answers `/health`, so Wi-Fi without an uplink counts as offline. */
export function createConnectivity(apiUrl: string): Connectivity {
  const changes = new ListenerSet();
  let isOnline: boolean | undefined;

  function setIsOnline(value: boolean) {
    if (value === isOnline) return;
    isOnline = value;
    changes.notify();
  }

  // This must precede the first listener, which would otherwise probe NetInfo's default address.
  NetInfo.configure({
    reachabilityUrl: apiUrl + API_PATHS.health,
    reachabilityShortTimeout: OFFLINE_PROBE_INTERVAL_MS,
    reachabilityLongTimeout: ONLINE_PROBE_INTERVAL_MS,
    reachabilityRequestTimeout: REQUEST_TIMEOUT_MS,
    useNativeReachability: false,
    async reachabilityTest(response) {
      // A network event on Android carries the system's own verdict, and NetInfo does not correct
      // it when the next probe has the same result as the previous one.
      setIsOnline(response.ok);
      return response.ok;
    },
  });

  NetInfo.addEventListener(({ isInternetReachable }) => {
    // The value is not a boolean while a probe is pending.
    if (typeof isInternetReachable === 'boolean') setIsOnline(isInternetReachable);
  });

  // iOS does not deliver network changes that happen while the app is in the background.
  AppState.addEventListener('change', state => {
    if (state === 'active') void NetInfo.refresh();
  });

  return {
    subscribe(listener) {
      function notifyListener() {
        if (isOnline !== undefined) listener(isOnline);
      }
      notifyListener();
      return changes.subscribe(notifyListener);
    },
  };
}
