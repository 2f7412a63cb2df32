package automation_test

import (
	"testing"

	"github.com/google/uuid"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

// fixture is an employee with a manager, and a project whose owner is another manager.
type fixture struct {
	*apitest.Organization
	hr, manager, projectOwner, employee *apitest.Client
	project                             openapi.Project
}

func newFixture(t *testing.T) fixture {
	org := apitest.NewOrganization(t)
	f := fixture{Organization: org, hr: org.AddHR(), manager: org.AddManager(), projectOwner: org.AddManager()}
	f.employee = org.AddMember(apitest.MemberOptions{Name: "Jonas Lind", Manager: f.manager})
	f.project = apitest.Post[openapi.Project](f.projectOwner, "/projects", apitest.JSON{"name": "Web shop", "startDate": "2027-01-04"})
	return f
}

func buildRuleBody(trigger, action, target string) apitest.JSON {
	return apitest.JSON{"trigger": trigger, "action": action, "target": target}
}

func formatRulePath(rule openapi.AutomationRule) string {
	return "/automation-rules/" + rule.ID.String()
}

func (f fixture) createRule(trigger, action, target string) openapi.AutomationRule {
	return apitest.Post[openapi.AutomationRule](f.hr, "/automation-rules", buildRuleBody(trigger, action, target))
}

func (f fixture) createNotifyRules(trigger string, targets ...string) {
	for _, target := range targets {
		f.createRule(trigger, "notify", target)
	}
}

func (f fixture) listRules() []openapi.AutomationRule {
	return apitest.Get[openapi.AutomationRuleList](f.hr, "/automation-rules").Items
}

func (f fixture) disableRule(rule openapi.AutomationRule) {
	rule.Enabled = false
	f.hr.Put(formatRulePath(rule), rule).RequireSuccess()
}

// createTemplate returns the id of a template with one step for the new hire.
func createTemplate(client *apitest.Client) string {
	step := apitest.JSON{"title": "Read the handbook", "ownerRole": "employee", "dueOffsetDays": 1}
	body := apitest.JSON{"name": "First weeks", "steps": []apitest.JSON{step}}
	return apitest.Post[openapi.OnboardingTemplate](client, "/onboarding-templates", body).ID.String()
}

func (f fixture) createTask(assignee *apitest.Client, dueDate string) openapi.Task {
	body := apitest.JSON{"projectId": f.project.ID, "title": "Checkout flow", "assigneeId": assignee.MemberID, "dueDate": dueDate}
	return apitest.Post[openapi.Task](f.projectOwner, "/tasks", body)
}

// requestLeave files a pending request of the employee.
func (f fixture) requestLeave(startDate, endDate string) uuid.UUID {
	leaveType := apitest.Post[openapi.LeaveType](f.hr, "/leave-types", apitest.JSON{"name": "Sick leave"})
	body := apitest.JSON{"id": uuid.New(), "leaveTypeId": leaveType.ID, "startDate": startDate, "endDate": endDate, "reason": "Surgery"}
	return apitest.Post[openapi.LeaveRequestDetail](f.employee, "/leave-requests", body).ID
}

// listNotifications returns client's notifications of one type with their text, newest first.
func listNotifications(client *apitest.Client, notificationType string) []openapi.Notification {
	var matches []openapi.Notification
	for _, notification := range apitest.Get[openapi.NotificationList](client, "/notifications").Items {
		if notification.Type == notificationType {
			matches = append(matches, notification)
		}
	}
	return matches
}
