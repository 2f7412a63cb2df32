package leave_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

func TestColleagueCannotReadLeave(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})
	request, colleague := f.createRequest("2027-03-15", "2027-03-15"), f.AddManager()
	memberFilter := "?memberId=" + f.employee.MemberID.String()

	colleague.Get(apitest.FormatLeaveRequestPath(request.ID)).RequireStatus(404)
	colleague.Get("/leave-requests" + memberFilter).RequireStatus(404)
	colleague.Get("/leave-balances" + memberFilter).RequireStatus(404)
	colleague.Get("/leave-balances/history" + memberFilter + "&year=2027&leaveTypeId=" + f.leaveTypeID.String()).RequireStatus(404)
	cancelRequest(colleague, request.ID).RequireStatus(404)
}

func TestManagerListsAReportsRequestsLatestFirst(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})
	earlier, later := f.createRequest("2027-03-15", "2027-03-15"), f.createRequest("2027-03-16", "2027-03-16")
	path := "/leave-requests?limit=1&memberId=" + f.employee.MemberID.String()

	firstPage := apitest.Get[openapi.LeaveRequestList](f.manager, path)
	secondPage := apitest.Get[openapi.LeaveRequestList](f.manager, path+"&cursor="+*firstPage.NextCursor)

	assert.Equal(t, []uuid.UUID{later.ID, earlier.ID}, []uuid.UUID{firstPage.Items[0].ID, secondPage.Items[0].ID})
}

func TestApproverWhoIsNotTheManagerReadsTheRequestWithoutTheBalance(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})
	approver := f.AddManager()
	f.SetWorkflow("leave", "manager")
	request := f.createRequest("2027-03-15", "2027-03-15")

	actual := apitest.Get[openapi.LeaveRequestDetail](approver, apitest.FormatLeaveRequestPath(request.ID))

	assert.Equal(t, []openapi.LeaveYearCharge{{Year: 2027, Days: 1}}, actual.Years)
}

func TestManagerCannotUseHROperations(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})
	request := f.createRequest("2027-03-15", "2027-03-15")

	cancelRequest(f.manager, request.ID).RequireStatus(403)
	f.adjustBalance(f.manager, 2027, 1).RequireStatus(403)
	f.manager.Post("/leave-types", apitest.JSON{"name": "Study"}).RequireStatus(403)
	f.manager.Put("/leave-types/"+f.leaveTypeID.String(), apitest.JSON{"name": "Study"}).RequireStatus(403)
	f.manager.Post("/leave-requests", f.newRequestBody("2027-03-16", "2027-03-16", apitest.JSON{"onBehalfOfId": f.employee.MemberID})).RequireStatus(403)
}

func TestAnotherOrganizationCannotUseLeaveRecords(t *testing.T) {
	f := newFixture(t, apitest.JSON{"annualDays": 10})
	request, otherOwner := f.createRequest("2027-03-15", "2027-03-15"), f.AddOrganization(apitest.OrganizationOptions{}).Owner

	otherOwner.Get(apitest.FormatLeaveRequestPath(request.ID)).RequireStatus(404)
	f.adjustBalance(otherOwner, 2027, 1).RequireStatus(404)
	otherOwner.Put("/leave-types/"+f.leaveTypeID.String(), apitest.JSON{"name": "Study"}).RequireStatus(404)
	otherOwner.Post("/leave-requests", f.newRequestBody("2027-03-16", "2027-03-16")).RequireStatus(404)
}
