package approval_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"

	"crewline/internal/apitest"
	"crewline/internal/civil"
	"crewline/internal/openapi"
)

const (
	leaveTypeName = "Parental leave"
	leaveReason   = "A private matter"
	today         = "2027-03-10"
)

// fixture is an organization in which employee reports to manager. Leave stands for every request type.
type fixture struct {
	*apitest.Organization
	manager     *apitest.Client
	employee    *apitest.Client
	leaveTypeID uuid.UUID
	// nextMonday is the date of the next request, so that no two overlap.
	nextMonday civil.Date
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	f := &fixture{Organization: apitest.NewOrganization(t), nextMonday: civil.MustParseDate("2027-04-05")}
	f.manager = f.AddManager()
	f.employee = f.AddReport(f.manager)
	f.leaveTypeID = f.createLeaveType(leaveTypeName, true)
	return f
}

func (f *fixture) createLeaveType(name string, requiresApproval bool) uuid.UUID {
	return apitest.Post[openapi.LeaveType](f.Owner, "/leave-types", apitest.JSON{"name": name, "annualDays": nil, "requiresApproval": requiresApproval}).ID
}

// submitRequest returns the id of a new one-day request of requester.
func (f *fixture) submitRequest(requester *apitest.Client) uuid.UUID {
	date := f.nextMonday.String()
	f.nextMonday = f.nextMonday.AddDays(7)
	return requestLeave(requester, f.leaveTypeID, date, date)
}

// addApprovedLeave returns the id of leave that needs no approval.
func (f *fixture) addApprovedLeave(member *apitest.Client, startDate, endDate string) uuid.UUID {
	return requestLeave(member, f.createLeaveType(uuid.NewString(), false), startDate, endDate)
}

func requestLeave(member *apitest.Client, leaveTypeID uuid.UUID, startDate, endDate string) uuid.UUID {
	input := apitest.JSON{"id": uuid.New(), "leaveTypeId": leaveTypeID, "startDate": startDate, "endDate": endDate, "reason": leaveReason}
	return apitest.Post[openapi.LeaveRequestDetail](member, "/leave-requests", input).ID
}

func setDelegate(member, delegate *apitest.Client) {
	member.Put("/me/delegate", apitest.JSON{"delegateId": delegate.MemberID}).RequireSuccess()
}

// listApprovers returns those of candidates whose inbox holds the request.
func listApprovers(requestID uuid.UUID, candidates ...*apitest.Client) []string {
	var approvers []*apitest.Client
	for _, candidate := range candidates {
		for _, approval := range candidate.ListInbox() {
			if approval.SubjectID == requestID {
				approvers = append(approvers, candidate)
			}
		}
	}
	return listNames(approvers...)
}

func listNames(clients ...*apitest.Client) []string {
	var names []string
	for _, client := range clients {
		names = append(names, client.Name)
	}
	return names
}

func formatActionPath(approvalID uuid.UUID, action string) string {
	return fmt.Sprintf("/approvals/%s/%s", approvalID, action)
}

// mixedRequests are one pending request of each type, in the order of submission.
type mixedRequests struct {
	projectID, leaveID, expenseID, timesheetID uuid.UUID
}

func (f *fixture) submitMixedRequests() mixedRequests {
	project := apitest.Post[openapi.Project](f.Owner, "/projects", apitest.JSON{"name": "Harbor", "startDate": "2027-01-04"})
	f.Owner.Put("/projects/"+project.ID.String()+"/members/"+f.employee.MemberID.String(), nil).RequireSuccess()
	requests := mixedRequests{projectID: project.ID, leaveID: f.submitRequest(f.employee), expenseID: uuid.New()}
	f.employee.Post("/expenses", apitest.JSON{
		"id": requests.expenseID, "projectId": project.ID, "amount": "14.5", "currency": "EUR", "date": "2027-03-02", "category": "meals",
	}).RequireSuccess()
	f.employee.Post("/time-entries", apitest.JSON{
		"id": uuid.New(), "projectId": project.ID, "start": "2027-03-02T08:00:00Z", "end": "2027-03-02T09:30:00Z",
	}).RequireSuccess()
	requests.timesheetID = *apitest.Post[openapi.Timesheet](f.employee, "/timesheets/2027-03-01/submit", nil).ID
	return requests
}
