/** Most of the company works in Lisbon. Two people work from Berlin, and one has a four-day week. */
async function loadCalendars(demo) {
  const {priya, hannah, aiko, ines} = demo.people;
  const year = Number(demo.dates.today.slice(0, 4));

  async function createCalendar(name, region, isDefault) {
    const calendar = await priya.api.post('/holiday-calendars', {
      name,
      isDefault,
    });
    for (const holidayYear of [year - 1, year, year + 1]) {
      await priya.api.post(
        `/holiday-calendars/${calendar.id}/add-public-holidays`,
        {region, year: holidayYear},
      );
    }
    return calendar;
  }

  const lisbon = await createCalendar('Lisbon', 'PT', true);
  const berlin = await createCalendar('Berlin', 'DE-BE', false);
  for (const member of [hannah, aiko]) {
    await priya.api.put(`/members/${member.id}/holiday-calendar`, {
      calendarId: berlin.id,
    });
  }
  await priya.api.post('/work-schedules', {
    memberId: ines.id,
    effectiveFrom: demo.dates.getWeekday(-12),
    weekdays: [1, 2, 3, 4],
    hoursPerDay: 7.5,
  });
  demo.calendars = {lisbon, berlin};
}

module.exports = {load: loadCalendars};
