import {CommonActions, StackActions} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {useMarkNotificationReadMutation} from '../services/api';
import {useServices} from '../services/device/ServicesContext';
import {getSubjectRoute} from '../utils/subjectRoutes';
import {parseLink} from './parseLink';
import {stackRoutesByStatus, tabRoutes} from './routes';

const ALL_ROUTES = [...tabRoutes, ...Object.values(stackRoutesByStatus).flat()];

function createOpenAction({name, params, pop}) {
  // Navigating to the screen in front would replace its record, and with it any typed text.
  return pop
    ? CommonActions.navigate(name, params, {pop})
    : StackActions.push(name, params);
}

/**
 * Opens crewline:// links and tapped alerts. A destination that is not among the root stack's
 * `routeNames` waits, so that a link that arrives before sign-in opens after it.
 */
export function useIncomingLinks({navigationRef, routeNames, isRestart}) {
  const {alerts, links} = useServices();
  const [markNotificationRead] = useMarkNotificationReadMutation();
  const [pendingRoute, setPendingRoute] = useState(null);

  useEffect(() => {
    function handleUrl(url) {
      if (url) {
        setPendingRoute(parseLink(url, ALL_ROUTES));
      }
    }
    // The link that launched the app may lead to the screen that crashed.
    if (!isRestart) {
      links.getInitialUrl().then(handleUrl);
    }
    return links.subscribe(handleUrl);
  }, [isRestart, links]);

  useEffect(
    () =>
      alerts.onPress(({notificationId, ...subject}) =>
        setPendingRoute({...getSubjectRoute(subject), notificationId}),
      ),
    [alerts],
  );

  useEffect(() => {
    if (!pendingRoute) {
      return;
    }
    if (routeNames.includes(pendingRoute.name)) {
      setPendingRoute(null);
      navigationRef.dispatch(createOpenAction(pendingRoute));
      if (pendingRoute.notificationId) {
        markNotificationRead({id: pendingRoute.notificationId, body: {}});
      }
    } else if (routeNames.includes('Tabs')) {
      // A member has no use for a link to the joining screens.
      setPendingRoute(null);
    }
  }, [markNotificationRead, navigationRef, pendingRoute, routeNames]);
}
