import { MAX_PAGE_SIZE, type Page } from '@sidetowel/shared';
import axios from 'axios';

export type JsonClient = ReturnType<typeof createJsonClient>;

/** A client for scripts. Each call resolves to the response body, and throws unless it is a 2xx. */
export function createJsonClient(baseURL: string, token?: string) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};

  async function sendRequest<Body>(
    method: string,
    url: string,
    data?: unknown,
    params?: object,
  ): Promise<Body> {
    const response = await axios<Body>({
      baseURL,
      method,
      url,
      data,
      params,
      headers,
      proxy: false,
      validateStatus: null,
    });
    if (response.status >= 300)
      throw new Error(
        `${method} ${url} returned status ${response.status}: ${JSON.stringify(response.data)}`,
      );
    return response.data;
  }

  async function listAll<Item>(url: string, params: object = {}): Promise<Item[]> {
    const page = await sendRequest<Page<Item>>('GET', url, undefined, {
      ...params,
      limit: MAX_PAGE_SIZE,
    });
    if (!page.nextCursor) return page.items;
    return [...page.items, ...(await listAll<Item>(url, { ...params, cursor: page.nextCursor }))];
  }

  return {
    sendRequest,
    listAll,
    post: <Body = { id: string }>(url: string, data: unknown) =>
      sendRequest<Body>('POST', url, data),
  };
}
