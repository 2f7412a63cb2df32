package conformance_test

const (
	projectBody = `{"name": "Renamed", "startDate": "2027-03-01"}`
	taskBody    = `{"projectId": "$project", "title": "Renamed", "assigneeId": "$member"}`
)

var (
	projectRead  = allowOnly(projectReaders...)
	projectWrite = allowOnly(projectEditors...).forbidOthers(projectReaders...)
)

var projectRows = []row{
	{"GET /projects", ``, anyMember},
	{"POST /projects", projectBody, managerRole},
	{"GET /projects/$project", ``, projectRead},
	{"GET /projects/$project/summary", ``, projectRead},
	{"PUT /projects/$project", projectBody, projectWrite},
	{"POST /projects/$project/archive", `{}`, projectWrite},
	{"POST /projects/$project/restore", `{}`, projectWrite},
	{"PUT /projects/$project/members/$newcomer", ``, projectWrite},
	{"DELETE /projects/$project/members/$teammate", ``, projectWrite},
	{"GET /tasks", ``, anyMember},
	{"POST /tasks", taskBody, policy{allowed: managerRoles, forbidden: projectReaders, checksRoleFirst: true}},
	{"GET /tasks/$task", ``, projectRead},
	{"PUT /tasks/$task", taskBody, projectWrite},
	{"POST /tasks/$task/status", `{"status": "done"}`, allowOnly(member, projectOwner, hr, owner).forbidOthers(projectReaders...)},
	{"POST /tasks/$task/assign", `{"assigneeId": "$teammate"}`, projectWrite},
	{"POST /tasks/$task/archive", `{}`, projectWrite},
	{"POST /tasks/$task/restore", `{}`, projectWrite},
	{"GET /tasks/$task/comments", ``, projectRead},
	{"POST /tasks/$task/comments", `{"body": "Noted"}`, allowOnly(member, otherManager, projectOwner, manager, hr, owner).forbidOthers(teammate)},
}

const timeEntryBody = `{"id": "$newID", "projectId": "$project", "taskId": "$task", "start": "2027-03-09T12:00:00Z", "end": "2027-03-09T13:00:00Z"}`

var (
	workRead  = allowOnly(workReaders...)
	workWrite = allowOnly(member).forbidOthers(workReaders...)
)

var timeRows = []row{
	{"GET /time-entries", ``, anyMember},
	{"POST /time-entries", timeEntryBody, projectRead},
	{"GET /time-entries/$timeEntry", ``, workRead},
	{"PUT /time-entries/$timeEntry", timeEntryBody, workWrite},
	{"DELETE /time-entries/$timeEntry", ``, workWrite},
	{"POST /time-entries/$timer/stop", `{"end": "2027-03-10T09:00:00Z"}`, workWrite},
	{"GET /timer", ``, anyMember},
	{"GET /timesheets/$submittedWeek", ``, anyMember},
	{"POST /timesheets/$emptyWeek/submit", `{}`, anyMember},
	{"GET /submitted-timesheets", ``, anyMember},
	{"GET /submitted-timesheets/$timesheet", ``, allowOnly(recordReaders...)},
	{"POST /submitted-timesheets/$timesheet/reopen", `{}`, hrRecord},
}

const expenseBody = `{"id": "$newID", "projectId": "$project", "amount": "14.50", "currency": "USD", "date": "2027-03-09", "category": "meals"}`

var expenseRows = []row{
	{"GET /expenses", ``, anyMember},
	{"GET /expenses?status=draft", ``, anyMember},
	{"POST /expenses", expenseBody, projectRead},
	{"GET /expenses/$expense", ``, workRead},
	{"PUT /expenses/$draftExpense", expenseBody, workWrite},
	{"DELETE /expenses/$draftExpense", ``, workWrite},
	{"POST /expenses/$draftExpense/submit", `{}`, workWrite},
	{"POST /expenses/$expense/withdraw", `{}`, workWrite},
	{"GET /expenses/$expense/receipt", ``, workRead},
	{"PUT /expenses/$draftExpense/receipt", `$receipt`, workWrite},
	{"DELETE /expenses/$expense/receipt", ``, workWrite},
	{"GET /reimbursements", ``, hrRole},
	{"POST /reimbursements", `{"expenseIds": ["$approvedExpense"]}`, hrRecord},
}

var reportRows = []row{
	{"GET /dashboard", ``, anyMember},
	{"GET /reports/hours?$year", ``, anyMember},
	{"GET /reports/hours/csv?$year", ``, anyMember},
	{"GET /reports/leave?$year", ``, anyMember},
	{"GET /reports/leave/csv?$year", ``, anyMember},
	{"GET /reports/expenses?$year", ``, anyMember},
	{"GET /reports/expenses/csv?$year", ``, anyMember},
	{"GET /reports/headcount?$year", ``, anyMember},
	{"GET /reports/headcount/csv?$year", ``, anyMember},
}
