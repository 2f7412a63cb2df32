import {AxiosError} from 'axios';

import {operations} from '../../src/services/api';
import {buildPage} from './builders';

/** Handler results: the connection fails, the request times out, or it never ends. */
export const NO_RESPONSE = Symbol('NO_RESPONSE');
export const TIMEOUT = Symbol('TIMEOUT');
export const PENDING = Symbol('PENDING');

class RawResponse {
  constructor(status, data) {
    this.status = status;
    this.data = data;
  }
}

/** Handler result with any status and body. */
export function buildResponse(status, data) {
  return new RawResponse(status, data);
}

/** Handler result for an `application/problem+json` response. */
export function buildProblem(status, code, {params, errors} = {}) {
  return buildResponse(status, {status, code, detail: code, params, errors});
}

// Literal paths come first, so that /approvals/count does not match /approvals/{id}.
const ROUTES = Object.entries(operations)
  .sort(([, a], [, b]) => a.path.split('{').length - b.path.split('{').length)
  .map(([operationId, {method, path}]) => ({
    operationId,
    method: method.toLowerCase(),
    pattern: new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
  }));

function parseBody(data) {
  if (data instanceof FormData) {
    return {file: data.getAll('file')[0]};
  }
  return data === undefined ? undefined : JSON.parse(data);
}

function parseRequest({method, baseURL, url, params, data, headers, timeout}) {
  const route = ROUTES.find(
    candidate => candidate.method === method && candidate.pattern.test(url),
  );
  return {
    operationId: url.endsWith('/healthz') ? 'healthz' : route.operationId,
    baseURL,
    params: {...route?.pattern.exec(url).groups},
    query: params,
    body: parseBody(data),
    headers: headers.toJSON(),
    timeout,
  };
}

function getDefaultResult(operationId) {
  return operations[operationId].isList
    ? buildPage()
    : buildProblem(501, 'no_handler');
}

function encodeResult(result) {
  if (result instanceof RawResponse) {
    return result;
  }
  return result === null || result === undefined
    ? {status: 204, data: ''}
    : {status: 200, data: JSON.stringify(result)};
}

function createFakeSocket(url, protocols) {
  return {
    url,
    protocols,
    isClosed: false,
    close() {
      this.isClosed = true;
    },
  };
}

/**
 * A fake API behind the real client. A handler, keyed by operationId, is a
 * result or a function from `{params, query, body, headers}` to one; null is a
 * 204. Without a handler a paged list is empty and anything else is a 501.
 */
export function createFakeServer(initialHandlers) {
  const handlers = {healthz: null, ...initialHandlers};
  const requests = [];
  const sockets = [];
  let isReachable = true;

  function getResult(request) {
    const {operationId} = request;
    if (!isReachable) {
      return NO_RESPONSE;
    }
    requests.push(request);
    if (!(operationId in handlers)) {
      return getDefaultResult(operationId);
    }
    const handler = handlers[operationId];
    return typeof handler === 'function' ? handler(request) : handler;
  }

  async function httpAdapter(config) {
    const result = await getResult(parseRequest(config));
    if (result === NO_RESPONSE) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
    if (result === TIMEOUT) {
      throw new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT);
    }
    if (result === PENDING) {
      return new Promise(() => {});
    }
    return {...encodeResult(result), headers: {}, config};
  }

  function openSocket(url, protocols) {
    const socket = createFakeSocket(url, protocols);
    sockets.push(socket);
    Promise.resolve().then(() =>
      isReachable ? socket.onopen?.() : socket.onclose?.(),
    );
    return socket;
  }

  return {
    transport: {httpAdapter, openSocket},
    sockets,
    setHandlers: changes => Object.assign(handlers, changes),
    setReachable(value) {
      isReachable = value;
    },
    /** Lists the requests that arrived, for one operation or for all. */
    getRequests: operationId =>
      requests.filter(
        request => !operationId || request.operationId === operationId,
      ),
    clearRequests: () => requests.splice(0),
    emitEvent: event =>
      sockets.at(-1).onmessage({
        data: JSON.stringify({type: 'updated', ...event}),
      }),
  };
}
