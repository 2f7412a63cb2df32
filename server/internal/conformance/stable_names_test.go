package conformance_test

import (
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"crewline/internal/apitest"
)

// Outside clients rely on these names. The other tests follow the contract, so they would not notice a renaming.
var stableFields = []struct {
	who    caller
	target string
	// fields are those of the first item, where target is a list.
	fields string
}{
	{unaffiliated, "/me", "user member organization"},
	{hr, "/members", "id orgId userId displayName email role managerId team hireDate status inviteCode"},
	{hr, "/projects", "id orgId name description ownerId status startDate deadline budget createdAt progressPercent taskCount doneTaskCount"},
	{hr, "/tasks?projectId=$project&assigneeId=$member&status=todo", "id projectId title description assigneeId dueDate priority estimateHours status completedAt updatedAt overdue"},
	{member, "/time-entries?$year", "id memberId projectId taskId start end minutes note timesheetId"},
	{member, "/timesheets/$submittedWeek", "id memberId weekStart status totalMinutes"},
	{member, "/leave-types", "id orgId name annualDays requiresApproval"},
	{manager, "/leave-balances?year=2027&memberId=$member", "memberId leaveTypeId year entitled used pending"},
	{member, "/leave-requests", "id memberId leaveTypeId startDate endDate halfDay days reason status currentStep"},
	{manager, "/leave-requests/$leave/impact", "dueTasks absentMembers"},
	{manager, "/workload?$year", "memberId availableHours assignedHours"},
	{member, "/expenses", "id memberId projectId amount currency date category description receiptUrl status currentStep"},
	{manager, "/approvals", "id subjectType subjectId step approverId decision comment decidedAt"},
	{hr, "/workflows", "id orgId subjectType steps"},
	{hr, "/automation-rules", "id orgId trigger action target enabled"},
	{hr, "/onboarding-templates", "id orgId name steps"},
	{hr, "/onboarding-items?memberId=$member", "id memberId title dueDate done doneAt"},
	{hr, "/review-cycles/$cycle", "id orgId name criteria periodStart periodEnd status"},
	{member, "/reviews?cycleId=$cycle", "id cycleId memberId reviewerId kind scores comments status"},
	{member, "/notifications", "id memberId type title body subjectType subjectId read createdAt"},
	{hr, "/dashboard?projectId=$project&memberId=$member&$year", "openTaskCount projects"},
	{hr, "/reports/hours", "rows"},
	{hr, "/reports/leave", "rows"},
	{hr, "/reports/expenses", "rows"},
	{hr, "/reports/headcount", "rows"},
}

func TestResponsesKeepTheirStableFields(t *testing.T) {
	f := newFixture(t)
	for _, c := range stableFields {
		actual := apitest.Decode[map[string]any](f.mustSend(c.who, "GET "+c.target, ""))
		if items, _ := actual["items"].([]any); len(items) > 0 {
			actual = items[0].(map[string]any)
		}
		assert.Subset(t, slices.Collect(maps.Keys(actual)), strings.Fields(c.fields), c.target)
	}
}
