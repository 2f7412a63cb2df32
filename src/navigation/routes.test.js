import {listMenuSections} from '../screens/more/menu';
import {ROLE_CHECKS_BY_ROUTE_NAME} from '../utils/routeAccess';
import {stackRoutesByStatus} from './routes';

const REGISTERED_NAMES = stackRoutesByStatus.active.map(route => route.name);

function listUnregistered(routeNames) {
  return routeNames.filter(name => !REGISTERED_NAMES.includes(name));
}

it('registers every route that has a role check', () => {
  const actual = listUnregistered(Object.keys(ROLE_CHECKS_BY_ROUTE_NAME));

  expect(actual).toEqual([]);
});

it('registers every route of the More menu', () => {
  const menuItems = listMenuSections('owner').flatMap(({items}) => items);

  const actual = listUnregistered(menuItems.map(item => item.routeName));

  expect(actual).toEqual([]);
});
