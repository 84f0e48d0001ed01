import { randomUUID } from 'node:crypto';
import { ListenerSet } from '../../services/listener-set';

export const PICKED_PHOTO = {
  uri: 'picker://photo',
  name: 'photo.jpg',
  mime: 'image/jpeg',
  size: 2048,
};

/** A `Device` held in memory. Passing the same one to a new app or engine simulates a restart. */
export function createMemoryDevice() {
  const connectivityListeners = new ListenerSet();
  const linkListeners = new ListenerSet();
  const storedValues = new Map();
  const storedFiles = new Map();
  let isOnline = true;

  async function writeEntry(entries, key, value) {
    if (device.isStorageFull) throw new Error('The storage is full');
    entries.set(key, value);
  }

  const device = {
    storedValues,
    storedFiles,
    token: null,
    isStorageFull: false,
    /** What `pickFile` resolves to, and the content of the picked file. */
    pickResult: { status: 'picked', file: PICKED_PHOTO },
    pickedBytes: 'photo',

    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      connectivityListeners.notify(isOnline);
    },
    receiveLink: url => linkListeners.notify(url),

    storage: {
      getItem: async key => storedValues.get(key) ?? null,
      setItem: (key, value) => writeEntry(storedValues, key, value),
      removeItem: async key => void storedValues.delete(key),
      getAllKeys: async () => [...storedValues.keys()],
    },
    tokenStorage: {
      readToken: async () => device.token,
      writeToken: async token => void (device.token = token),
      deleteToken: async () => void (device.token = null),
    },
    connectivity: {
      subscribe(listener) {
        listener(isOnline);
        return connectivityListeners.subscribe(listener);
      },
    },
    files: {
      importFile: (_temporaryUri, fileName) =>
        writeEntry(storedFiles, fileName, device.pickedBytes),
      getUri: async fileName => `file:///${fileName}`,
      async appendToForm(form, fileName) {
        if (!storedFiles.has(fileName)) throw new Error(`No stored file is named ${fileName}`);
        form.append('file', new Blob([storedFiles.get(fileName)]), fileName);
      },
      deleteFile: async fileName => void storedFiles.delete(fileName),
    },
    downloads: {
      downloadFile: async () => 404,
      findUri: async () => null,
      deleteAll: async () => undefined,
    },
    links: {
      openUrl: async () => true,
      openAppSettings: async () => undefined,
      subscribe: listener => linkListeners.subscribe(listener),
    },
    DateTimePicker: () => null,
    pickFile: async () => device.pickResult,
    shareFile: async () => undefined,
    viewFile: async () => undefined,
    copyText: async () => undefined,
    createUuid: randomUUID,
    hideSplashScreen: async () => undefined,
  };
  return device;
}
