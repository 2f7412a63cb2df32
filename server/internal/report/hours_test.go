package report_test

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

func getHours(client *apitest.Client, query string) openapi.HoursReport {
	return apitest.Get[openapi.HoursReport](client, "/reports/hours"+query)
}

func TestMinutesAreSummedBeforeRounding(t *testing.T) {
	org := apitest.NewOrganization(t)
	projectID := addProject(org.Owner, "Web shop")
	for _, date := range []string{"2027-03-01", "2027-03-02", "2027-03-03"} {
		logMinutes(org.Owner, projectID, date, 20)
	}

	actual := getCSVLines(org.Owner, "/reports/hours/csv"+march)

	assert.Equal(t, []string{"Person,Project,Hours,Minutes", org.Owner.Name + ",Web shop,1.00,60"}, actual)
}

func TestCSVKeepsNamesAndEscapesFormulas(t *testing.T) {
	org := apitest.NewOrganization(t)
	ming, joao := org.AddMember(apitest.MemberOptions{Name: "李明"}), org.AddMember(apitest.MemberOptions{Name: "João O'Brien"})
	projectID := addProject(org.Owner, "=1+1", ming, joao)
	logMinutes(ming, projectID, "2027-03-01", 30)
	logMinutes(joao, projectID, "2027-03-01", 90)

	actual := getCSVLines(org.Owner, "/reports/hours/csv"+march)

	assert.ElementsMatch(t, []string{"João O'Brien,'=1+1,1.50,90", "李明,'=1+1,0.50,30"}, actual[1:])
}

func TestCSVStartsWithAByteOrderMark(t *testing.T) {
	org := apitest.NewOrganization(t)

	actual := string(org.Owner.Get("/reports/hours/csv").RequireSuccess().Body)

	assert.True(t, strings.HasPrefix(actual, "\uFEFF"))
}

func TestChartSplitsAMonthIntoWeeks(t *testing.T) {
	org := apitest.NewOrganization(t)
	projectID := addProject(org.Owner, "Web shop")
	logMinutes(org.Owner, projectID, "2027-01-31", 60)
	logMinutes(org.Owner, projectID, "2027-02-07", 90)
	logMinutes(org.Owner, projectID, "2027-02-28", 120)

	actual := getHours(org.Owner, "?from=2027-02-03&to=2027-02-28")

	assert.Equal(t, map[string]float64{"2027-02-03": 1.5, "2027-02-08": 0, "2027-02-15": 0, "2027-02-22": 2}, mapPointsByDate(actual.Chart))
}

func TestGroupingByProjectSumsItsPeople(t *testing.T) {
	org := apitest.NewOrganization(t)
	employee := org.AddEmployee()
	projectID := addProject(org.Owner, "Web shop", employee)
	logMinutes(org.Owner, projectID, "2027-03-01", 60)
	logMinutes(employee, projectID, "2027-03-01", 30)

	actual := getHours(org.Owner, march+"&groupBy=project").Rows

	assert.Equal(t, []openapi.HoursRow{{ProjectID: &projectID, ProjectName: new("Web shop"), Minutes: 90, Hours: 1.5, PairCount: 2}}, actual)
}

func TestNextPageContinuesTheRows(t *testing.T) {
	org := apitest.NewOrganization(t)
	logMinutes(org.Owner, addProject(org.Owner, "Small"), "2027-03-01", 30)
	logMinutes(org.Owner, addProject(org.Owner, "Large"), "2027-03-02", 60)
	firstPage := getHours(org.Owner, march+"&limit=1")

	actual := getHours(org.Owner, march+"&limit=1&cursor="+*firstPage.NextCursor)

	require.Len(t, actual.Rows, 1)
	assert.Equal(t, "Small", *actual.Rows[0].ProjectName)
}

func TestHoursCoverOnlyWhatTheReaderMaySee(t *testing.T) {
	org := apitest.NewOrganization(t)
	manager := org.AddManager()
	report, colleague := org.AddReport(manager), org.AddEmployee()
	ownedID, otherID := addProject(manager, "Owned", colleague), addProject(org.Owner, "Other", report, colleague)
	logMinutes(report, otherID, "2027-03-01", 1)
	logMinutes(colleague, ownedID, "2027-03-01", 10)
	logMinutes(colleague, otherID, "2027-03-02", 100)

	actual := []int{getHours(report, march).TotalMinutes, getHours(manager, march).TotalMinutes, getHours(org.Owner, march).TotalMinutes}

	assert.Equal(t, []int{1, 11, 111}, actual)
}

func TestProjectFilterAcceptsAProjectThatTheReaderHasLeft(t *testing.T) {
	org := apitest.NewOrganization(t)
	employee := org.AddEmployee()
	projectID := addProject(org.Owner, "Web shop", employee)
	logMinutes(employee, projectID, "2027-03-01", 30)
	logMinutes(org.Owner, projectID, "2027-03-01", 60)
	org.Owner.Delete("/projects/" + projectID.String() + "/members/" + employee.MemberID.String()).RequireSuccess()

	assert.Equal(t, 30, getHours(employee, march+"&projectId="+projectID.String()).TotalMinutes)
}

func TestProjectFilterWithoutReadableHoursIsNotFound(t *testing.T) {
	org := apitest.NewOrganization(t)
	projectID := addProject(org.Owner, "Web shop")
	logMinutes(org.Owner, projectID, "2027-03-01", 60)

	org.AddEmployee().Get("/reports/hours" + march + "&projectId=" + projectID.String()).RequireStatus(404)
}

func TestEntriesThatNeedReviewAreLeftOut(t *testing.T) {
	org := apitest.NewOrganization(t)
	timerID := uuid.New()
	timer := apitest.JSON{"id": timerID, "projectId": addProject(org.Owner, "Web shop"), "start": org.Clock.Now()}
	org.Owner.Post("/time-entries", timer).RequireSuccess()
	org.Clock.Advance(60 * time.Hour)
	org.Owner.Post("/time-entries/"+timerID.String()+"/stop", apitest.JSON{"end": org.Clock.Now()}).RequireSuccess()

	assert.Zero(t, getHours(org.Owner, march).TotalMinutes)
}

func TestArchivedProjectsStayInTheReport(t *testing.T) {
	org := apitest.NewOrganization(t)
	projectID := addProject(org.Owner, "Web shop")
	logMinutes(org.Owner, projectID, "2027-03-01", 45)
	org.Owner.Post("/projects/"+projectID.String()+"/archive", nil).RequireSuccess()

	assert.Equal(t, 45, getHours(org.Owner, march).TotalMinutes)
}

func TestRangeThatEndsBeforeItStartsIsRefused(t *testing.T) {
	org := apitest.NewOrganization(t)

	org.Owner.Get("/reports/hours?from=2027-03-02&to=2027-03-01").RequireFieldError("to", "too_small")
}

func TestRangeOverTwentyYearsIsRefused(t *testing.T) {
	org := apitest.NewOrganization(t)

	org.Owner.Get("/reports/hours?from=2000-01-01&to=2027-03-01").RequireFieldError("to", "too_large")
}
