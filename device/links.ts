import { Linking } from 'react-native';
import type { Links } from '../services/device';
import { ignoreFailure } from '../services/json-storage';

export const links: Links = {
  async openUrl(url) {
    if (!(await Linking.canOpenURL(url))) return false;
    // iOS rejects when the user cancels its confirmation of a call.
    await ignoreFailure(Linking.openURL(url));
    return true;
  },

  openAppSettings: () => Linking.openSettings(),

  subscribe(listener) {
    let isSubscribed = true;
    void Linking.getInitialURL().then(url => {
      if (url && isSubscribed) listener(url);
    });
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },
};
