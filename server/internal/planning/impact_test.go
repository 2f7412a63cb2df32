package planning_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/civil"
	"crewline/internal/openapi"
)

func formatImpactPath(requestID uuid.UUID) string {
	return "/leave-requests/" + requestID.String() + "/impact"
}

func getImpact(client *apitest.Client, requestID uuid.UUID) openapi.LeaveImpact {
	return apitest.Get[openapi.LeaveImpact](client, formatImpactPath(requestID))
}

func previewImpact(client *apitest.Client) openapi.LeaveImpact {
	return apitest.Get[openapi.LeaveImpact](client, "/leave-impact"+weekQuery)
}

func TestImpactListsTheTaskDueDuringTheLeave(t *testing.T) {
	f := newFixture(t)
	taskID := f.createTask(friday, apitest.JSON{"estimateHours": 8})
	f.logTime(f.employee, taskID, 100*time.Minute)
	f.createTask("2027-03-27")

	expected := []openapi.DueTask{{
		ID: taskID, Title: "Payment testing", ProjectID: f.projectID, ProjectName: "Web shop",
		DueDate: civil.MustParseDate(friday), RemainingHours: new(6.33), CanReassign: true,
	}}
	assert.Equal(t, expected, getImpact(f.manager, f.requestLeave(f.employee, monday, friday)).DueTasks)
}

func TestImpactLeavesOutDoneArchivedAndOthersTasks(t *testing.T) {
	f := newFixture(t)
	f.Owner.Post("/tasks/"+f.createTask(tuesday).String()+"/status", apitest.JSON{"status": "done"}).RequireSuccess()
	f.Owner.Post("/tasks/"+f.createTask(tuesday).String()+"/archive", nil).RequireSuccess()
	f.createTask(tuesday, apitest.JSON{"assigneeId": f.manager.MemberID})
	archivedProjectID := createProject(f.manager)
	f.createTask(tuesday, apitest.JSON{"projectId": archivedProjectID})
	f.Owner.Post("/projects/"+archivedProjectID.String()+"/archive", nil).RequireSuccess()

	assert.Empty(t, previewImpact(f.employee).DueTasks)
}

func TestApproverSeesOnlyTasksThatTheyMayRead(t *testing.T) {
	f := newFixture(t)
	approver := f.AddEmployee()
	f.UpdateMember(f.employee, apitest.JSON{"managerId": approver.MemberID})
	f.createTask(tuesday)

	actual := getImpact(approver, f.requestLeave(f.employee, monday, friday))

	assert.Empty(t, actual.DueTasks)
	assert.Zero(t, actual.DueTaskCount)
}

func TestOnlyEditorsOfATaskMayReassignIt(t *testing.T) {
	f := newFixture(t)
	f.createTask(tuesday, apitest.JSON{"projectId": createProject(f.Owner)})
	requestID := f.requestLeave(f.employee, monday, friday)

	assert.False(t, getImpact(f.employee, requestID).DueTasks[0].CanReassign)
	assert.False(t, getImpact(f.manager, requestID).DueTasks[0].CanReassign)
	assert.True(t, getImpact(f.Owner, requestID).DueTasks[0].CanReassign)
}

func TestImpactCountsTasksBeyondItsLimit(t *testing.T) {
	f := newFixture(t)
	for range 51 {
		f.createTask(tuesday)
	}

	actual := previewImpact(f.employee)

	assert.Len(t, actual.DueTasks, 50)
	assert.Equal(t, 51, actual.DueTaskCount)
}

func TestTeammatesShareATeamAManagerOrAProject(t *testing.T) {
	f := newFixture(t)
	f.UpdateMember(f.employee, apitest.JSON{"team": "Engineering"})
	teamMember := f.AddMember(apitest.MemberOptions{Team: "Engineering"})
	peer := f.AddReport(f.manager)
	projectMember := f.AddEmployee()
	f.createTask(monday)
	f.createTask(monday, apitest.JSON{"assigneeId": projectMember.MemberID})
	unrelated := f.AddMember(apitest.MemberOptions{Team: "Design"})
	for _, member := range []*apitest.Client{f.employee, teamMember, peer, projectMember, unrelated} {
		f.takeLeave(member, wednesday, friday)
	}

	actual := previewImpact(f.employee)

	expected := []uuid.UUID{teamMember.MemberID, peer.MemberID, projectMember.MemberID}
	assert.ElementsMatch(t, expected, listMemberIDs(actual.AbsentMembers))
	assert.Equal(t, 3, actual.AbsenceCount)
}

func TestMembersWithNoTeamAndNoManagerAreTeammates(t *testing.T) {
	f := newFixture(t)
	colleague := f.AddEmployee()
	f.takeLeave(colleague, monday, monday)
	f.takeLeave(f.employee, monday, monday)

	assert.Equal(t, []uuid.UUID{colleague.MemberID}, listMemberIDs(previewImpact(f.AddEmployee()).AbsentMembers))
}

func TestImpactShowsATeammatesLeaveAsAColleagueSeesIt(t *testing.T) {
	f := newFixture(t)
	f.takeLeave(f.AddReport(f.manager), monday, tuesday)
	f.requestLeave(f.AddReport(f.manager), monday, tuesday)

	actual := previewImpact(f.employee).AbsentMembers

	require.Len(t, actual, 1)
	assert.Nil(t, actual[0].LeaveTypeName)
	assert.Nil(t, actual[0].RequestID)
}

func TestImpactOfAnUnreadableRequestIsNotFound(t *testing.T) {
	f := newFixture(t)
	path := formatImpactPath(f.requestLeave(f.employee, monday, friday))

	f.AddManager().Get(path).RequireStatus(404)
	f.AddOrganization(apitest.OrganizationOptions{}).Owner.Get(path).RequireStatus(404)
}

func TestPreviewForAnotherMemberNeedsTheRightToReadTheirLeave(t *testing.T) {
	f := newFixture(t)
	f.createTask(tuesday)
	path := "/leave-impact" + weekQuery + "&memberId=" + f.employee.MemberID.String()

	assert.Len(t, apitest.Get[openapi.LeaveImpact](f.Owner, path).DueTasks, 1)
	f.AddEmployee().Get(path).RequireStatus(404)
}
