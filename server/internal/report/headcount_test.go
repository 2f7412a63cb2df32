package report_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

// newChangingOrganization has the owner, a designer hired in February, and a designer who leaves in March.
func newChangingOrganization(t *testing.T) *apitest.Organization {
	t.Helper()
	org := apitest.NewOrganization(t)
	org.AddMember(apitest.MemberOptions{Team: "Design", HireDate: "2027-02-15"})
	org.Deactivate(org.AddMember(apitest.MemberOptions{Team: "Design"}))
	return org
}

func getHeadcount(client *apitest.Client) openapi.HeadcountReport {
	return apitest.Get[openapi.HeadcountReport](client, "/reports/headcount"+firstQuarter)
}

func TestHeadcountFollowsHireAndEndDates(t *testing.T) {
	org := newChangingOrganization(t)

	actual := mapPointsByDate(getHeadcount(org.Owner).Chart)

	assert.Equal(t, map[string]float64{"2027-01-01": 2, "2027-02-01": 3, "2027-03-01": 2}, actual)
}

func TestHeadcountListsEachTeamWithItsChanges(t *testing.T) {
	org := newChangingOrganization(t)

	actual := getHeadcount(org.Owner).Rows

	assert.Equal(t, []openapi.HeadcountRow{{Headcount: 1}, {Team: new("Design"), Headcount: 1, JoinedCount: 1, LeftCount: 1}}, actual)
}

func TestHeadcountCSVHasEachTeamsSeriesAfterItsTotals(t *testing.T) {
	org := newChangingOrganization(t)

	actual := getCSVLines(org.Owner, "/reports/headcount/csv?from=2027-01-01&to=2027-03-20")

	expected := []string{
		"Team,Headcount,Joined,Left,Headcount 2027-01-31,Headcount 2027-02-28,Headcount 2027-03-20",
		"No team,1,0,0,1,1,1",
		"Design,1,1,1,1,2,1",
	}
	assert.Equal(t, expected, actual)
}

func TestHeadcountLeavesOutInvitations(t *testing.T) {
	org := apitest.NewOrganization(t)
	org.Owner.Post("/invites", apitest.JSON{"email": "ana@example.com", "hireDate": "2027-01-04"}).RequireSuccess()

	assert.Equal(t, 1, getHeadcount(org.Owner).Headcount)
}

func TestManagersCountOnlyThemselvesAndTheirReports(t *testing.T) {
	org := apitest.NewOrganization(t)
	manager := org.AddManager()
	org.AddReport(manager)

	assert.Equal(t, 2, getHeadcount(manager).Headcount)
}
