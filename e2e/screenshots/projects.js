const {pressButtons, selectSegment} = require('../support/shotSteps');

const getDetailPath = key => demo => `projects/${demo.projects[key].id}`;

module.exports = [
  {
    name: 'grid-owner-filter',
    path: 'projects',
    steps: pressButtons('projects:filters.anyOwner'),
  },
  {name: 'detail-employee', role: 'employee', path: getDetailPath('payroll')},
  {name: 'detail-no-tasks', path: getDetailPath('portal')},
  {name: 'detail-archived', path: getDetailPath('oldSite')},
  {
    name: 'detail-time',
    path: getDetailPath('webShop'),
    steps: selectSegment('projects:tabs.time'),
  },
  {
    name: 'detail-members',
    path: getDetailPath('webShop'),
    steps: selectSegment('projects:tabs.members'),
  },
  {
    name: 'detail-menu',
    path: getDetailPath('webShop'),
    steps: pressButtons('common:actions.more'),
  },
  {
    name: 'form-invalid',
    path: 'projects/form',
    steps: pressButtons('projects:create'),
  },
];
