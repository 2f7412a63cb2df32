const PAGE_SIZE = 200;

/**
 * Returns a client of the API at `serverUrl` that acts with `token`. Paths are relative to
 * /api/v1. A call resolves to the response's JSON, and rejects on any status but 2xx.
 */
function createApiClient(serverUrl, token) {
  async function sendRequest(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${serverUrl}/api/v1${path}`, {
      method,
      headers: {
        ...(token && {Authorization: `Bearer ${token}`}),
        ...(isJson && {'Content-Type': 'application/json'}),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    const contentType = response.headers.get('Content-Type') ?? '';
    return contentType.includes('json') ? JSON.parse(text) : text;
  }

  function get(path, query) {
    return sendRequest(
      'GET',
      query ? `${path}?${new URLSearchParams(query)}` : path,
    );
  }

  /** Returns the items of every page of a list. */
  async function list(path, query) {
    const page = await get(path, {limit: PAGE_SIZE, ...query});
    if (!page.nextCursor) {
      return page.items;
    }
    const laterItems = await list(path, {...query, cursor: page.nextCursor});
    return [...page.items, ...laterItems];
  }

  function upload(method, path, {name, type, content}) {
    const form = new FormData();
    form.append('file', new Blob([content], {type}), name);
    return sendRequest(method, path, form);
  }

  return {
    get,
    list,
    upload,
    post: (path, body = {}) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    delete: (path, body) => sendRequest('DELETE', path, body),
  };
}

module.exports = {createApiClient};
