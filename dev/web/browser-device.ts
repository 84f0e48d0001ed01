import type { Connectivity, Device, FileReference, Links } from '../../services/device';
import { browserDownloads, browserFiles } from './browser-files';
import { pickBrowserFile } from './browser-picker';
import { browserStorage, browserTokenStorage } from './browser-storage';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { isAirplaneModeOn, PREVIEW_PARAMS } from './preview-settings';

const connectivity: Connectivity = {
  subscribe(listener) {
    const controller = new AbortController();
    const notifyListener = () => listener(navigator.onLine && !isAirplaneModeOn());
    for (const type of ['online', 'offline', 'storage'])
      addEventListener(type, notifyListener, { signal: controller.signal });
    notifyListener();
    return () => controller.abort();
  },
};

const links: Links = {
  /** A touch screen counts as a phone. A desktop browser counts as a device that cannot call. */
  async openUrl(url) {
    const canOpen = navigator.maxTouchPoints > 0;
    if (canOpen) window.open(url, '_top');
    return canOpen;
  },
  openAppSettings: async () => alert('On a phone, this opens the system settings for Sidetowel.'),
  subscribe(listener) {
    const link = PREVIEW_PARAMS.get('link');
    if (link) listener(`sidetowel://${link}`);
    return () => undefined;
  },
};

async function saveFile({ uri, name }: FileReference): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

export const browserDevice: Device = {
  storage: browserStorage,
  tokenStorage: browserTokenStorage,
  connectivity,
  files: browserFiles,
  downloads: browserDownloads,
  links,
  DateTimePicker: BrowserDateTimePicker,
  pickFile: pickBrowserFile,
  shareFile: saveFile,
  viewFile: saveFile,
  copyText: text => navigator.clipboard.writeText(text),
  createUuid: () => crypto.randomUUID(),
  hideSplashScreen: () => Promise.resolve(),
};
