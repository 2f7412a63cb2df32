package report_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

// requestLeave asks for Thursday 25 March to Friday 2 April: five working days in March and two in April.
func requestLeave(org *apitest.Organization, member *apitest.Client) uuid.UUID {
	leaveType := apitest.Post[openapi.LeaveType](org.Owner, "/leave-types", apitest.JSON{"name": "Annual", "annualDays": 25})
	request := apitest.JSON{"id": uuid.New(), "leaveTypeId": leaveType.ID, "startDate": "2027-03-25", "endDate": "2027-04-02"}
	return apitest.Post[openapi.LeaveRequest](member, "/leave-requests", request).ID
}

func getLeaveDays(client *apitest.Client) float64 {
	return apitest.Get[openapi.LeaveReport](client, "/reports/leave"+march).TotalDays
}

func TestLeaveIsReportedByTheDaysInsideTheRange(t *testing.T) {
	org := apitest.NewOrganization(t)
	employee := org.AddEmployee()
	org.Owner.Approve(requestLeave(org, employee))

	actual := getCSVLines(org.Owner, "/reports/leave/csv"+march)

	assert.Equal(t, []string{"Person,Leave type,Days", employee.Name + ",Annual,5"}, actual)
}

func TestPendingLeaveIsNotReported(t *testing.T) {
	org := apitest.NewOrganization(t)
	requestLeave(org, org.AddEmployee())

	assert.Zero(t, getLeaveDays(org.Owner))
}

func TestLeaveIsReportedToTheDirectManagerOnly(t *testing.T) {
	org := apitest.NewOrganization(t)
	manager := org.AddManager()
	manager.Approve(requestLeave(org, org.AddReport(manager)))

	assert.Equal(t, []float64{5, 0}, []float64{getLeaveDays(manager), getLeaveDays(org.AddManager())})
}
