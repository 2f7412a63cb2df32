package planning_test

import (
	"maps"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/civil"
	"crewline/internal/database"
	"crewline/internal/openapi"
	"crewline/internal/planning"
)

func (f fixture) listWorkloads(query string) map[uuid.UUID]openapi.Workload {
	workloads := map[uuid.UUID]openapi.Workload{}
	for _, workload := range apitest.Get[openapi.WorkloadList](f.manager, "/workload"+query).Items {
		workloads[workload.MemberID] = workload
	}
	return workloads
}

func (f fixture) getWeekWorkload(member *apitest.Client) openapi.Workload {
	return f.listWorkloads(weekQuery)[member.MemberID]
}

func assertHours(t *testing.T, expected, actual float64) {
	t.Helper()
	assert.InDelta(t, expected, actual, 0)
}

func TestEmployeeMayNotReadWorkload(t *testing.T) {
	newFixture(t).employee.Get("/workload" + weekQuery).RequireStatus(403)
}

func TestDefaultWeekHasFortyAvailableHours(t *testing.T) {
	f := newFixture(t)

	assertHours(t, 40, f.getWeekWorkload(f.employee).AvailableHours)
}

func TestScheduleHolidayAndLeaveReduceAvailableHours(t *testing.T) {
	f := newFixture(t)
	f.Owner.Post("/work-schedules", apitest.JSON{"memberId": f.employee.MemberID, "weekdays": []int{1, 2, 3, 4}, "hoursPerDay": 6}).RequireSuccess()
	f.addHoliday(monday, "Founding day")
	f.takeLeave(f.employee, monday, tuesday)
	f.takeLeave(f.employee, wednesday, wednesday, apitest.JSON{"halfDay": true})

	// Half of Wednesday and all of Thursday remain.
	assertHours(t, 9, f.getWeekWorkload(f.employee).AvailableHours)
}

func TestPendingLeaveKeepsHoursAvailable(t *testing.T) {
	f := newFixture(t)
	f.requestLeave(f.employee, monday, friday)

	assertHours(t, 40, f.getWeekWorkload(f.employee).AvailableHours)
}

func TestNoHoursAreAvailableBeforeTheHireDate(t *testing.T) {
	f := newFixture(t)
	newHire := f.AddMember(apitest.MemberOptions{HireDate: wednesday, Manager: f.manager})

	assertHours(t, 24, f.getWeekWorkload(newHire).AvailableHours)
}

func TestNoHoursAreAvailableAfterTheEndDate(t *testing.T) {
	f := newFixture(t)
	f.Deactivate(f.employee)

	assertHours(t, 24, f.listWorkloads("?from=2027-03-08&to=2027-03-14")[f.employee.MemberID].AvailableHours)
}

func TestMemberWhoLeftBeforeTheRangeHasNoWorkload(t *testing.T) {
	f := newFixture(t)
	f.Deactivate(f.employee)

	assert.NotContains(t, f.listWorkloads(weekQuery), f.employee.MemberID)
}

func TestEveryonesLoggedTimeReducesTheRemainingEstimate(t *testing.T) {
	f := newFixture(t)
	taskID := f.createTask(tuesday, apitest.JSON{"estimateHours": 10})
	f.logTime(f.employee, taskID, 90*time.Minute)
	f.logTime(f.manager, taskID, time.Hour)

	assertHours(t, 7.5, f.getWeekWorkload(f.employee).AssignedHours)
}

func TestOverrunTaskDoesNotOffsetAnother(t *testing.T) {
	f := newFixture(t)
	f.logTime(f.employee, f.createTask(tuesday, apitest.JSON{"estimateHours": 1}), 5*time.Hour)
	f.createTask(tuesday, apitest.JSON{"estimateHours": 6})

	assertHours(t, 6, f.getWeekWorkload(f.employee).AssignedHours)
}

func TestAssignedHoursAreRoundedOnce(t *testing.T) {
	f := newFixture(t)
	for _, dueDate := range []string{monday, tuesday, wednesday} {
		f.logTime(f.employee, f.createTask(dueDate, apitest.JSON{"estimateHours": 1}), 40*time.Minute)
	}

	assertHours(t, 1, f.getWeekWorkload(f.employee).AssignedHours)
}

func TestDoneTaskAddsNoWorkload(t *testing.T) {
	f := newFixture(t)
	taskID := f.createTask(tuesday, apitest.JSON{"estimateHours": 6})
	f.employee.Post("/tasks/"+taskID.String()+"/status", apitest.JSON{"status": "done"}).RequireSuccess()

	assert.Zero(t, f.getWeekWorkload(f.employee).TaskCount)
}

