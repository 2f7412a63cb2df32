package member_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

// busyManager has one of everything that a deactivation touches.
type busyManager struct {
	*apitest.Client
	org           *apitest.Organization
	projectID     uuid.UUID
	taskID        uuid.UUID
	timerID       uuid.UUID
	ownLeaveID    uuid.UUID
	reportLeaveID uuid.UUID
}

func newBusyManager(t *testing.T) busyManager {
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
	return busyManager{manager, org, project.ID, task.ID, timer.ID, requestLeave(manager), requestLeave(org.AddReport(manager))}
}

func TestDeactivationPreviewCountsConsequences(t *testing.T) {
	manager := newBusyManager(t)

	actual := apitest.Get[openapi.DeactivationPreview](manager.org.Owner, getMemberPath(manager.Client)+"/deactivation-preview")

	expected := openapi.DeactivationPreview{
		OpenTaskCount: 1, PendingApprovalCount: 1, DirectReportCount: 1, OwnedProjectCount: 1, FutureLeaveCount: 1, HasRunningTimer: true,
	}
	assert.Equal(t, expected, actual)
}

func TestDeactivationUnassignsTasks(t *testing.T) {
	manager := newBusyManager(t)

	manager.org.Deactivate(manager.Client)

	assert.Nil(t, apitest.Get[openapi.Task](manager.org.Owner, "/tasks/"+manager.taskID.String()).AssigneeID)
}

func TestDeactivationStopsTimer(t *testing.T) {
	manager := newBusyManager(t)

	manager.org.Deactivate(manager.Client)

	assert.Equal(t, 60, apitest.Get[openapi.TimeEntry](manager.org.Owner, "/time-entries/"+manager.timerID.String()).Minutes)
}

func TestDeactivationCancelsFutureLeave(t *testing.T) {
	manager := newBusyManager(t)

	manager.org.Deactivate(manager.Client)

	assert.EqualValues(t, "cancelled", apitest.Get[openapi.LeaveRequest](manager.org.Owner, "/leave-requests/"+manager.ownLeaveID.String()).Status)
}

func TestDeactivationMovesPendingApprovalsToHR(t *testing.T) {
	manager := newBusyManager(t)
	hr := manager.org.AddHR()

	manager.org.Deactivate(manager.Client)

	hr.FindApproval(manager.reportLeaveID)
}

func TestProjectFilterListsMembersOnlyToProjectReaders(t *testing.T) {
	manager := newBusyManager(t)
	query := "projectId=" + manager.projectID.String()

	assert.Equal(t, []string{manager.Name}, listNames(manager.org.Owner, query))
	assert.Empty(t, listNames(manager.org.AddEmployee(), query))
}
