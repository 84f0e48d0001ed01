import { ApiClient } from '../../services/api-client';
import { SessionServices } from '../../services/session-services';

const createPendingPromise = () => new Promise(() => undefined);

/** One launch of the app's real services. Once it is killed, its writes and requests never happen. */
export class AppProcess {
  isKilled = false;
  isSessionRejected = false;
  /** The process is killed at the first write after this many. */
  remainingWriteCount = Infinity;
  queue = [];

  constructor({ apiUrl, device, network, clock }) {
    const { storage, files, connectivity } = device;
    this.clock = clock;
    this.device = {
      connectivity,
      storage: {
        ...storage,
        setItem: this.guardWrite(storage.setItem),
        removeItem: this.guardWrite(storage.removeItem),
      },
      files: {
        ...files,
        importFile: this.guardWrite(files.importFile),
        deleteFile: this.guardWrite(files.deleteFile),
      },
    };
    this.client = new ApiClient(apiUrl, this.device, config =>
      this.isKilled
        ? Promise.reject(new Error('The process was killed'))
        : network.sendRequest(config),
    );
    this.client.sessionRejections.subscribe(() => (this.isSessionRejected = true));
  }

  guardWrite(write) {
    return (...args) => {
      this.isKilled ||= this.remainingWriteCount === 0;
      this.remainingWriteCount -= 1;
      return this.isKilled ? createPendingPromise() : write(...args);
    };
  }

  startSession({ id, token }) {
    const { client, device, clock } = this;
    const onChange = runs => (this.queue = runs);
    this.session?.syncEngine.stop();
    this.session = new SessionServices({ authorId: id, token, client, device, clock, onChange });
    this.isSessionRejected = false;
    client.token = token;
    return this.session.start();
  }
}
