package systemtest_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

// newPopulatedFixture returns a fixture with a receipt and with rows in every table, at apitest.StartTime.
func newPopulatedFixture(t *testing.T) *fixture {
	t.Helper()
	f := addFixture(t, apitest.NewServer(t), "Europe/Berlin")
	f.addPeopleRecords()
	f.addProjectRecords()
	f.addLeaveRecords()
	f.addReviewRecords()
	f.RunDueJobs()

	var tables []string
	require.NoError(t, f.DB.Raw("SELECT tablename FROM pg_tables WHERE schemaname = 'public'").Scan(&tables).Error)
	for _, table := range tables {
		require.NotZero(t, f.countRows(table), "newPopulatedFixture adds no row to table %s", table)
	}
	return f
}

func (f *fixture) addPeopleRecords() {
	template := apitest.Post[openapi.OnboardingTemplate](f.Owner, "/onboarding-templates", apitest.JSON{
		"name":  "First week",
		"steps": []apitest.JSON{{"title": "Sign the contract", "ownerRole": "employee", "dueOffsetDays": -1}},
	})
	f.createRule("newHireAdded", "assignChecklist", template.ID.String())
	f.Owner.Post(fmt.Sprintf("/onboarding-templates/%s/assign", template.ID), apitest.JSON{"memberId": f.employee.MemberID}).RequireSuccess()
	f.Deactivate(f.AddMember(apitest.MemberOptions{Name: "李明", Team: "Operations"}))
	f.Owner.Post("/invites", apitest.JSON{"email": "joao@example.com", "displayName": "João O'Brien"}).RequireSuccess()
	f.UpdateMember(f.employee, apitest.JSON{"hireDate": "2024-09-02", "team": "Design"})
	f.employee.Put("/notification-settings", apitest.JSON{"mutedCategories": []string{"projects"}}).RequireSuccess()
	f.employee.Put("/device-token", apitest.JSON{"token": "push-token", "platform": "ios"}).RequireSuccess()
	f.Anonymous().Post("/auth/request-password-reset", apitest.JSON{"email": f.manager.Email}).RequireSuccess()
}

func (f *fixture) addProjectRecords() {
	task := apitest.Post[openapi.Task](f.manager, "/tasks", f.newTaskBody())
	f.employee.Post(fmt.Sprintf("/tasks/%s/comments", task.ID), apitest.JSON{"body": "First line\n\tsecond line with a \\ and a '"}).RequireSuccess()

	f.employee.Post("/time-entries", f.newTimeEntryBody(7)).RequireSuccess()
	timesheet := apitest.Post[openapi.Timesheet](f.employee, fmt.Sprintf("/timesheets/%s/submit", f.today.WeekStart().AddDays(-7)), nil)
	f.manager.Approve(*timesheet.ID)
	deleted := apitest.Post[openapi.TimeEntry](f.employee, "/time-entries", f.newTimeEntryBody(1))
	f.employee.Delete("/time-entries/" + deleted.ID.String()).RequireSuccess()
	f.employee.Post("/time-entries", apitest.JSON{"id": uuid.New(), "projectId": f.projectID, "taskId": task.ID, "start": f.Clock.Now()}).RequireSuccess()

	overBudget := f.newExpenseBody().With(apitest.JSON{"amount": "499.99"})
	f.manager.Approve(apitest.Post[openapi.ExpenseDetail](f.employee, "/expenses", overBudget).ID)
	f.SetWorkflow("expense", "directManager", "hr")
	pendingID := f.createExpense()
	uploadReceipt(f.employee, pendingID, apitest.EncodeJPEG(f.t, 8)).RequireSuccess()
	f.manager.Approve(pendingID)
}

func (f *fixture) addLeaveRecords() {
	calendarPath := f.CreateDefaultCalendar()
	holiday := apitest.Post[openapi.Holiday](f.Owner, calendarPath+"/holidays", apitest.JSON{"date": "2027-03-29", "name": "Easter Monday"})
	f.Owner.Put(fmt.Sprintf("/members/%s/holiday-calendar", f.employee.MemberID), apitest.JSON{"calendarId": holiday.CalendarID}).RequireSuccess()
	f.Owner.Post("/work-schedules", apitest.JSON{"weekdays": []int{1, 2, 3, 4}, "hoursPerDay": 7.5}).RequireSuccess()
	f.Owner.Put("/leave-types/"+f.leaveTypeID.String(), apitest.JSON{"name": "Vacation", "annualDays": 27.5, "carryOverCap": 5}).RequireSuccess()

	f.manager.Approve(apitest.Post[openapi.LeaveRequestDetail](f.employee, "/leave-requests", f.newLeaveBody(3)).ID)
	f.employee.Post("/leave-requests", f.newLeaveBody(5)).RequireSuccess()
}

func (f *fixture) addReviewRecords() {
	cycle := apitest.Post[openapi.ReviewCycle](f.Owner, "/review-cycles", apitest.JSON{
		"name": "2026", "criteria": []string{"Quality"}, "periodStart": "2026-01-01", "periodEnd": "2026-12-31",
	})
	f.Owner.Post(fmt.Sprintf("/review-cycles/%s/open", cycle.ID), nil).RequireSuccess()
	reviewPath := "/reviews/" + apitest.Get[openapi.ReviewList](f.employee, "/reviews").Items[0].ID.String()
	f.employee.Put(reviewPath, apitest.JSON{"scores": apitest.JSON{"Quality": 4}, "comments": "A good year"}).RequireSuccess()
	f.employee.Post(reviewPath+"/submit", nil).RequireSuccess()
}
