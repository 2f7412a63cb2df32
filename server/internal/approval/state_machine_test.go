package approval_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

const maxActionCount = 5

// requestModel predicts one request of the fixture's employee from the product rules alone.
type requestModel struct {
	fixture   *fixture
	requestID uuid.UUID
	// approversByStep lists who may decide each step.
	approversByStep [][]*apitest.Client
	stepIndex       int
	status          openapi.LeaveStatus
	approvalID      uuid.UUID
}

func TestRequestFollowsStateMachine(t *testing.T) {
	f := newFixture(t)
	hr, otherManager, colleague := f.AddHR(), f.AddManager(), f.AddEmployee()
	approversByWorkflowStep := map[string][]*apitest.Client{
		"directManager": {f.manager},
		"manager":       {f.manager, otherManager},
		"hr":            {hr, f.Owner},
		"owner":         {f.Owner},
	}
	members := []*apitest.Client{f.manager, otherManager, hr, f.Owner, colleague, f.employee}
	stepGenerator := rapid.SampledFrom([]string{"directManager", "manager", "hr", "owner"})
	actionGenerator := rapid.SampledFrom([]string{"approve", "approve", "approve", "approve", "reassign", "reject", "cancel"})

	rapid.Check(t, func(t *rapid.T) {
		steps := rapid.SliceOfN(stepGenerator, 1, 3).Draw(t, "steps")
		f.SetWorkflow("leave", steps...)
		request := &requestModel{fixture: f, status: openapi.LeaveStatusPending}
		request.requestID = requestLeave(f.employee, f.leaveTypeID, "2027-04-05", "2027-04-05")
		// Cancelling frees the date for the next run.
		defer f.Owner.Post(apitest.FormatLeaveRequestPath(request.requestID)+"/cancel", nil)
		for _, step := range steps {
			request.approversByStep = append(request.approversByStep, approversByWorkflowStep[step])
		}
		request.checkState(t)

		for _, action := range rapid.SliceOfN(actionGenerator, 1, maxActionCount).Draw(t, "actions") {
			// Listing the approvers twice makes runs that reach the last step common.
			candidates := slices.Concat(request.approversByStep[request.stepIndex], members, request.approversByStep[request.stepIndex])
			request.applyAction(t, action, candidates[rapid.IntRange(0, len(candidates)-1).Draw(t, "member")])
			request.checkState(t)
		}
	})
}

// applyAction has member decide, or HR reassign to member or cancel, and compares the outcome with the model's.
func (m *requestModel) applyAction(t *rapid.T, action string, member *apitest.Client) {
	isPending := m.status == openapi.LeaveStatusPending
	switch action {
	case "cancel":
		m.fixture.Owner.Post(apitest.FormatLeaveRequestPath(m.requestID)+"/cancel", nil)
		if m.status != openapi.LeaveStatusRejected {
			m.status = openapi.LeaveStatusCancelled
		}
	case "reassign":
		response := m.fixture.Owner.Post(formatActionPath(m.approvalID, action), apitest.JSON{"approverId": member.MemberID})
		if requireOutcome(t, isPending && member != m.fixture.employee, response) {
			m.approversByStep[m.stepIndex] = []*apitest.Client{member}
		}
	default:
		response := member.Post(formatActionPath(m.approvalID, action), apitest.JSON{"comment": "Because"})
		if requireOutcome(t, isPending && slices.Contains(m.approversByStep[m.stepIndex], member), response) {
			m.applyDecision(action)
		}
	}
}

func (m *requestModel) applyDecision(action string) {
	switch {
	case action == "reject":
		m.status = openapi.LeaveStatusRejected
	case m.stepIndex == len(m.approversByStep)-1:
		m.status = openapi.LeaveStatusApproved
	default:
		m.stepIndex++
	}
}

func (m *requestModel) checkState(t *rapid.T) {
	actual := m.fixture.GetLeaveRequest(m.requestID)
	require.Equal(t, m.status, actual.Status)
	for index, step := range actual.Approvals {
		require.Equal(t, index == m.stepIndex && m.status == openapi.LeaveStatusPending, step.Status == openapi.StepStatusPending)
		require.Equal(t, index > m.stepIndex, step.Status == openapi.StepStatusWaiting)
		if index < m.stepIndex {
			require.Equal(t, openapi.StepStatusApproved, step.Status)
		}
	}
	m.approvalID = *actual.Approvals[m.stepIndex].ApprovalID
}

func requireOutcome(t *rapid.T, isSuccessExpected bool, response *apitest.Response) bool {
	require.Less(t, response.Status, http.StatusInternalServerError, response)
	require.Equal(t, isSuccessExpected, response.Status == http.StatusOK, response)
	return isSuccessExpected
}
