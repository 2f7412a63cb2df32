package approval_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
)

func TestHRReassignsStepToAnyActiveMember(t *testing.T) {
	f := newFixture(t)
	assignee := f.AddEmployee()
	requestID := f.submitRequest(f.employee)

	f.Owner.Post(formatActionPath(f.manager.FindApproval(requestID).ID, "reassign"), apitest.JSON{"approverId": assignee.MemberID}).RequireSuccess()

	require.Equal(t, listNames(assignee), listApprovers(requestID, f.manager, assignee))
	assignee.Get(apitest.FormatLeaveRequestPath(requestID)).RequireSuccess()
}

func TestReassignedStepStaysAfterManagerChange(t *testing.T) {
	f := newFixture(t)
	assignee, newManager := f.AddEmployee(), f.AddManager()
	requestID := f.submitRequest(f.employee)
	f.Owner.Post(formatActionPath(f.manager.FindApproval(requestID).ID, "reassign"), apitest.JSON{"approverId": assignee.MemberID}).RequireSuccess()

	f.UpdateMember(f.employee, apitest.JSON{"managerId": newManager.MemberID})

	require.Equal(t, listNames(assignee), listApprovers(requestID, newManager, assignee))
}

func TestReassignmentRefusesUnsuitableAssignee(t *testing.T) {
	f := newFixture(t)
	deactivated, foreignOwner := f.AddEmployee(), f.AddOrganization(apitest.OrganizationOptions{}).Owner
	f.Deactivate(deactivated)
	path := formatActionPath(f.manager.FindApproval(f.submitRequest(f.employee)).ID, "reassign")

	expectedCodes := map[*apitest.Client]string{f.employee: "approver_is_requester", deactivated: "approver_not_active", foreignOwner: "not_found"}
	for assignee, expectedCode := range expectedCodes {
		f.Owner.Post(path, apitest.JSON{"approverId": assignee.MemberID}).RequireFieldError("approverId", expectedCode)
	}
}

func TestOnlyHRReassigns(t *testing.T) {
	f := newFixture(t)
	path := formatActionPath(f.manager.FindApproval(f.submitRequest(f.employee)).ID, "reassign")

	f.manager.Post(path, apitest.JSON{"approverId": f.Owner.MemberID}).RequireStatus(http.StatusForbidden)
}

func TestDecidedStepCannotBeReassigned(t *testing.T) {
	f := newFixture(t)
	decided := f.manager.Approve(f.submitRequest(f.employee))

	f.Owner.Post(formatActionPath(decided.ID, "reassign"), apitest.JSON{"approverId": f.Owner.MemberID}).RequireCode(http.StatusConflict, "already_decided")
}
