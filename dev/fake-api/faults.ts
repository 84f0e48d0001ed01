import type { FieldErrors } from '@sidetowel/shared';
import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

export interface Reply {
  status: number;
  data?: unknown;
}

export type Fault =
  | { type: 'delay'; delayMs: number }
  | { type: 'network_error' }
  /** The server handles the request, but its reply never arrives. */
  | { type: 'lost_reply' }
  | ({ type: 'reply' } & Reply);

export function createErrorFault(status: number, message: string, fields?: FieldErrors): Fault {
  return { type: 'reply', status, data: { message, fields } };
}

export function createValidationFault(fields: FieldErrors): Fault {
  return createErrorFault(422, Object.values(fields)[0] ?? 'Invalid request', fields);
}

export const FAULTS = {
  timeout: { type: 'delay', delayMs: 60_000 },
  networkError: { type: 'network_error' },
  lostReply: { type: 'lost_reply' },
  loginPage: { type: 'reply', status: 200, data: '<html>Sign in to Wi-Fi</html>' },
  unauthorized: createErrorFault(401, 'Unauthorized'),
  forbidden: createErrorFault(403, 'Not allowed'),
  throttled: createErrorFault(429, 'Too many requests'),
  serverError: createErrorFault(500, 'Something went wrong on the server'),
} satisfies Record<string, Fault>;

export function toResponse(
  config: InternalAxiosRequestConfig,
  { status, data }: Reply,
): AxiosResponse {
  // Serialized as on the network, so that the app never shares an object with a table.
  const body = typeof data === 'string' ? data : JSON.stringify(data);
  return { config, status, statusText: '', headers: {}, data: body };
}

/** axios leaves `timeout` and `signal` to its adapter, so a delay has to honor both. */
function delayRequest(
  { timeout, signal }: InternalAxiosRequestConfig,
  delayMs: number,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = () => reject(new AxiosError('Aborted', AxiosError.ECONNABORTED));
    signal?.addEventListener?.('abort', rejectAsAborted);
    if (timeout && timeout <= delayMs) setTimeout(rejectAsAborted, timeout);
    else setTimeout(resolve, delayMs);
  });
}

/** Wraps any adapter, the real network included. `selectFault` is called once per request. */
export function injectFaults(
  adapter: AxiosAdapter,
  selectFault: (config: InternalAxiosRequestConfig) => Fault | undefined,
): AxiosAdapter {
  return async config => {
    const fault = selectFault(config);
    switch (fault?.type) {
      case undefined:
        return adapter(config);
      case 'delay':
        await delayRequest(config, fault.delayMs);
        return adapter(config);
      case 'reply':
        return toResponse(config, fault);
      case 'lost_reply':
        await adapter(config);
        throw new AxiosError('Connection reset', AxiosError.ERR_NETWORK);
      case 'network_error':
        throw new AxiosError('Network error', AxiosError.ERR_NETWORK);
    }
  };
}
