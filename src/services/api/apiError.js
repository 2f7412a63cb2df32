/**
 * The one error shape of queries, mutations, the queue and the session.
 *
 * @typedef {object} ApiError
 * @property {number} status HTTP status, or 0 when the API gave no response.
 * @property {string} code
 * @property {object} params Values for the translated message.
 * @property {{field: string, code: string, params?: object}[]} errors
 */

const GATEWAY_STATUSES = [502, 503, 504];
// The statuses that mean the same from a proxy as from the API: too large, rate limited and failed.
const PROXY_ERROR_STATUSES = [413, 429, 500];

/** @returns {ApiError} */
export function createApiError(code, {status = 0, params, errors} = {}) {
  return {status, code, params: params ?? {}, errors: errors ?? []};
}

/** @returns {ApiError} */
export function parseErrorResponse({status, data}) {
  if (typeof data?.code === 'string') {
    return createApiError(data.code, {...data, status});
  }
  // The API always sends a problem body. A proxy's or captive portal's 4xx must
  // not refuse a queued item, evict a cached record or end the session.
  return PROXY_ERROR_STATUSES.includes(status)
    ? createApiError('unknown', {status})
    : createApiError('network_error');
}

/**
 * A download reports only its `status`, which is undefined without a response.
 *
 * @returns {ApiError}
 */
export function parseDownloadFailure({status}) {
  return !status || GATEWAY_STATUSES.includes(status)
    ? createApiError('network_error')
    : createApiError('unknown', {status});
}

/** Returns the `data` of the client's `{data, error}`, or throws its `error`. */
export function unwrapResult({data, error}) {
  if (error) {
    throw error;
  }
  return data;
}
