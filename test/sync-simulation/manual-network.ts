import { AxiosError } from 'axios';
import { injectFaults } from '../../dev/fake-api/faults';

/** Holds each request until a step delivers it, so that replies can arrive in any order. */
export class ManualNetwork {
  pendingRequests = [];

  constructor(serverAdapter) {
    this.serverAdapter = serverAdapter;
  }

  sendRequest({ signal, ...config }) {
    let abort;
    return new Promise((resolve, reject) => {
      abort = () => reject(new AxiosError('Aborted', AxiosError.ECONNABORTED));
      signal.addEventListener('abort', abort);
      this.pendingRequests.push({ config, resolve, reject, abort });
    }).finally(() => signal.removeEventListener('abort', abort));
  }

  /** The client times out, but the request stays pending and can still reach the server. */
  timeOutRequest(index) {
    this.pendingRequests[index % this.pendingRequests.length]?.abort();
  }

  async deliverRequest(index, fault) {
    if (this.pendingRequests.length === 0) return;
    const [{ config, resolve, reject }] = this.pendingRequests.splice(
      index % this.pendingRequests.length,
      1,
    );
    await injectFaults(this.serverAdapter, () => fault)(config).then(resolve, reject);
  }
}
