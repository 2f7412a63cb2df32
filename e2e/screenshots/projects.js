const {fillField, pressButton} = require('../support/app');
const {
  pressButtons,
  searchForNothing,
  selectSegment,
} = require('../support/shotSteps');

const getDetailPath = key => demo => `projects/${demo.projects[key].id}`;

async function submitNewProject({page, t}) {
  await fillField(page, t('projects:fields.name'), 'Spring campaign');
  await pressButton(page, t('projects:create'));
}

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
  {name: 'grid-no-matches', path: 'projects', steps: searchForNothing},
  {
    name: 'grid-from-home',
    path: demo =>
      `projects?memberId=${demo.people.jonas.id}&from=${demo.dates.getWeekday(0, 0)}&to=${demo.dates.getWeekday(0, 6)}`,
  },
  {
    name: 'detail-no-matches',
    path: getDetailPath('webShop'),
    steps: searchForNothing,
  },
  {
    name: 'detail-archive',
    path: getDetailPath('webShop'),
    steps: pressButtons('common:actions.more', 'projects:archive.action'),
  },
  {
    name: 'detail-remove-member',
    path: getDetailPath('webShop'),
    async steps({page, t, demo}) {
      await selectSegment('projects:tabs.members')({page, t});
      await pressButton(
        page,
        new RegExp(
          t('common:labels.remove', {
            name: `${demo.people.aiko.displayName}.*`,
          }),
        ),
      );
    },
  },
  {
    name: 'overview-warning',
    path: demo => `projects/${demo.projects.payroll.id}/overview`,
  },
  {
    name: 'form-saving',
    path: 'projects/form',
    state: 'saving',
    steps: submitNewProject,
  },
  {
    name: 'form-save-error',
    path: 'projects/form',
    state: 'saveError',
    steps: submitNewProject,
  },
];
