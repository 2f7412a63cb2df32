package conformance_test

import (
	"regexp"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"crewline/internal/apitest"
	"crewline/internal/model"
	"crewline/internal/openapi"
)

// fixture is an organization with one record of each kind, most of them member's.
type fixture struct {
	t          *testing.T
	org        *apitest.Organization
	operations map[string]*openapi3.Operation
	clients    map[caller]*apitest.Client
	// values holds the ids of callers and records, and the other text that rows refer to.
	values   map[string]string
	snapshot *snapshot
}

func newFixture(t *testing.T) *fixture {
	f := newPeopleFixture(t, apitest.NewServer(t))
	f.addRecords()
	f.snapshot = takeSnapshot(t, f.org.Server)
	return f
}

// newPeopleFixture adds the callers to server, without records or a snapshot.
func newPeopleFixture(t *testing.T, server *apitest.Server) *fixture {
	org := server.AddOrganization(apitest.OrganizationOptions{})
	clients := map[caller]*apitest.Client{
		anonymous:    server.Anonymous(),
		deactivated:  org.AddHR(),
		unaffiliated: server.SignUp(""),
		foreignOwner: server.AddOrganization(apitest.OrganizationOptions{}).Owner,
		colleague:    org.AddEmployee(),
		teammate:     org.AddEmployee(),
		otherManager: org.AddManager(),
		projectOwner: org.AddManager(),
		manager:      org.AddManager(),
		hr:           org.AddMember(apitest.MemberOptions{Role: model.RoleHR, Manager: org.Owner}),
		owner:        org.Owner,
	}
	clients[member] = org.AddMember(apitest.MemberOptions{Manager: clients[manager], Team: "Field crew", HireDate: "2024-05-17"})
	org.Deactivate(clients[deactivated])

	values := map[string]string{
		"newcomer":      org.AddEmployee().MemberID.String(),
		"memberEmail":   clients[member].Email,
		"password":      apitest.Password,
		"receipt":       string(apitest.EncodeJPEG(t, 8)),
		"newID":         uuid.NewString(),
		"year":          "from=2027-01-01&to=2027-12-31",
		"submittedWeek": "2027-03-01",
		"emptyWeek":     "2027-02-22",
		"requestType":   "expense",
	}
	for who, client := range clients {
		values[string(who)] = client.MemberID.String()
	}
	return &fixture{t: t, org: org, operations: loadOperations(t), clients: clients, values: values}
}

// mustSend requires the request to succeed.
func (f *fixture) mustSend(who caller, route, body string) *apitest.Response {
	f.t.Helper()
	return f.sendRequest(who, f.buildRequest(row{route: route, body: body})).RequireSuccess()
}

type record struct{ ID uuid.UUID }

// createRecord stores the id of the new record under name. The body can use $name as a client-generated id.
func (f *fixture) createRecord(name string, who caller, path, body string) *apitest.Response {
	f.t.Helper()
	f.values[name] = uuid.NewString()
	response := f.mustSend(who, "POST "+path, body)
	f.values[name] = apitest.Decode[record](response).ID.String()
	return response
}

func (f *fixture) listRecords(who caller, target string) []record {
	f.t.Helper()
	return apitest.Decode[struct{ Items []record }](f.mustSend(who, "GET "+target, "")).Items
}

func (f *fixture) findApproval(name string) string {
	return f.clients[manager].FindApproval(uuid.MustParse(f.values[name])).ID.String()
}

func (f *fixture) addRecords() {
	f.addCodes()
	f.addProject()
	f.addTime()
	f.addExpenses()
	f.addLeave()
	f.addOnboarding()
	f.addReviews()
	f.values["notification"] = f.listRecords(member, "/notifications")[0].ID.String()
}

var resetCodePattern = regexp.MustCompile(`\b[A-Z2-9]{8}\b`)

func (f *fixture) addCodes() {
	invitee := f.createRecord("invitee", hr, "/invites", `{"email": "invitee@example.com"}`)
	f.values["inviteCode"] = *apitest.Decode[openapi.Member](invitee).InviteCode
	invitedOwner := f.createRecord("invitedOwner", owner, "/invites", `{"email": "partner@example.com", "role": "owner"}`)
	f.values["ownerInviteCode"] = *apitest.Decode[openapi.Member](invitedOwner).InviteCode

	f.mustSend(anonymous, "POST /auth/request-password-reset", `{"email": "$memberEmail"}`)
	for _, email := range f.org.ListEmails(f.values["memberEmail"]) {
		if strings.Contains(email.Body, "password") {
			f.values["resetCode"] = resetCodePattern.FindString(email.Body)
		}
	}
}

func (f *fixture) addProject() {
	f.createRecord("project", projectOwner, "/projects", `{"name": "Apollo", "startDate": "2027-01-04", "budget": "987654.32", "hourlyRate": "73.21"}`)
	f.mustSend(projectOwner, "PUT /projects/$project/members/$teammate", ``)
	f.createRecord("task", projectOwner, "/tasks", `{"projectId": "$project", "title": "Survey the site", "assigneeId": "$member", "dueDate": "2027-04-06", "estimateHours": 9}`)
	f.createRecord("comment", member, "/tasks/$task/comments", `{"body": "The gate is locked"}`)
}

