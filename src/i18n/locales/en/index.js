import approvals from './approvals.json';
import audit from './audit.json';
import auth from './auth.json';
import automations from './automations.json';
import calendar from './calendar.json';
import common from './common.json';
import expenses from './expenses.json';
import home from './home.json';
import peopleImport from './import.json';
import leave from './leave.json';
import more from './more.json';
import navigation from './navigation.json';
import network from './network.json';
import notifications from './notifications.json';
import onboarding from './onboarding.json';
import people from './people.json';
import planning from './planning.json';
import projects from './projects.json';
import reports from './reports.json';
import requests from './requests.json';
import reviews from './reviews.json';
import settings from './settings.json';
import tasks from './tasks.json';
import time from './time.json';
import workflows from './workflows.json';

export const en = {
  approvals,
  audit,
  auth,
  automations,
  calendar,
  common,
  expenses,
  home,
  import: peopleImport,
  leave,
  more,
  navigation,
  network,
  notifications,
  onboarding,
  people,
  planning,
  projects,
  reports,
  requests,
  reviews,
  settings,
  tasks,
  time,
  workflows,
};
