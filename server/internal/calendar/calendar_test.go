package calendar_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

func createCalendar(org *apitest.Organization, name string) openapi.HolidayCalendar {
	return apitest.Post[openapi.HolidayCalendar](org.Owner, "/holiday-calendars", apitest.JSON{"name": name, "isDefault": true})
}

func formatCalendarPath(calendar openapi.HolidayCalendar) string {
	return "/holiday-calendars/" + calendar.ID.String()
}

// addPublicHolidays returns the calendar's dates in year.
func addPublicHolidays(org *apitest.Organization, calendar openapi.HolidayCalendar, region string, year int) []string {
	holidays := apitest.Post[openapi.HolidayList](org.Owner, formatCalendarPath(calendar)+"/add-public-holidays", apitest.JSON{"region": region, "year": year})
	var dates []string
	for _, holiday := range holidays.Items {
		dates = append(dates, holiday.Date.String())
	}
	return dates
}

func setSchedule(org *apitest.Organization, memberID *uuid.UUID, effectiveFrom string) openapi.WorkSchedule {
	return apitest.Post[openapi.WorkSchedule](org.Owner, "/work-schedules", apitest.JSON{
		"memberId": memberID, "effectiveFrom": effectiveFrom, "weekdays": []int{1, 2, 3, 4}, "hoursPerDay": 7.5,
	})
}

func TestNewDefaultCalendarReplacesThePreviousOne(t *testing.T) {
	org := apitest.NewOrganization(t)
	createCalendar(org, "Berlin")

	created := createCalendar(org, "Lisbon")

	calendars := apitest.Get[openapi.HolidayCalendarList](org.Owner, "/holiday-calendars").Items
	assert.Equal(t, openapi.HolidayCalendar{ID: created.ID, Name: "Lisbon", IsDefault: true, MemberCount: 1}, calendars[0])
	assert.False(t, calendars[1].IsDefault)
}

func TestMembersOfADeletedCalendarFollowTheDefaultOne(t *testing.T) {
	org := apitest.NewOrganization(t)
	assigned, defaultCalendar := createCalendar(org, "Lisbon"), createCalendar(org, "Berlin")
	org.Owner.Put("/members/"+org.Owner.MemberID.String()+"/holiday-calendar", apitest.JSON{"calendarId": assigned.ID}).RequireStatus(204)
	require.Equal(t, &assigned.ID, apitest.Get[openapi.WorkCalendar](org.Owner, "/work-calendar").CalendarID)

	org.Owner.Delete(formatCalendarPath(assigned)).RequireStatus(204)

	assert.Equal(t, &defaultCalendar.ID, apitest.Get[openapi.WorkCalendar](org.Owner, "/work-calendar").CalendarID)
}

func TestSecondHolidayOnADateIsRefused(t *testing.T) {
	org := apitest.NewOrganization(t)
	path, holiday := formatCalendarPath(createCalendar(org, "Berlin"))+"/holidays", apitest.JSON{"date": "2027-12-24", "name": "Christmas Eve"}
	org.Owner.Post(path, holiday).RequireStatus(201)

	org.Owner.Post(path, holiday).RequireFieldError("date", "holiday_exists")
}

func TestPublicHolidaysIncludeThoseOfTheSubdivision(t *testing.T) {
	org := apitest.NewOrganization(t)

	dates := addPublicHolidays(org, createCalendar(org, "Munich"), "DE-BY", 2027)

	assert.Subset(t, dates, []string{"2027-01-06", "2027-03-26", "2027-05-27", "2027-10-03"})
}

func TestPublicHolidaysIncludeASubstituteDayBeforeNewYear(t *testing.T) {
	org := apitest.NewOrganization(t)

	assert.Contains(t, addPublicHolidays(org, createCalendar(org, "Austin"), "US", 2027), "2027-12-31")
}

func TestAddingPublicHolidaysTwiceAddsNoDuplicate(t *testing.T) {
	org := apitest.NewOrganization(t)
	created := createCalendar(org, "Madrid")
	expected := addPublicHolidays(org, created, "ES", 2027)

	assert.Equal(t, expected, addPublicHolidays(org, created, "ES", 2027))
}

