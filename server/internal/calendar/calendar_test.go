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
	otherOwner := org.AddOrganization(apitest.OrganizationOptions{}).Owner

	otherOwner.Get(formatCalendarPath(created) + "/holidays").RequireStatus(404)
	otherOwner.Put(formatCalendarPath(created), apitest.JSON{"name": "Renamed"}).RequireStatus(404)
	otherOwner.Delete("/work-schedules/" + schedule.ID.String()).RequireStatus(404)
	otherOwner.Put("/members/"+otherOwner.MemberID.String()+"/holiday-calendar", apitest.JSON{"calendarId": created.ID}).RequireStatus(404)
}