func (f *fixture) addTime() {
	const work = `"projectId": "$project", "taskId": "$task", "note": "Measured the roof"`
	f.createRecord("lockedEntry", member, "/time-entries", `{"id": "$lockedEntry", `+work+`, "start": "2027-03-02T08:00:00Z", "end": "2027-03-02T09:00:00Z"}`)
	f.createRecord("timeEntry", member, "/time-entries", `{"id": "$timeEntry", `+work+`, "start": "2027-03-09T08:00:00Z", "end": "2027-03-09T09:17:00Z"}`)
	f.createRecord("timer", member, "/time-entries", `{"id": "$timer", `+work+`, "start": "2027-03-10T08:00:00Z"}`)
	f.createRecord("timesheet", member, "/timesheets/$submittedWeek/submit", `{}`)
	f.values["timesheetApproval"] = f.findApproval("timesheet")
}

func (f *fixture) addExpenses() {
	const claim = `"projectId": "$project", "amount": "431.17", "currency": "EUR", "date": "2027-03-08", "category": "travel", "description": "Night train"`
	f.createRecord("expense", member, "/expenses", `{"id": "$expense", `+claim+`}`)
	f.createRecord("draftExpense", member, "/expenses", `{"id": "$draftExpense", `+claim+`, "draft": true}`)
	f.createRecord("approvedExpense", member, "/expenses", `{"id": "$approvedExpense", `+claim+`}`)
	f.mustSend(member, "PUT /expenses/$expense/receipt", `$receipt`)
	f.clients[manager].Approve(uuid.MustParse(f.values["approvedExpense"]))
}

func (f *fixture) addLeave() {
	f.createRecord("calendar", hr, "/holiday-calendars", `{"name": "Berlin", "isDefault": true}`)
	f.createRecord("holiday", hr, "/holiday-calendars/$calendar/holidays", `{"date": "2027-05-06", "name": "Ascension"}`)
	f.createRecord("schedule", hr, "/work-schedules", `{"memberId": "$member", "effectiveFrom": "2026-01-05", "weekdays": [1, 2, 3, 4, 5], "hoursPerDay": 6}`)

	f.createRecord("leaveType", hr, "/leave-types", `{"name": "Annual", "annualDays": 20, "requiresApproval": true}`)
	f.mustSend(hr, "POST /leave-balances/adjust", `{"memberId": "$member", "leaveTypeId": "$leaveType", "year": 2027, "days": 7.25, "reason": "Disability allowance"}`)
	f.createRecord("leave", member, "/leave-requests", `{"id": "$leave", "leaveTypeId": "$leaveType", "startDate": "2027-04-05", "endDate": "2027-04-09", "reason": "Custody hearing"}`)
	f.values["leaveApproval"] = f.findApproval("leave")

	// Archiving takes the type out of other members' balances, so that its name can only come from member's leave.
	f.createRecord("archivedType", hr, "/leave-types", `{"name": "Rehabilitation", "annualDays": null, "requiresApproval": false}`)
	f.createRecord("approvedLeave", member, "/leave-requests", `{"id": "$approvedLeave", "leaveTypeId": "$archivedType", "startDate": "2027-04-12", "endDate": "2027-04-13"}`)
	f.mustSend(hr, "PUT /leave-types/$archivedType", `{"name": "Rehabilitation", "annualDays": null, "requiresApproval": false, "archived": true}`)
}

func (f *fixture) addOnboarding() {
	f.createRecord("template", hr, "/onboarding-templates", `{"name": "Site induction", "steps": [
		{"title": "Sign the contract", "ownerRole": "employee", "dueOffsetDays": 1},
		{"title": "Book a first talk", "ownerRole": "manager", "dueOffsetDays": 2}]}`)
	f.mustSend(hr, "POST /onboarding-templates/$template/assign", `{"memberId": "$member"}`)
	steps := f.listRecords(member, "/onboarding-items?memberId=$member")
	f.values["ownStep"], f.values["managerStep"] = steps[0].ID.String(), steps[1].ID.String()
	f.createRecord("rule", hr, "/automation-rules", `{"trigger": "leaveApproved", "action": "notify", "target": "manager"}`)
}

func (f *fixture) addReviews() {
	const terms = `"criteria": ["Quality"], "periodStart": "2027-01-01", "periodEnd": "2027-06-30"`
	f.createRecord("draftCycle", hr, "/review-cycles", `{"name": "Planned cycle", `+terms+`}`)

	f.createRecord("cycle", hr, "/review-cycles", `{"name": "Probation", `+terms+`}`)
	f.mustSend(hr, "POST /review-cycles/$cycle/open", `{}`)
	f.writeReview("draftSelfReview", member, "cycleId=$cycle&memberId=$member")
	f.writeReview("draftManagerReview", manager, "cycleId=$cycle&memberId=$member")

	f.createRecord("laterCycle", hr, "/review-cycles", `{"name": "Spring", `+terms+`}`)
	f.mustSend(hr, "POST /review-cycles/$laterCycle/open", `{}`)
	f.writeReview("submittedSelfReview", member, "cycleId=$laterCycle&memberId=$member")
	f.writeReview("submittedManagerReview", manager, "cycleId=$laterCycle&memberId=$member")
	f.writeReview("reviewOfHR", owner, "cycleId=$laterCycle&memberId=$hr")
	f.mustSend(member, "POST /reviews/$submittedSelfReview/submit", `{}`)
	f.mustSend(manager, "POST /reviews/$submittedManagerReview/submit", `{}`)
	f.mustSend(owner, "POST /reviews/$reviewOfHR/submit", `{}`)
}

// writeReview saves the comment "Text of <name>" in author's review that matches filter.
func (f *fixture) writeReview(name string, author caller, filter string) {
	f.values[name] = f.listRecords(author, "/reviews?"+filter+"&reviewerId=$"+string(author))[0].ID.String()
	f.mustSend(author, "PUT /reviews/$"+name, `{"scores": {"Quality": 4}, "comments": "Text of `+name+`"}`)
}
