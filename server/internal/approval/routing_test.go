package approval_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/model"
	"crewline/internal/openapi"
)

func TestDefaultWorkflowGoesToDirectManager(t *testing.T) {
	f := newFixture(t)

	requestID := f.submitRequest(f.employee)

	require.Equal(t, listNames(f.manager), listApprovers(requestID, f.manager, f.employee, f.Owner, f.AddManager()))
}

func TestManagerLinkAppliesWhateverTheRole(t *testing.T) {
	f := newFixture(t)

	requestID := f.submitRequest(f.AddReport(f.employee))

	require.Equal(t, openapi.DecisionApproved, f.employee.Approve(requestID).Decision)
}

func TestHRMemberWithoutManagerIsDecidedByOtherHROrOwner(t *testing.T) {
	f := newFixture(t)
	requester, otherHR := f.AddHR(), f.AddHR()

	requestID := f.submitRequest(requester)

	require.Equal(t, listNames(otherHR, f.Owner), listApprovers(requestID, requester, otherHR, f.Owner, f.manager))
}

func TestNewRequestUnderDeactivatedManagerGoesToHR(t *testing.T) {
	f := newFixture(t)
	f.Deactivate(f.manager)

	require.Equal(t, listNames(f.Owner), listApprovers(f.submitRequest(f.employee), f.Owner))
}

func TestManagerWhoHasNotJoinedCountsAsMissing(t *testing.T) {
	f := newFixture(t)
	invited := apitest.Post[openapi.Member](f.Owner, "/invites", apitest.JSON{"email": "new@example.com", "role": "manager"})
	f.UpdateMember(f.employee, apitest.JSON{"managerId": invited.ID})

	require.Equal(t, listNames(f.Owner), listApprovers(f.submitRequest(f.employee), f.Owner, f.manager))
}

func TestAnyHolderOfRoleExceptRequesterIsApprover(t *testing.T) {
	f := newFixture(t)
	second, third := f.AddManager(), f.AddManager()
	f.SetWorkflow("leave", "manager")

	requestID := f.submitRequest(f.manager)

	require.Equal(t, listNames(second, third), listApprovers(requestID, f.manager, second, third, f.Owner))
}

func TestRoleWithoutEligibleHolderGoesToHR(t *testing.T) {
	f := newFixture(t)
	hr := f.AddHR()
	f.SetWorkflow("leave", "owner")

	requestID := f.submitRequest(f.Owner)

	require.Equal(t, listNames(hr), listApprovers(requestID, hr, f.Owner))
}

func TestSoleOwnerApprovesOwnRequestExplicitly(t *testing.T) {
	f := newFixture(t)
	requestID := f.submitRequest(f.Owner)
	require.Equal(t, openapi.LeaveStatusPending, f.GetLeaveRequest(requestID).Status)

	f.Owner.Approve(requestID)

	require.True(t, f.GetLeaveRequest(requestID).Approvals[0].IsSelfApproved)
}

func TestOwnStepMovesToHRMemberWhoJoins(t *testing.T) {
	f := newFixture(t)
	requestID := f.submitRequest(f.Owner)

	hr := f.AddHR()

	require.Equal(t, listNames(hr), listApprovers(requestID, hr, f.Owner))
}

func TestPendingStepFollowsNewManager(t *testing.T) {
	f := newFixture(t)
	newManager := f.AddManager()
	requestID := f.submitRequest(f.employee)

	f.UpdateMember(f.employee, apitest.JSON{"managerId": newManager.MemberID})

	require.Equal(t, listNames(newManager), listApprovers(requestID, f.manager, newManager))
	require.Len(t, newManager.ListNotifications("approvalRequested"), 1)
}

func TestDeactivationMovesPendingStepsToHR(t *testing.T) {
	f := newFixture(t)
	hr := f.AddHR()
	f.submitRequest(f.employee)
	f.submitRequest(f.employee)

	f.Deactivate(f.manager)

	require.Len(t, hr.ListInbox(), 2)
	require.Len(t, hr.ListNotifications("approvalRequested"), 2)
}

func TestDemotingLastHolderMovesRoleStepToHR(t *testing.T) {
	f := newFixture(t)
	f.SetWorkflow("leave", "manager")
	requestID := f.submitRequest(f.employee)

	f.UpdateMember(f.manager, apitest.JSON{"role": model.RoleEmployee})

	require.Equal(t, listNames(f.Owner), listApprovers(requestID, f.manager, f.Owner))
}
