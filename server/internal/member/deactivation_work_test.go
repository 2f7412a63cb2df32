package member_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

// deactivationFixture is a manager with one record of each kind that a deactivation changes.
type deactivationFixture struct {
	*apitest.Organization
	manager       *apitest.Client
	taskID        uuid.UUID
	timerID       uuid.UUID
	ownLeaveID    uuid.UUID
	reportLeaveID uuid.UUID
}

func newDeactivationFixture(t *testing.T) deactivationFixture {
	t.Helper()
	org := apitest.NewOrganization(t)
	manager := org.AddManager()
	leaveType := apitest.Post[openapi.LeaveType](org.Owner, "/leave-types", apitest.JSON{"name": "Annual", "annualDays": 20, "requiresApproval": true})
	requestLeave := func(client *apitest.Client) uuid.UUID {
		return apitest.Post[openapi.LeaveRequest](client, "/leave-requests", apitest.JSON{
			"id": uuid.New(), "leaveTypeId": leaveType.ID, "startDate": "2027-04-05", "endDate": "2027-04-06",
		}).ID
	}
	project := apitest.Post[openapi.Project](manager, "/projects", apitest.JSON{"name": "Website", "startDate": "2027-01-04"})
	task := apitest.Post[openapi.Task](manager, "/tasks", apitest.JSON{"projectId": project.ID, "title": "Launch", "assigneeId": manager.MemberID})
	timer := apitest.Post[openapi.TimeEntry](manager, "/time-entries", apitest.JSON{
		"id": uuid.New(), "projectId": project.ID, "start": org.Clock.Now().Add(-time.Hour),
	})
	return deactivationFixture{
		Organization: org, manager: manager, taskID: task.ID, timerID: timer.ID,
		ownLeaveID: requestLeave(manager), reportLeaveID: requestLeave(org.AddReport(manager)),
	}
}

func TestDeactivationPreviewCountsConsequences(t *testing.T) {
	f := newDeactivationFixture(t)

	actual := apitest.Get[openapi.DeactivationPreview](f.Owner, formatMemberPath(f.manager)+"/deactivation-preview")

	expected := openapi.DeactivationPreview{
		OpenTaskCount: 1, PendingApprovalCount: 1, DirectReportCount: 1, OwnedProjectCount: 1, FutureLeaveCount: 1, HasRunningTimer: true,
	}
	assert.Equal(t, expected, actual)
}

func TestDeactivationUnassignsTasks(t *testing.T) {
	f := newDeactivationFixture(t)

	f.Deactivate(f.manager)

	assert.Nil(t, apitest.Get[openapi.Task](f.Owner, "/tasks/"+f.taskID.String()).AssigneeID)
}

func TestDeactivationStopsTimer(t *testing.T) {
	f := newDeactivationFixture(t)

	f.Deactivate(f.manager)

	assert.Equal(t, 60, apitest.Get[openapi.TimeEntry](f.Owner, "/time-entries/"+f.timerID.String()).Minutes)
}

func TestDeactivationCancelsFutureLeave(t *testing.T) {
	f := newDeactivationFixture(t)

	f.Deactivate(f.manager)

	assert.Equal(t, openapi.LeaveStatusCancelled, f.GetLeaveRequest(f.ownLeaveID).Status)
}

func TestDeactivationMovesPendingApprovalsToHR(t *testing.T) {
	f := newDeactivationFixture(t)
	hr := f.AddHR()

	f.Deactivate(f.manager)

	inbox := hr.ListInbox()
	require.Len(t, inbox, 1)
	assert.Equal(t, f.reportLeaveID, inbox[0].SubjectID)
}
