const getDetailPath = key => demo => `projects/${demo.projects[key].id}`;
const pressButton =
  key =>
  ({page, t}) =>
    page.getByRole('button', {name: t(key)}).click();
const openTab =
  name =>
  ({page, t}) =>
    page
      .getByRole('tab', {name: t(`projects:tabs.${name}`)})
      .first()
      .click();

module.exports = [
  {name: 'grid', path: 'projects'},
  {name: 'grid-loading', path: 'projects', state: 'loading'},
  {name: 'grid-empty', path: 'projects', state: 'empty'},
  {name: 'grid-offline', path: 'projects', state: 'offline'},
  {
    name: 'grid-owner-filter',
    path: 'projects',
    steps: pressButton('projects:filters.anyOwner'),
  },
  {name: 'detail', role: 'manager', path: getDetailPath('webShop')},
  {name: 'detail-employee', role: 'employee', path: getDetailPath('payroll')},
  {name: 'detail-no-tasks', path: getDetailPath('portal')},
  {name: 'detail-archived', path: getDetailPath('oldSite')},
  {name: 'detail-time', path: getDetailPath('webShop'), steps: openTab('time')},
  {
    name: 'detail-members',
    path: getDetailPath('webShop'),
    steps: openTab('members'),
  },
  {
    name: 'detail-menu',
    path: getDetailPath('webShop'),
    steps: pressButton('common:actions.more'),
  },
  {
    name: 'overview',
    path: demo => `projects/${demo.projects.webShop.id}/overview`,
  },
  {
    name: 'form-edit',
    path: demo => `projects/form?projectId=${demo.projects.webShop.id}`,
  },
  {
    name: 'form-invalid',
    path: 'projects/form',
    steps: pressButton('projects:create'),
  },
];
