import { useIsFocused } from '@react-navigation/native';

/** Query options that poll while the screen is focused and the app is in the foreground. */
export function usePolling(intervalMs = 30_000) {
  return { pollingInterval: useIsFocused() ? intervalMs : 0, skipPollingIfUnfocused: true };
}
