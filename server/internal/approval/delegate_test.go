package approval_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

func newFixtureWithDelegate(t *testing.T) (*fixture, *apitest.Client) {
	t.Helper()
	f := newFixture(t)
	delegate := f.AddEmployee()
	setDelegate(f.manager, delegate)
	return f, delegate
}

func TestDelegateTakesNewStepDuringLeave(t *testing.T) {
	f, delegate := newFixtureWithDelegate(t)
	f.addApprovedLeave(f.manager, today, today)

	requestID := f.submitRequest(f.employee)

	require.Equal(t, listNames(delegate), listApprovers(requestID, f.manager, delegate))
	require.Equal(t, &delegate.Name, delegate.Approve(requestID).ApproverName)
}

func TestPendingLeaveDelegatesNothing(t *testing.T) {
	f, delegate := newFixtureWithDelegate(t)
	requestLeave(f.manager, f.leaveTypeID, today, today)

	require.Equal(t, listNames(f.manager), listApprovers(f.submitRequest(f.employee), f.manager, delegate))
}

func TestApprovingCurrentLeaveMovesPendingSteps(t *testing.T) {
	f, delegate := newFixtureWithDelegate(t)
	requestID := f.submitRequest(f.employee)

	f.Owner.Approve(requestLeave(f.manager, f.leaveTypeID, today, today))

	require.Equal(t, listNames(delegate), listApprovers(requestID, f.manager, delegate))
}

func TestStepFollowsLeaveAsItStartsAndEnds(t *testing.T) {
	f, delegate := newFixtureWithDelegate(t)
	f.addApprovedLeave(f.manager, "2027-03-15", "2027-03-16")
	requestID := f.submitRequest(f.employee)

	var actual []string
	for _, date := range []string{"2027-03-14", "2027-03-15", "2027-03-16", "2027-03-17"} {
		f.Clock.SetDate(date)
		f.RunDueJobs()
		actual = append(actual, listApprovers(requestID, f.manager, delegate)...)
	}

	require.Equal(t, listNames(f.manager, delegate, delegate, f.manager), actual)
}

func TestCancellingLeaveReturnsSteps(t *testing.T) {
	f, delegate := newFixtureWithDelegate(t)
	leaveID := f.addApprovedLeave(f.manager, today, today)
	requestID := f.submitRequest(f.employee)

	f.Owner.Post(apitest.FormatLeaveRequestPath(leaveID)+"/cancel", nil).RequireSuccess()

	require.Equal(t, listNames(f.manager), listApprovers(requestID, f.manager, delegate))
}

func TestNamingDelegateDuringLeaveMovesSteps(t *testing.T) {
	f := newFixture(t)
	delegate := f.AddEmployee()
	f.addApprovedLeave(f.manager, today, today)
	requestID := f.submitRequest(f.employee)

	setDelegate(f.manager, delegate)

	require.Equal(t, listNames(delegate), listApprovers(requestID, f.manager, delegate))
}

func TestDelegateNeverApprovesOwnRequest(t *testing.T) {
	f := newFixture(t)
	setDelegate(f.manager, f.employee)
	f.addApprovedLeave(f.manager, today, today)

	approval := f.manager.FindApproval(f.submitRequest(f.employee))

	f.employee.Post(formatActionPath(approval.ID, "approve"), nil).RequireStatus(http.StatusForbidden)
	require.Len(t, f.Owner.ListNotifications("approvalWaiting"), 1)
}

func TestStepReturnsWhenDelegateIsAwayToo(t *testing.T) {
	f, delegate := newFixtureWithDelegate(t)
	f.addApprovedLeave(f.manager, today, today)
	requestID := f.submitRequest(f.employee)

	f.addApprovedLeave(delegate, today, today)

	require.Equal(t, listNames(f.manager), listApprovers(requestID, f.manager, delegate))
	require.Len(t, f.Owner.ListNotifications("approvalWaiting"), 1)
}

