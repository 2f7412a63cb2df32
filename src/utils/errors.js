import {get} from 'react-hook-form';

import {i18n} from '../i18n';

const CODES_BY_STATUS = {
  400: 'malformed_request',
  401: 'unauthenticated',
  403: 'forbidden',
  404: 'not_found',
  409: 'conflict',
  413: 'too_large',
  422: 'validation_failed',
  429: 'rate_limited',
};

export function isConnectionError(error) {
  return error?.code === 'network_error' || error?.code === 'timeout';
}

/** After a 4xx, the server has stored nothing. After any other failure, it may have. */
export function isRefusalError(error) {
  return error.status >= 400 && error.status < 500;
}

export function isGoneError(error) {
  return error?.status === 403 || error?.status === 404;
}

export function isStaleError(error) {
  return error?.status === 409;
}

/** Translates the first of `keys` that any namespace has. Shared codes come from `network`. */
function translateFirstKey(keys, params) {
  return i18n.t(keys, {
    ns: ['network', ...i18n.options.ns],
    count: params?.count,
    replace: params ?? {},
  });
}

export function getFieldErrorText({code, params}) {
  return translateFirstKey(
    [`fieldErrors.${code}`, `errors.${code}`, 'fieldErrors.invalid'],
    params,
  );
}

/** Returns the text of an ApiError, from the `errors` of whichever namespace has its code. */
export function getErrorText(error) {
  const {status, code, params, errors = []} = error ?? {};
  const fallbackCode =
    status >= 500 ? 'internal_error' : (CODES_BY_STATUS[status] ?? 'unknown');
  // A feature's field code, such as a future date, says more than `validation_failed`.
  const cause = errors.find(
    fieldError => !i18n.exists(`network:fieldErrors.${fieldError.code}`),
  );
  // A response without a problem body, such as a failed download, has only its status.
  const knownCode = code === 'unknown' ? undefined : code;
  const codes = [cause?.code, knownCode, fallbackCode].filter(Boolean);
  return translateFirstKey(
    codes.map(candidate => `errors.${candidate}`),
    {...params, ...cause?.params},
  );
}

/**
 * Shows an ApiError on a react-hook-form `form`: under each field that it
 * names, and otherwise as `root.server`. `fieldNames` maps a server field or an
 * error code to a form field.
 */
export function applyFieldErrors(error, form, fieldNames = {}) {
  const messages = (error.errors ?? []).map(fieldError => ({
    name:
      fieldNames[fieldError.field] ??
      fieldError.field.replace(/\[(\d+)\]/g, '.$1'),
    message: getFieldErrorText({params: error.params, ...fieldError}),
  }));
  if (messages.length === 0 && fieldNames[error.code]) {
    messages.push({name: fieldNames[error.code], message: getErrorText(error)});
  }

  const values = form.getValues();
  const fieldMessages = messages.filter(
    ({name}) => get(values, name) !== undefined,
  );
  fieldMessages.forEach(({name, message}, index) =>
    form.setError(name, {type: 'server', message}, {shouldFocus: index === 0}),
  );
  if (messages.length === 0 || fieldMessages.length < messages.length) {
    form.setError('root.server', {
      type: 'server',
      message: getErrorText(error),
    });
  }
}
