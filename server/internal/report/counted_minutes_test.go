package report_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

func getOnlyEntryPath(member *apitest.Client) string {
	return "/time-entries/" + apitest.Get[openapi.TimeEntryList](member, "/time-entries").Items[0].ID.String()
}

func TestLongRangeCountsPartialMonthsByDay(t *testing.T) {
	org := apitest.NewOrganization(t)
	projectID := addProject(org.Owner, "Web shop")
	for _, date := range []string{"2026-12-14", "2026-12-15", "2026-12-31", "2027-01-01", "2027-02-28", "2027-03-01", "2027-03-02"} {
		logMinutes(org.Owner, projectID, date, 60)
	}

	actual := getHours(org.Owner, "?from=2026-12-15&to=2027-03-01")

	assert.Equal(t, map[string]float64{"2026-12-15": 2, "2027-01-01": 1, "2027-02-01": 1, "2027-03-01": 1}, mapPointsByDate(actual.Chart))
}

func TestLongRangeFollowsAnEntryToAnotherMonth(t *testing.T) {
	org := apitest.NewOrganization(t)
	projectID := addProject(org.Owner, "Web shop")
	logMinutes(org.Owner, projectID, "2027-01-20", 60)
	change := apitest.JSON{"projectId": projectID, "start": "2027-02-03T08:00:00Z", "end": "2027-02-03T10:00:00Z"}
	org.Owner.Put(getOnlyEntryPath(org.Owner), change).RequireSuccess()

	actual := getHours(org.Owner, firstQuarter)

	assert.Equal(t, map[string]float64{"2027-01-01": 0, "2027-02-01": 2, "2027-03-01": 0}, mapPointsByDate(actual.Chart))
}

func TestLongRangeHasNoRowForADeletedEntry(t *testing.T) {
	org := apitest.NewOrganization(t)
	logMinutes(org.Owner, addProject(org.Owner, "Web shop"), "2027-01-20", 60)
	org.Owner.Delete(getOnlyEntryPath(org.Owner)).RequireSuccess()

	actual := getHours(org.Owner, firstQuarter).Rows

	assert.Empty(t, actual)
}

func TestLongRangeHidesAColleaguesHours(t *testing.T) {
	org := apitest.NewOrganization(t)
	employee := org.AddEmployee()
	logMinutes(org.Owner, addProject(org.Owner, "Web shop", employee), "2027-01-20", 60)

	actual := getHours(employee, firstQuarter).Rows

	assert.Empty(t, actual)
}