func TestWorkloadIsSplitIntoWeeksWithUnestimatedTasksApart(t *testing.T) {
	f := newFixture(t)
	f.createTask("2027-03-28", apitest.JSON{"estimateHours": 30})
	f.createTask(friday)
	f.createTask("2027-03-29", apitest.JSON{"estimateHours": 4})
	f.createTask(monday, apitest.JSON{"estimateHours": 99})

	expected := openapi.Workload{
		MemberID: f.employee.MemberID, DisplayName: f.employee.Name,
		AvailableHours: 40, AssignedHours: 34, TaskCount: 3, UnestimatedTaskCount: 1,
		Weeks: []openapi.WorkloadWeek{
			{WeekStart: civil.MustParseDate(monday), AvailableHours: 24, AssignedHours: 30, TaskCount: 2, UnestimatedTaskCount: 1},
			{WeekStart: civil.MustParseDate("2027-03-29"), AvailableHours: 16, AssignedHours: 4, TaskCount: 1},
		},
	}
	assert.Equal(t, expected, f.listWorkloads("?from=" + wednesday + "&to=2027-03-30")[f.employee.MemberID])
}

func TestWorkloadFiltersSelectMembers(t *testing.T) {
	f := newFixture(t)
	f.UpdateMember(f.employee, apitest.JSON{"team": "Engineering"})

	for _, filter := range []string{"&team=Engineering", "&managerId=" + f.manager.MemberID.String()} {
		actual := f.listWorkloads(weekQuery + filter)
		assert.Len(t, actual, 1, filter)
		assert.Contains(t, actual, f.employee.MemberID, filter)
	}
}

func TestProjectFilterKeepsTasksOfOtherProjects(t *testing.T) {
	f := newFixture(t)
	f.createTask(tuesday, apitest.JSON{"estimateHours": 2})
	f.createTask(tuesday, apitest.JSON{"estimateHours": 3, "projectId": createProject(f.Owner)})

	actual := f.listWorkloads(weekQuery + "&projectId=" + f.projectID.String())

	assert.NotContains(t, actual, f.Owner.MemberID)
	assertHours(t, 5, actual[f.employee.MemberID].AssignedHours)
}

func TestWorkloadStaysInsideItsOrganization(t *testing.T) {
	f := newFixture(t)
	foreignOwner := f.AddOrganization(apitest.OrganizationOptions{}).Owner

	assert.NotContains(t, f.listWorkloads(weekQuery), foreignOwner.MemberID)
	foreignOwner.Get("/workload" + weekQuery + "&projectId=" + f.projectID.String()).RequireStatus(404)
	foreignOwner.Get("/workload" + weekQuery + "&managerId=" + f.manager.MemberID.String()).RequireStatus(404)
}

func TestManagerSeesTheWorkloadOfReportsAndOfMembersOfOwnedProjects(t *testing.T) {
	f := newFixture(t)
	projectMember := f.AddEmployee()
	f.createTask(tuesday, apitest.JSON{"assigneeId": projectMember.MemberID})
	f.createTask(tuesday, apitest.JSON{"assigneeId": f.AddEmployee().MemberID, "projectId": createProject(f.Owner)})

	expected := []uuid.UUID{f.manager.MemberID, f.employee.MemberID, projectMember.MemberID}
	assert.ElementsMatch(t, expected, slices.Collect(maps.Keys(f.listWorkloads(weekQuery))))
}

func TestOverdueTasksAreCountedApart(t *testing.T) {
	f := newFixture(t)
	f.createTask("2027-03-09", apitest.JSON{"estimateHours": 6})
	f.createTask("2027-03-10", apitest.JSON{"estimateHours": 6})

	actual := f.getWeekWorkload(f.employee)

	assert.Equal(t, 1, actual.OverdueTaskCount)
	assertHours(t, 0, actual.AssignedHours)
}

func TestWorkloadQueryCountIsIndependentOfMembersAndTasks(t *testing.T) {
	f := newFixture(t)
	countQueries := func() int64 {
		ctx, queryCount := database.WithQueryCounter(t.Context())
		filter := planning.WorkloadFilter{DateRange: planning.DateRange{From: civil.MustParseDate(monday), To: civil.MustParseDate(friday)}}
		_, err := planning.NewService(f.DB).ListWorkloads(ctx, f.NewActor(f.Owner), filter, database.PageRequest{Limit: 50})
		require.NoError(t, err)
		return queryCount.Load()
	}
	expected := countQueries()
	require.Positive(t, expected)

	newMember := f.AddReport(f.manager)
	f.createTask(tuesday, apitest.JSON{"assigneeId": newMember.MemberID})
	f.takeLeave(newMember, monday, monday)

	assert.Equal(t, expected, countQueries())
}
