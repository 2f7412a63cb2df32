import {routes as approvalsRoutes} from '../screens/approvals/routes';
import {routes as auditRoutes} from '../screens/audit/routes';
import {
  signedOutRoutes,
  withoutOrganizationRoutes,
} from '../screens/auth/routes';
import {routes as calendarRoutes} from '../screens/calendar/routes';
import {routes as expensesRoutes} from '../screens/expenses/routes';
import {routes as homeRoutes} from '../screens/home/routes';
import {routes as importRoutes} from '../screens/import/routes';
import {routes as leaveRoutes} from '../screens/leave/routes';
import {routes as moreRoutes} from '../screens/more/routes';
import {routes as notificationsRoutes} from '../screens/notifications/routes';
import {routes as onboardingRoutes} from '../screens/onboarding/routes';
import {routes as peopleRoutes} from '../screens/people/routes';
import {routes as planningRoutes} from '../screens/planning/routes';
import {routes as projectsRoutes} from '../screens/projects/routes';
import {routes as reportsRoutes} from '../screens/reports/routes';
import {routes as requestsRoutes} from '../screens/requests/routes';
import {routes as reviewsRoutes} from '../screens/reviews/routes';
import {routes as settingsRoutes} from '../screens/settings/routes';
import {routes as tasksRoutes} from '../screens/tasks/routes';
import {routes as timeRoutes} from '../screens/time/routes';
import {routes as workflowsRoutes} from '../screens/workflows/routes';

// A route is `{name, component, path?, tabIcon?, options?}`. `path` is its crewline:// link.
// A route with a `tabIcon` is a tab, and the tabs appear in the order of this list.
const memberRoutes = [
  ...homeRoutes,
  ...projectsRoutes,
  ...timeRoutes,
  ...requestsRoutes,
  ...moreRoutes,
  ...approvalsRoutes,
  ...auditRoutes,
  ...calendarRoutes,
  ...expensesRoutes,
  ...importRoutes,
  ...leaveRoutes,
  ...notificationsRoutes,
  ...onboardingRoutes,
  ...peopleRoutes,
  ...planningRoutes,
  ...reportsRoutes,
  ...reviewsRoutes,
  ...settingsRoutes,
  ...tasksRoutes,
  ...workflowsRoutes,
];

export const tabRoutes = memberRoutes.filter(route => route.tabIcon);

/** The screens of the root stack for each session status, apart from the tabs. */
export const stackRoutesByStatus = {
  signedOut: signedOutRoutes,
  withoutOrganization: withoutOrganizationRoutes,
  active: memberRoutes.filter(route => !route.tabIcon),
};
