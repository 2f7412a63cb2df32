package approval_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

func listWorkflows(client *apitest.Client) []openapi.Workflow {
	return apitest.Get[openapi.WorkflowList](client, "/workflows").Items
}

func TestChangedWorkflowLeavesOtherTypesAtDefault(t *testing.T) {
	org := apitest.NewOrganization(t)
	org.SetWorkflow("expense", "hr", "owner")

	actual := map[openapi.RequestType][]openapi.WorkflowStep{}
	for _, workflow := range listWorkflows(org.Owner) {
		actual[workflow.SubjectType] = workflow.Steps
	}

	expected := map[openapi.RequestType][]openapi.WorkflowStep{"leave": {"directManager"}, "expense": {"hr", "owner"}, "timesheet": {"directManager"}}
	require.Equal(t, expected, actual)
}

func TestDefaultWorkflowKeepsItsIDWhenItIsChanged(t *testing.T) {
	org := apitest.NewOrganization(t)
	expected := openapi.Workflow{ID: listWorkflows(org.Owner)[0].ID, OrgID: org.ID, SubjectType: "leave", Steps: []openapi.WorkflowStep{"hr"}}

	org.SetWorkflow("leave", "hr")

	require.Equal(t, expected, listWorkflows(org.Owner)[0])
}

func TestRequestKeepsStepsThatItStartedWith(t *testing.T) {
	f := newFixture(t)
	requestID := f.submitRequest(f.employee)
	f.SetWorkflow("leave", "directManager", "hr")

	f.manager.Approve(requestID)

	require.Equal(t, openapi.LeaveStatusApproved, f.GetLeaveRequest(requestID).Status)
}

func TestRequestShowsWhoDecidedAndWhoIsNext(t *testing.T) {
	f := newFixture(t)
	f.SetWorkflow("leave", "directManager", "hr", "directManager")
	requestID := f.submitRequest(f.employee)
	f.manager.Approve(requestID)

	var actual []openapi.ApprovalStep
	for _, step := range f.GetLeaveRequest(requestID).Approvals {
		actual = append(actual, openapi.ApprovalStep{
			Step: step.Step, Status: step.Status, ApproverName: step.ApproverName, ApproverRole: step.ApproverRole, CanDecide: step.CanDecide,
		})
	}

	expected := []openapi.ApprovalStep{
		{Step: 1, Status: openapi.StepStatusApproved, ApproverName: &f.manager.Name},
		{Step: 2, Status: openapi.StepStatusPending, ApproverRole: new(openapi.RoleHR), CanDecide: true},
		{Step: 3, Status: openapi.StepStatusWaiting, ApproverName: &f.manager.Name},
	}
	require.Equal(t, expected, actual)
}

func TestRouteNamesApproversOfCaller(t *testing.T) {
	f := newFixture(t)
	f.SetWorkflow("leave", "directManager", "hr")

	actual := apitest.Get[openapi.ApprovalRouteList](f.employee, "/approval-routes").Items[0]

	expected := openapi.ApprovalRoute{SubjectType: "leave", Approvers: []openapi.ApproverPreview{
		{Role: "directManager", ApproverName: &f.manager.Name},
		{Role: "hr", ApproverRole: new(openapi.RoleHR)},
	}}
	require.Equal(t, expected, actual)
}

func TestOnlyRealWorkflowChangeIsAudited(t *testing.T) {
	org := apitest.NewOrganization(t)

	org.SetWorkflow("leave", "hr")
	org.SetWorkflow("leave", "hr")

	actual := apitest.Get[openapi.AuditEntryList](org.Owner, "/audit-entries?kind=workflow").Items
	require.Len(t, actual, 1)
	require.Equal(t, map[string]any{"requestType": "leave", "from": []any{"directManager"}, "to": []any{"hr"}}, actual[0].Params)
}

func TestManagerMayNotReadOrChangeWorkflows(t *testing.T) {
	manager := apitest.NewOrganization(t).AddManager()

	manager.Get("/workflows").RequireStatus(http.StatusForbidden)
	manager.Put("/workflows/leave", apitest.JSON{"steps": []string{"manager"}}).RequireStatus(http.StatusForbidden)
}

func TestInvalidWorkflowIsRefused(t *testing.T) {
	owner := apitest.NewOrganization(t).Owner

	for _, steps := range [][]string{nil, {}, {"employee"}, {"hr", "hr", "hr", "hr", "hr", "hr"}} {
		owner.Put("/workflows/leave", apitest.JSON{"steps": steps}).RequireStatus(http.StatusUnprocessableEntity)
	}
	owner.Put("/workflows/task", apitest.JSON{"steps": []string{"hr"}}).RequireStatus(http.StatusUnprocessableEntity)
}
