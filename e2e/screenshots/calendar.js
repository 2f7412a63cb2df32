const {pressButton} = require('../support/app');

const getCalendarPath = demo => `holiday-calendars/${demo.calendars.lisbon.id}`;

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
    path: demo => `work-schedule?memberId=${demo.people.ines.id}`,
  },
];
