import axios from 'axios';

import {i18n} from '../../i18n';
import {isConnectionError} from '../../utils/errors';
import {
  createApiError,
  parseDownloadFailure,
  parseErrorResponse,
} from './apiError';
import {operations} from './generated/operations';
import {buildRequest, omitEmptyValues} from './requests';

const BASE_PATH = '/api/v1';
const REQUEST_TIMEOUT_MS = 15_000;
// A 1 MB receipt takes longer than REQUEST_TIMEOUT_MS on a slow mobile link.
const UPLOAD_TIMEOUT_MS = 120_000;
const PROBE_TIMEOUT_MS = 5_000;

// Importing an Expo module replaces the global fetch with one that rejects file parts, hence xhr.
const DEFAULT_TRANSPORT = {
  httpAdapter: 'xhr',
  openSocket: (url, protocols) => new WebSocket(url, protocols),
};

function parseResponse({responseType}, response) {
  if (response.status < 200 || response.status >= 300) {
    return {error: parseErrorResponse(response)};
  }
  if (responseType === 'text') {
    return {data: response.data};
  }
  if (response.status === 204 || response.data === '') {
    return {data: null};
  }
  // A captive portal answers 200 with a web page, which must not count as saved.
  return typeof response.data === 'object'
    ? {data: response.data}
    : {error: createApiError('network_error')};
}

function parseFailure(failure) {
  if (axios.isCancel(failure)) {
    return createApiError('cancelled');
  }
  return createApiError(
    failure.code === 'ETIMEDOUT' ? 'timeout' : 'network_error',
  );
}

/**
 * Creates the app's only route to the server. The token stays in this closure,
 * outside the Redux state. Requests resolve to `{data}` or `{error}`.
 */
export function createApiClient({
  services,
  getServerAddress,
  onReachabilityChange,
  onUnauthorized,
}) {
  const {files, locale, transport = DEFAULT_TRANSPORT} = services;
  const http = axios.create({
    adapter: transport.httpAdapter,
    paramsSerializer: {indexes: null},
    transitional: {clarifyTimeoutError: true},
    validateStatus: null,
  });
  let sessionToken = null;

  function reportResult(result, token) {
    const {error} = result;
    if (error?.code !== 'cancelled') {
      onReachabilityChange(!isConnectionError(error));
    }
    // A failed sign-in has no token, and a late 401 may belong to an earlier session.
    if (error?.status === 401 && token !== null && token === sessionToken) {
      onUnauthorized();
    }
    return result;
  }

  async function encodeBody(operation, body) {
    if (operation.bodyType !== 'multipart') {
      return operation.bodyType && (body ?? {});
    }
    const form = new FormData();
    form.append('file', await files.toFormDataPart(body.file));
    return form;
  }

  async function sendRequest(
    {operationId, url, params, body},
    {signal, timeZone = locale.getTimeZone()} = {},
  ) {
    const operation = operations[operationId];
    // Both are read before the first await, so a request cannot cross a change of session.
    const baseURL = getServerAddress() + BASE_PATH;
    const token = operation.isPublic ? null : sessionToken;
    if (!operation.isPublic && token === null) {
      return {error: createApiError('unauthenticated', {status: 401})};
    }
    const isUpload = operation.bodyType === 'multipart';
    let data;
    try {
      data = await encodeBody(operation, body);
    } catch {
      return {error: createApiError('file_unreadable')};
    }
    const result = await http
      .request({
        baseURL,
        url,
        method: operation.method,
        params: omitEmptyValues(params),
        data,
        headers: {
          'Accept-Language': i18n.language,
          'X-Time-Zone': timeZone,
          ...(token && {Authorization: `Bearer ${token}`}),
        },
        signal,
        timeout: isUpload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
      })
      .then(
        response => parseResponse(operation, response),
        failure => ({error: parseFailure(failure)}),
      );
    return reportResult(result, token);
  }

  async function transferFile(transfer, options) {
    const token = sessionToken;
    try {
      return {data: await transfer({...options, token})};
    } catch (failure) {
      return reportResult({error: parseDownloadFailure(failure)}, token);
    }
  }

  return {
    sendRequest,

    callOperation: (operationId, args, options) =>
      sendRequest(buildRequest(operationId, args), options),

    setToken(token) {
      sessionToken = token;
    },

    /** `path` is relative to the server's origin, as in an expense's `receiptUrl`. */
    loadImageSource: path =>
      transferFile(files.loadImageSource, {url: getServerAddress() + path}),

    downloadFile({operation, args, name, type}) {
      const {url, params} = buildRequest(operation, args);
      return transferFile(files.downloadFile, {
        url: http.getUri({
          baseURL: getServerAddress() + BASE_PATH,
          url,
          params: omitEmptyValues(params),
        }),
        name,
        type,
      });
    },

    /** Resolves to whether the server's health check answers. */
    probeServer: () =>
      http
        .get(`${getServerAddress()}/healthz`, {timeout: PROBE_TIMEOUT_MS})
        .then(
          response => !parseResponse({responseType: 'json'}, response).error,
          () => false,
        ),

    // The token travels as a subprotocol because proxies log URLs.
    openEventSocket: () =>
      transport.openSocket(
        `${getServerAddress().replace(/^http/, 'ws')}${BASE_PATH}/events`,
        ['crewline', sessionToken],
      ),
  };
}