func TestStepMovesWhenDelegateReturnsEarly(t *testing.T) {
	f, delegate := newFixtureWithDelegate(t)
	f.addApprovedLeave(f.manager, today, today)
	delegateLeaveID := f.addApprovedLeave(delegate, today, today)
	requestID := f.submitRequest(f.employee)

	f.Owner.Post(apitest.FormatLeaveRequestPath(delegateLeaveID)+"/cancel", nil).RequireSuccess()

	require.Equal(t, listNames(delegate), listApprovers(requestID, f.manager, delegate))
}

func TestHRIsToldOnceOfStepWithoutDelegate(t *testing.T) {
	f := newFixture(t)
	f.addApprovedLeave(f.manager, "2027-03-15", "2027-03-19")
	requestID := f.submitRequest(f.employee)

	for _, date := range []string{"2027-03-15", "2027-03-15", "2027-03-16"} {
		f.Clock.SetDate(date)
		f.RunDueJobs()
	}

	warnings := f.Owner.ListNotifications("approvalWaiting")
	require.Len(t, warnings, 1)
	require.Equal(t, requestID, warnings[0].SubjectID)
}

func TestHRMemberWhoApprovedAbsenceIsToldOfWaitingStep(t *testing.T) {
	f := newFixture(t)
	f.submitRequest(f.employee)

	f.Owner.Approve(requestLeave(f.manager, f.leaveTypeID, today, today))

	require.Len(t, f.Owner.ListNotifications("approvalWaiting"), 1)
}

func TestRoleStepIsDelegatedOnlyWhenEveryHolderIsAway(t *testing.T) {
	f := newFixture(t)
	hr, delegate := f.AddHR(), f.AddEmployee()
	f.SetWorkflow("leave", "hr")
	setDelegate(hr, delegate)
	f.addApprovedLeave(hr, today, today)
	requestID := f.submitRequest(f.employee)
	require.Empty(t, delegate.ListInbox())

	f.addApprovedLeave(f.Owner, today, today)

	require.Equal(t, listNames(hr, f.Owner, delegate), listApprovers(requestID, hr, f.Owner, delegate))
}

func TestDelegateSeesForWhomTheyDecide(t *testing.T) {
	f, delegate := newFixtureWithDelegate(t)
	requestID := f.submitRequest(f.employee)

	f.addApprovedLeave(f.manager, today, today)

	require.Equal(t, &f.manager.Name, delegate.FindApproval(requestID).DelegatorName)
}

func TestHistoryKeepsTheDelegatorAfterTheirLeave(t *testing.T) {
	f, delegate := newFixtureWithDelegate(t)
	f.addApprovedLeave(f.manager, today, today)
	requestID := f.submitRequest(f.employee)
	delegate.Approve(requestID)

	f.Clock.SetDate("2027-03-11")
	f.RunDueJobs()

	require.Equal(t, &f.manager.Name, f.GetLeaveRequest(requestID).Approvals[0].DelegatorName)
}

func TestStepThatReturnsToItsApproverHasNoDelegator(t *testing.T) {
	f, _ := newFixtureWithDelegate(t)
	f.addApprovedLeave(f.manager, today, today)
	requestID := f.submitRequest(f.employee)

	f.Clock.SetDate("2027-03-11")
	f.RunDueJobs()

	require.Nil(t, f.manager.FindApproval(requestID).DelegatorName)
}

func TestRoleHolderWhoDecidesADelegatedStepHasNoDelegator(t *testing.T) {
	f, delegate := newFixtureWithDelegate(t)
	f.SetWorkflow("leave", "manager")
	f.addApprovedLeave(f.manager, today, today)
	requestID := f.submitRequest(f.employee)
	require.Equal(t, &f.manager.Name, delegate.FindApproval(requestID).DelegatorName)

	require.Nil(t, f.manager.Approve(requestID).DelegatorName)
}

func TestRoutePreviewNamesTheDelegator(t *testing.T) {
	f, delegate := newFixtureWithDelegate(t)
	f.addApprovedLeave(f.manager, today, today)

	actual := apitest.Get[openapi.ApprovalRouteList](f.employee, "/approval-routes").Items[0].Approvers

	require.Equal(t, []openapi.ApproverPreview{{Role: "directManager", ApproverName: &delegate.Name, DelegatorName: &f.manager.Name}}, actual)
}
