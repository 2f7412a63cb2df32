package planning_test

import (
	"testing"
	"time"

	"github.com/google/uuid"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

// The week of Monday 2027-03-22 lies ahead, since today is Wednesday 2027-03-10.
const (
	monday    = "2027-03-22"
	tuesday   = "2027-03-23"
	wednesday = "2027-03-24"
	friday    = "2027-03-26"
	weekQuery = "?from=2027-03-22&to=2027-03-28"
)

// fixture is an organization with a leave type, a manager, their report and a project of that manager.
type fixture struct {
	*apitest.Organization
	manager     *apitest.Client
	employee    *apitest.Client
	leaveTypeID uuid.UUID
	projectID   uuid.UUID
}

func newFixture(t *testing.T) fixture {
	org := apitest.NewOrganization(t)
	manager := org.AddManager()
	return fixture{
		Organization: org,
		manager:      manager,
		employee:     org.AddReport(manager),
		leaveTypeID:  apitest.Post[openapi.LeaveType](org.Owner, "/leave-types", apitest.JSON{"name": "Sick leave"}).ID,
		projectID:    createProject(manager),
	}
}

func createProject(owner *apitest.Client) uuid.UUID {
	return apitest.Post[openapi.Project](owner, "/projects", apitest.JSON{"name": "Web shop", "startDate": "2027-01-04"}).ID
}

// requestLeave returns the id of a pending request.
func (f fixture) requestLeave(requester *apitest.Client, startDate, endDate string, overrides ...apitest.JSON) uuid.UUID {
	body := apitest.JSON{"id": uuid.New(), "leaveTypeId": f.leaveTypeID, "startDate": startDate, "endDate": endDate, "reason": "Surgery"}
	return apitest.Post[openapi.LeaveRequestDetail](requester, "/leave-requests", body.With(overrides...)).ID
}

// takeLeave returns the id of an approved request.
func (f fixture) takeLeave(requester *apitest.Client, startDate, endDate string, overrides ...apitest.JSON) uuid.UUID {
	requestID := f.requestLeave(requester, startDate, endDate, overrides...)
	approver := f.Owner
	if len(f.manager.ListInbox()) > 0 {
		approver = f.manager
	}
	approver.Approve(requestID)
	return requestID
}

// createTask assigns a task in the fixture's project to the employee.
func (f fixture) createTask(dueDate string, overrides ...apitest.JSON) uuid.UUID {
	body := apitest.JSON{"projectId": f.projectID, "title": "Payment testing", "assigneeId": f.employee.MemberID, "dueDate": dueDate}
	return apitest.Post[openapi.Task](f.Owner, "/tasks", body.With(overrides...)).ID
}

func (f fixture) logTime(member *apitest.Client, taskID uuid.UUID, duration time.Duration) {
	start := time.Date(2027, time.March, 9, 7, 0, 0, 0, time.UTC)
	member.Post("/time-entries", apitest.JSON{
		"id": uuid.New(), "projectId": f.projectID, "taskId": taskID, "start": start, "end": start.Add(duration),
	}).RequireSuccess()
}

func (f fixture) addHoliday(date, name string) {
	f.Owner.Post(f.CreateDefaultCalendar()+"/holidays", apitest.JSON{"date": date, "name": name}).RequireSuccess()
}

func listMemberIDs(absences []openapi.Absence) []uuid.UUID {
	memberIDs := make([]uuid.UUID, len(absences))
	for index, absence := range absences {
		memberIDs[index] = absence.MemberID
	}
	return memberIDs
}
