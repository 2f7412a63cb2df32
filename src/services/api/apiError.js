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

/** @returns {ApiError} */
export function createApiError(code, {status = 0, params, errors} = {}) {
  return {status, code, params: params ?? {}, errors: errors ?? []};
}

/** @returns {ApiError} */
export function parseErrorResponse({status, data}) {
  if (typeof data?.code === 'string') {
    return createApiError(data.code, {...data, status});
  }
  // Without a problem body, these statuses come from a proxy that cannot reach the API.
  return GATEWAY_STATUSES.includes(status)
    ? createApiError('network_error')
    : createApiError('unknown', {status});
}
