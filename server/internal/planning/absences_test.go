package planning_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/civil"
	"crewline/internal/openapi"
)

func listAbsences(client *apitest.Client, query string) []openapi.Absence {
	return apitest.Get[openapi.AbsenceList](client, "/absences"+query).Items
}

func listAbsenceDays(client *apitest.Client, query string) []openapi.AbsenceDay {
	return apitest.Get[openapi.AbsenceDayList](client, "/absences/days"+query).Items
}

func TestColleagueSeesOnlyTheDatesOfLeave(t *testing.T) {
	f := newFixture(t)
	f.takeLeave(f.employee, tuesday, tuesday, apitest.JSON{"halfDay": true})

	date := civil.MustParseDate(tuesday)
	expected := []openapi.Absence{{MemberID: f.employee.MemberID, DisplayName: f.employee.Name, StartDate: date, EndDate: date}}
	assert.Equal(t, expected, listAbsences(f.AddEmployee(), weekQuery))
	assert.Equal(t, expected, listAbsences(f.AddManager(), weekQuery))
}

func TestReadersOfARequestSeeItsType(t *testing.T) {
	f := newFixture(t)
	requestID := f.takeLeave(f.employee, tuesday, tuesday, apitest.JSON{"halfDay": true})

	for _, reader := range []*apitest.Client{f.employee, f.manager, f.Owner} {
		actual := listAbsences(reader, weekQuery)
		require.Len(t, actual, 1)
		assert.Equal(t, &requestID, actual[0].RequestID)
		assert.Equal(t, new("Sick leave"), actual[0].LeaveTypeName)
		assert.True(t, actual[0].HalfDay)
	}
}

func TestPendingLeaveIsListedOnlyForItsReaders(t *testing.T) {
	f := newFixture(t)
	f.requestLeave(f.employee, monday, friday)

	assert.Empty(t, listAbsences(f.AddEmployee(), weekQuery))
	actual := listAbsences(f.manager, weekQuery)
	require.Len(t, actual, 1)
	assert.True(t, actual[0].IsPending)
}

func TestRejectedAndCancelledLeaveIsNoAbsence(t *testing.T) {
	f := newFixture(t)
	f.manager.Reject(f.requestLeave(f.employee, monday, monday), "Release day")
	cancelledID := f.takeLeave(f.employee, friday, friday)
	f.employee.Post("/leave-requests/"+cancelledID.String()+"/cancel", nil).RequireSuccess()

	assert.Empty(t, listAbsences(f.Owner, weekQuery))
}

func TestAbsencesThatTouchTheRangeAreListed(t *testing.T) {
	f := newFixture(t)
	f.takeLeave(f.employee, monday, wednesday)

	assert.Len(t, listAbsences(f.Owner, "?from=2027-03-01&to="+monday), 1)
	assert.Len(t, listAbsences(f.Owner, "?from="+wednesday+"&to=2027-03-31"), 1)
	assert.Empty(t, listAbsences(f.Owner, "?from=2027-03-25&to=2027-03-31"))
}

func TestAbsencesFilterByTeamAndMember(t *testing.T) {
	f := newFixture(t)
	designer := f.AddMember(apitest.MemberOptions{Team: "Design"})
	f.takeLeave(designer, monday, friday)
	f.takeLeave(f.employee, monday, friday)

	expected := []uuid.UUID{designer.MemberID}
	assert.Equal(t, expected, listMemberIDs(listAbsences(f.Owner, weekQuery+"&team=Design")))
	assert.Equal(t, expected, listMemberIDs(listAbsences(f.Owner, weekQuery+"&memberId="+designer.MemberID.String())))
}

func TestAbsencesWithOneFirstDayArePagedWithoutLoss(t *testing.T) {
	f := newFixture(t)
	colleague := f.AddEmployee()
	f.takeLeave(f.employee, monday, friday)
	f.takeLeave(colleague, monday, friday)

	firstPage := apitest.Get[openapi.AbsenceList](f.Owner, "/absences"+weekQuery+"&limit=1")
	require.NotNil(t, firstPage.NextCursor)
	secondPage := listAbsences(f.Owner, weekQuery+"&limit=1&cursor="+*firstPage.NextCursor)

	expected := []uuid.UUID{f.employee.MemberID, colleague.MemberID}
	assert.ElementsMatch(t, expected, listMemberIDs(append(firstPage.Items, secondPage...)))
}

func TestAbsencesStayInsideTheirOrganization(t *testing.T) {
	f := newFixture(t)
	f.takeLeave(f.employee, monday, friday)
	foreignOwner := f.AddOrganization(apitest.OrganizationOptions{}).Owner

	assert.Empty(t, listAbsences(foreignOwner, weekQuery))
	assert.Zero(t, listAbsenceDays(foreignOwner, weekQuery)[0].AwayCount)
	foreignOwner.Get("/absences" + weekQuery + "&memberId=" + f.employee.MemberID.String()).RequireStatus(404)
}

func TestAbsenceDaysCountApprovedAndPendingLeaveApart(t *testing.T) {
	f := newFixture(t)
	f.addHoliday(wednesday, "Founding day")
	f.takeLeave(f.AddEmployee(), "2027-03-15", tuesday)
	f.requestLeave(f.employee, tuesday, friday)

	expected := []openapi.AbsenceDay{
		{Date: civil.MustParseDate(monday), AwayCount: 1},
		{Date: civil.MustParseDate(tuesday), AwayCount: 1, PendingCount: 1},
		{Date: civil.MustParseDate(wednesday), PendingCount: 1, HolidayName: new("Founding day")},
	}
	assert.Equal(t, expected, listAbsenceDays(f.manager, "?from="+monday+"&to="+wednesday))
}

func TestAbsenceDaysHidePendingLeaveFromColleagues(t *testing.T) {
	f := newFixture(t)
	f.requestLeave(f.employee, monday, monday)

	expected := []openapi.AbsenceDay{{Date: civil.MustParseDate(monday)}}
	assert.Equal(t, expected, listAbsenceDays(f.AddEmployee(), "?from="+monday+"&to="+monday))
}

func TestEveryPlanningRouteBoundsItsRange(t *testing.T) {
	org := apitest.NewOrganization(t)

	for _, path := range []string{"/absences", "/absences/days", "/leave-impact", "/workload"} {
		org.Owner.Get(path + "?from=2028-01-01&to=2028-12-31").RequireStatus(200)
		org.Owner.Get(path+"?from=2028-01-01&to=2029-01-01").RequireFieldError("to", "too_large")
		org.Owner.Get(path+"?from=2028-01-02&to=2028-01-01").RequireFieldError("to", "too_small")
	}
}
