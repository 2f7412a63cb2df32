import screens from '../e2e/screens';
import {stackRoutesByStatus, tabRoutes} from '../src/navigation/routes';

it('lists every route with a deep link for the screenshots', () => {
  const linkedRoutes = [...tabRoutes, ...stackRoutesByStatus.active].filter(
    route => route.path,
  );
  const expected = new Set(linkedRoutes.map(route => route.name));

  const actual = new Set(screens.map(screen => screen.routeName));

  expect(actual).toEqual(expected);
});
