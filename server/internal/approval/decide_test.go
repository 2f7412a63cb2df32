package approval_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/model"
	"crewline/internal/openapi"
)

func TestFirstOfTwoStepsAdvancesAndNotifiesHR(t *testing.T) {
	f := newFixture(t)
	f.SetWorkflow("leave", "directManager", "hr")
	requestID := f.submitRequest(f.employee)

	f.manager.Approve(requestID)

	actual := f.GetLeaveRequest(requestID)
	require.Equal(t, openapi.LeaveStatusPending, actual.Status)
	require.Equal(t, 2, actual.CurrentStep)
	require.Len(t, f.Owner.ListNotifications("approvalRequested"), 1)
}

func TestLastStepApprovesRequestAndNotifiesRequesterOnce(t *testing.T) {
	f := newFixture(t)
	f.SetWorkflow("leave", "directManager", "hr")
	requestID := f.submitRequest(f.employee)

	f.manager.Approve(requestID)
	f.Owner.Approve(requestID)

	require.Equal(t, openapi.LeaveStatusApproved, f.GetLeaveRequest(requestID).Status)
	require.Len(t, f.employee.ListNotifications("requestApproved"), 1)
}

func TestNoStepIsSkippedForSameApprover(t *testing.T) {
	f := newFixture(t)
	f.SetWorkflow("leave", "directManager", "hr")
	requestID := f.submitRequest(f.AddReport(f.Owner))

	f.Owner.Approve(requestID)

	require.Equal(t, 2, f.Owner.FindApproval(requestID).Step)
}

func TestRejectionEndsRequestAndKeepsComment(t *testing.T) {
	f := newFixture(t)
	f.SetWorkflow("leave", "directManager", "hr")
	requestID := f.submitRequest(f.employee)

	f.manager.Reject(requestID, " Release week ")

	actual := f.GetLeaveRequest(requestID)
	require.Equal(t, openapi.LeaveStatusRejected, actual.Status)
	require.Len(t, actual.Approvals, 1)
	require.Equal(t, new("Release week"), actual.Approvals[0].Comment)
}

func TestRejectionNeedsComment(t *testing.T) {
	f := newFixture(t)
	path := formatActionPath(f.manager.FindApproval(f.submitRequest(f.employee)).ID, "reject")

	f.manager.Post(path, nil).RequireFieldError("comment", "required")
	f.manager.Post(path, apitest.JSON{"comment": " \n"}).RequireFieldError("comment", "required")
}

func TestOnlyCurrentApproverDecides(t *testing.T) {
	f := newFixture(t)
	path := formatActionPath(f.manager.FindApproval(f.submitRequest(f.employee)).ID, "approve")

	expectedStatuses := map[*apitest.Client]int{
		f.employee:     http.StatusForbidden,
		f.Owner:        http.StatusForbidden,
		f.AddManager(): http.StatusNotFound,
		f.AddOrganization(apitest.OrganizationOptions{}).Owner: http.StatusNotFound,
	}
	for client, expected := range expectedStatuses {
		client.Post(path, nil).RequireStatus(expected)
	}
}

func TestSecondDecisionIsConflictThatNamesFirstDecider(t *testing.T) {
	f := newFixture(t)
	second := f.AddManager()
	f.SetWorkflow("leave", "manager")
	decided := f.manager.Approve(f.submitRequest(f.employee))

	response := second.Post(formatActionPath(decided.ID, "reject"), apitest.JSON{"comment": "No"})

	response.RequireCode(http.StatusConflict, "already_decided")
	require.Equal(t, f.manager.Name, response.Problem().Params["decidedBy"])
}

func TestExactlyOneOfTwoConcurrentDecidersWins(t *testing.T) {
	f := newFixture(t)
	hr := f.AddHR()
	f.SetWorkflow("leave", "hr")
	requestID := f.submitRequest(f.employee)
	approvalID := hr.FindApproval(requestID).ID

	responses := f.RunRace("approvals",
		func() *apitest.Response { return hr.Post(formatActionPath(approvalID, "approve"), nil) },
		func() *apitest.Response {
			return f.Owner.Post(formatActionPath(approvalID, "reject"), apitest.JSON{"comment": "No"})
		},
	)

	responses[1].RequireCode(http.StatusConflict, "already_decided")
	require.Equal(t, openapi.LeaveStatusApproved, f.GetLeaveRequest(requestID).Status)
}

func TestDecisionOnWithdrawnRequestIsConflict(t *testing.T) {
	f := newFixture(t)
	requestID := f.submitRequest(f.employee)
	approvalID := f.manager.FindApproval(requestID).ID

	f.employee.Post(apitest.FormatLeaveRequestPath(requestID)+"/cancel", nil).RequireSuccess()

	f.manager.Post(formatActionPath(approvalID, "approve"), nil).RequireCode(http.StatusConflict, "request_withdrawn")
}

func TestPastApproverStillReadsRequest(t *testing.T) {
	f := newFixture(t)
	requestID := f.submitRequest(f.employee)
	f.manager.Approve(requestID)

	f.UpdateMember(f.employee, apitest.JSON{"managerId": nil})

	f.manager.Get(apitest.FormatLeaveRequestPath(requestID)).RequireSuccess()
}

func TestRoleHolderWhoDidNotDecideLosesAccess(t *testing.T) {
	f := newFixture(t)
	other := f.AddManager()
	f.SetWorkflow("leave", "manager")
	requestID := f.submitRequest(f.employee)
	other.Get(apitest.FormatLeaveRequestPath(requestID)).RequireSuccess()

	f.manager.Approve(requestID)

	other.Get(apitest.FormatLeaveRequestPath(requestID)).RequireStatus(http.StatusNotFound)
}

func TestDecisionIsAudited(t *testing.T) {
	f := newFixture(t)

	f.manager.Reject(f.submitRequest(f.employee), "No")

	actual := apitest.Get[openapi.AuditEntryList](f.Owner, "/audit-entries?kind=decision").Items
	require.Len(t, actual, 1)
	require.Equal(t, []string{"stepRejected", f.manager.Name, f.employee.Name}, []string{actual[0].Action, *actual[0].ActorName, *actual[0].MemberName})
}

func TestOrganizationWithDecidedAndPendingStepsCanBeDeleted(t *testing.T) {
	f := newFixture(t)
	f.manager.Approve(f.submitRequest(f.employee))
	pending := f.manager.FindApproval(f.submitRequest(f.employee))
	f.Owner.Post(formatActionPath(pending.ID, "reassign"), apitest.JSON{"approverId": f.Owner.MemberID}).RequireSuccess()

	f.Owner.Post("/organization/delete", apitest.JSON{"password": apitest.Password}).RequireSuccess()

	var approvals []model.Approval
	require.NoError(t, f.DB.Find(&approvals).Error)
	require.Empty(t, approvals)
}
