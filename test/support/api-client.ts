/** Each call resolves to `{ status, headers, body }`. `body` is parsed JSON, or else a Buffer. */
export function createApiClient(baseUrl, token) {
  async function sendRequest(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const hasJsonBody = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJsonBody ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  return {
    token,
    sendRequest,
    get: (path, query) =>
      sendRequest('GET', query ? `${path}?${new URLSearchParams(query)}` : path),
    post: (path, body) => sendRequest('POST', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: (path, body) => sendRequest('DELETE', path, body),
  };
}

/** Returns the body of a response, and throws if the request failed. */
export async function requireBody(pendingResponse) {
  const { status, body } = await pendingResponse;
  if (status >= 300)
    throw new Error(`Expected a 2xx response, received ${status}: ${JSON.stringify(body)}`);
  return body;
}
