import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import BootSplash from 'react-native-bootsplash';
import type { Device } from '../services/device';
import { createConnectivity } from './connectivity';
import { downloads } from './downloads';
import { pickFile } from './file-picker';
import { shareFile, viewFile } from './file-sharing';
import { fileStorage } from './file-storage';
import { links } from './links';
import { PhoneDateTimePicker } from './PhoneDateTimePicker';
import { tokenStorage } from './token-storage';
import { createUuid } from './uuid';

/** Changing this name would orphan the queued runs of every installed app. */
const DATABASE_NAME = 'sidetowel';

export function createPhoneDevice(apiUrl: string): Device {
  return {
    storage: createAsyncStorage(DATABASE_NAME),
    tokenStorage,
    connectivity: createConnectivity(apiUrl),
    files: fileStorage,
    downloads,
    links,
    DateTimePicker: PhoneDateTimePicker,
    pickFile,
    shareFile,
    viewFile,
    copyText: async text => Clipboard.setString(text),
    createUuid,
    hideSplashScreen: () => BootSplash.hide({ fade: true }),
  };
}
