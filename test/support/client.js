import assert from 'node:assert/strict';

/** An HTTP client for `server`. Each call resolves to `{ status, headers, body }`. */
export function createClient(server, token) {
  async function request(method, path, { body, headers } = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(server.url + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const hasJson = bytes.length > 0 && /json/.test(response.headers.get('content-type'));
    const { status, headers: responseHeaders } = response;
    return { status, headers: responseHeaders, body: hasJson ? JSON.parse(bytes) : bytes };
  }

  return {
    token,
    request,
    get: (path, headers) => request('GET', path, { headers }),
    post: (path, body, headers) => request('POST', path, { body, headers }),
    patch: (path, body) => request('PATCH', path, { body }),
    delete: (path) => request('DELETE', path),
  };
}

export function buildPhotoForm(bytes) {
  const form = new FormData();
  form.append('photo', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

/** Awaits a response, asserts its status and returns its body. */
export async function expectStatus(expectedStatus, pendingResponse) {
  const { status, body } = await pendingResponse;
  const details = Buffer.isBuffer(body) ? `${body.length} bytes` : JSON.stringify(body);
  assert.equal(status, expectedStatus, `Expected ${expectedStatus}, got ${status}: ${details}`);
  return body;
}

/** Follows `nextCursor` to the end and returns the items of each page. */
export async function fetchAllPages(client, path) {
  const pages = [];
  const separator = path.includes('?') ? '&' : '?';
  let nextPath = path;
  while (nextPath) {
    const { items, nextCursor } = await expectStatus(200, client.get(nextPath));
    pages.push(items);
    nextPath = nextCursor && `${path}${separator}cursor=${nextCursor}`;
  }
  return pages;
}
