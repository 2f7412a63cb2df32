const {fillField, pressButton} = require('../support/app');
const {pressButtons} = require('../support/shotSteps');

const getCalendarPath = demo => `holiday-calendars/${demo.calendars.lisbon.id}`;
const getSchedulePath = demo => `work-schedule?memberId=${demo.people.ines.id}`;

function pressFirstRemoveButton({page, t}) {
  const name = t('common:labels.remove', {name: ''}).trim();
  return page.getByRole('button', {name}).first().click();
}

module.exports = [
  {
    name: 'holidays-public',
    role: 'hr',
    path: getCalendarPath,
    async steps({page, t}) {
      const nextYearButton = page.getByRole('button', {
        name: t('calendar:nextYear'),
      });
      await nextYearButton.click();
      await nextYearButton.click();
      await pressButton(page, t('calendar:holidays.addPublic'));
    },
  },
  {
    name: 'member-schedule',
    role: 'hr',
    path: getSchedulePath,
  },
  {
    name: 'holiday-invalid',
    role: 'hr',
    path: getCalendarPath,
    steps: pressButtons('calendar:holidays.add', 'common:actions.add'),
  },
  {
    name: 'holiday-remove',
    role: 'hr',
    path: getCalendarPath,
    steps: pressFirstRemoveButton,
  },
  {
    name: 'edit',
    role: 'hr',
    path: getCalendarPath,
    steps: pressButtons('common:actions.more', 'calendar:calendars.edit'),
  },
  {
    name: 'delete',
    role: 'hr',
    path: getCalendarPath,
    steps: pressButtons('common:actions.more', 'calendar:calendars.delete'),
  },
  {
    name: 'member-schedule-remove',
    role: 'hr',
    path: getSchedulePath,
    steps: pressFirstRemoveButton,
  },
  {
    name: 'member-schedule-invalid',
    role: 'hr',
    path: demo => `work-schedule/new?memberId=${demo.people.ines.id}`,
    async steps({page, t}) {
      await fillField(page, t('calendar:schedule.hoursPerDay'), '25');
      await pressButton(page, t('common:actions.save'));
    },
  },
  {
    name: 'schedule-saving',
    role: 'hr',
    path: 'work-schedule/new',
    state: 'saving',
    steps: pressButtons('common:actions.save'),
  },
];
