import {operations} from './generated/operations';

/** Drops the values that a form or filter uses for "not set". */
export function omitEmptyValues(values) {
  return Object.fromEntries(
    Object.entries(values ?? {}).filter(
      ([, value]) => value !== undefined && value !== null && value !== '',
    ),
  );
}

/** Builds from `args` the same request as the generated endpoint of `operationId`. */
export function buildRequest(operationId, {body, ...parameters} = {}) {
  const params = {...parameters};
  const url = operations[operationId].path.replace(/\{(\w+)\}/g, (_, name) => {
    delete params[name];
    return encodeURIComponent(parameters[name]);
  });
  return {operationId, url, params, body};
}