func TestEveryListedRegionHasPublicHolidays(t *testing.T) {
	org := apitest.NewOrganization(t)
	created := createCalendar(org, "World")

	for index, region := range apitest.Get[openapi.HolidayRegionList](org.Owner, "/holiday-regions").Items {
		assert.NotEmpty(t, addPublicHolidays(org, created, region.Code, 2100-index), region.Code)
	}
}

func TestUnknownRegionIsRefused(t *testing.T) {
	org := apitest.NewOrganization(t)

	response := org.Owner.Post(formatCalendarPath(createCalendar(org, "Berlin"))+"/add-public-holidays", apitest.JSON{"region": "XX", "year": 2027})

	response.RequireFieldError("region", "not_found")
}

func TestMemberScheduleOverridesLaterSchedulesOfTheOrganization(t *testing.T) {
	org := apitest.NewOrganization(t)
	earlier := setSchedule(org, nil, "2027-01-01")
	own := setSchedule(org, &org.Owner.MemberID, "2027-02-01")
	setSchedule(org, nil, "2027-03-01")

	assert.Equal(t, []openapi.WorkSchedule{earlier, own}, apitest.Get[openapi.WorkCalendar](org.Owner, "/work-calendar").Schedules)
}

func TestScheduleWithTheSameEffectiveDateIsReplaced(t *testing.T) {
	org := apitest.NewOrganization(t)
	setSchedule(org, nil, "2027-01-01")

	replacement := setSchedule(org, nil, "2027-01-01")

	assert.Equal(t, []openapi.WorkSchedule{replacement}, apitest.Get[openapi.WorkScheduleList](org.Owner, "/work-schedules").Items)
}

func TestColleagueCannotReadASchedule(t *testing.T) {
	org := apitest.NewOrganization(t)
	colleague, memberFilter := org.AddManager(), "?memberId="+org.AddEmployee().MemberID.String()

	colleague.Get("/work-schedules" + memberFilter).RequireStatus(404)
	colleague.Get("/work-calendar" + memberFilter).RequireStatus(404)
}

func TestManagerCannotChangeCalendarsOrSchedules(t *testing.T) {
	org := apitest.NewOrganization(t)
	manager := org.AddManager()

	manager.Post("/holiday-calendars", apitest.JSON{"name": "Berlin"}).RequireStatus(403)
	manager.Post("/work-schedules", apitest.JSON{"weekdays": []int{1}, "hoursPerDay": 8}).RequireStatus(403)
}

func TestAnotherOrganizationCannotUseCalendarsOrSchedules(t *testing.T) {
	org := apitest.NewOrganization(t)
	created, schedule := createCalendar(org, "Berlin"), setSchedule(org, nil, "2027-01-01")
	outsider := org.AddOrganization(apitest.OrganizationOptions{}).Owner

	outsider.Get(formatCalendarPath(created) + "/holidays").RequireStatus(404)
	outsider.Put(formatCalendarPath(created), apitest.JSON{"name": "Renamed"}).RequireStatus(404)
	outsider.Delete("/work-schedules/" + schedule.ID.String()).RequireStatus(404)
	outsider.Put("/members/"+outsider.MemberID.String()+"/holiday-calendar", apitest.JSON{"calendarId": created.ID}).RequireStatus(404)
}

func TestMexicanHolidaysAreThoseOfTheFederalLabourLaw(t *testing.T) {
	org := apitest.NewOrganization(t)

	actual := addPublicHolidays(org, createCalendar(org, "Monterrey"), "MX", 2027)

	assert.Equal(t, []string{"2027-01-01", "2027-02-01", "2027-03-15", "2027-05-01", "2027-09-16", "2027-11-15", "2027-12-25"}, actual)
}

func TestMecklenburgVorpommernHasWomensDay(t *testing.T) {
	org := apitest.NewOrganization(t)

	assert.Contains(t, addPublicHolidays(org, createCalendar(org, "Rostock"), "DE-MV", 2027), "2027-03-08")
}
