import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';
import { injectFaults, toResponse, type Fault } from './faults';
import { handleRequest, type FakeRequest } from './handle-request';
import { seedTables } from './seed-tables';

function parseRequest({
  method = 'get',
  url = '',
  params,
  data,
  headers,
}: InternalAxiosRequestConfig): FakeRequest {
  return {
    method: method.toUpperCase(),
    path: url,
    params: params ?? {},
    body:
      data instanceof FormData
        ? { id: data.getAll('id')[0], name: data.getAll('name')[0] }
        : JSON.parse(data ?? '{}'),
    token: String(headers.Authorization).replace('Bearer ', ''),
  };
}

/** An in-memory stand-in for the API. Pass `adapter` to `App` as its `httpAdapter`. */
export class FakeApi {
  readonly tables = seedTables();

  /** Every request that the app has sent, including those with an injected fault. */
  readonly requests: FakeRequest[] = [];

  private readonly faultsByPathPrefix = new Map<string, Fault>();

  readonly adapter: AxiosAdapter = injectFaults(
    async config => toResponse(config, handleRequest(this.tables, parseRequest(config))),
    config => {
      const request = parseRequest(config);
      this.requests.push(request);
      return [...this.faultsByPathPrefix].find(([prefix]) => request.path.startsWith(prefix))?.[1];
    },
  );

  /** Applies `fault` to every request under `pathPrefix` until `clearFaults` is called. */
  setFault(fault: Fault, pathPrefix = '/'): void {
    this.faultsByPathPrefix.set(pathPrefix, fault);
  }

  clearFaults(): void {
    this.faultsByPathPrefix.clear();
  }

  listRequests(method: string, path: string): FakeRequest[] {
    return this.requests.filter(request => request.method === method && request.path === path);
  }
}
