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
      await page
        .getByRole('button', {name: t('calendar:holidays.addPublic')})
        .click();
    },
  },
  {
    name: 'member-schedule',
    role: 'hr',
    path: demo => `work-schedule?memberId=${demo.people.ines.id}`,
  },
];
