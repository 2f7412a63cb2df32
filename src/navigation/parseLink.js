import {getStateFromPath} from '@react-navigation/native';

import {isCalendarDate} from '../utils/calendarDates';
import {getTabRoute} from '../utils/subjectRoutes';

const LINK_PREFIX = 'crewline://';
const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
const DATE_PARAM_NAMES = ['date', 'from', 'to', 'dueFrom', 'dueTo'];

// A repeated query key is parsed as an array, and one without a value as null.
function isValidParam(name, value) {
  if (typeof value !== 'string') {
    return false;
  }
  if (name.endsWith('Id')) {
    return UUID_PATTERN.test(value);
  }
  return !DATE_PARAM_NAMES.includes(name) || isCalendarDate(value);
}

function hasValidParams({params = {}}) {
  // An optional path segment that is absent has the value undefined.
  return Object.entries(params).every(
    ([name, value]) => value === undefined || isValidParam(name, value),
  );
}

function matchPath(path, routes) {
  const screens = Object.fromEntries(
    routes.filter(route => route.path).map(route => [route.name, route.path]),
  );
  try {
    return getStateFromPath(path, {screens})?.routes[0];
  } catch (error) {
    // Any app can send a link, including one with invalid percent-encoding.
    if (error instanceof URIError) {
      return undefined;
    }
    throw error;
  }
}

/**
 * Returns the root stack's `{name, params}` for a crewline:// link. Returns null when none of
 * `routes` matches or a param is malformed, since the server would refuse the screen's request.
 */
export function parseLink(url, routes) {
  const match =
    url.startsWith(LINK_PREFIX) &&
    matchPath(url.slice(LINK_PREFIX.length), routes);
  const route = match && routes.find(({name}) => name === match.name);
  if (!route || !hasValidParams(match)) {
    return null;
  }
  return route.tabIcon
    ? getTabRoute(route.name, match.params)
    : {name: route.name, params: match.params};
}
