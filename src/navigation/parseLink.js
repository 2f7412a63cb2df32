import {getStateFromPath} from '@react-navigation/native';

import {getTabRoute} from '../utils/subjectRoutes';

const LINK_PREFIX = 'crewline://';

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

/** Returns the root stack's `{name, params}` for a crewline:// link, or null when none of `routes` matches. */
export function parseLink(url, routes) {
  const match =
    url.startsWith(LINK_PREFIX) &&
    matchPath(url.slice(LINK_PREFIX.length), routes);
  const route = match && routes.find(({name}) => name === match.name);
  if (!route) {
    return null;
  }
  return route.tabIcon
    ? getTabRoute(route.name, match.params)
    : {name: route.name, params: match.params};
}
