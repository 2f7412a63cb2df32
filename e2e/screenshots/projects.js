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
  {
    name: 'grid-owner-filter',
    path: 'projects',
    steps: pressButton('projects:filters.anyOwner'),
  },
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
    name: 'form-invalid',
    path: 'projects/form',
    steps: pressButton('projects:create'),
  },
];
