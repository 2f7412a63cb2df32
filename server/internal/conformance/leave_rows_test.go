package conformance_test

var recordRead = allowOnly(recordReaders...)

var calendarRows = []row{
	{"GET /holiday-calendars", ``, anyMember},
	{"POST /holiday-calendars", `{"name": "Madrid", "isDefault": true}`, hrRole},
	{"PUT /holiday-calendars/$calendar", `{"name": "Madrid", "isDefault": true}`, hrWrite},
	{"DELETE /holiday-calendars/$calendar", ``, hrWrite},
	{"GET /holiday-calendars/$calendar/holidays", ``, allowOnly(organization...)},
	{"POST /holiday-calendars/$calendar/holidays", `{"date": "2027-04-06", "name": "Founding day"}`, hrWrite},
	{"DELETE /holiday-calendars/$calendar/holidays/$holiday", ``, hrWrite},
	{"POST /holiday-calendars/$calendar/add-public-holidays", `{"region": "DE", "year": 2027}`, hrWrite},
	{"GET /holiday-regions", ``, anyMember},
	{"PUT /members/$member/holiday-calendar", `{"calendarId": "$calendar"}`, hrWrite},
	{"GET /work-schedules", ``, anyMember},
	{"GET /work-schedules?memberId=$member", ``, recordRead},
	{"POST /work-schedules", `{"weekdays": [1, 2, 3, 4], "hoursPerDay": 8}`, hrRole},
	{"DELETE /work-schedules/$schedule", ``, hrRecord},
	{"GET /work-calendar", ``, anyMember},
	{"GET /work-calendar?memberId=$member", ``, recordRead},
}

const (
	leaveTypeBody  = `{"name": "Training", "annualDays": 5, "requiresApproval": true}`
	adjustmentBody = `{"memberId": "$member", "leaveTypeId": "$leaveType", "year": 2027, "days": 1, "reason": "Overtime"}`
	leaveFields    = `"id": "$newID", "leaveTypeId": "$leaveType", "startDate": "2027-06-07", "endDate": "2027-06-08"`
)

var leaveRows = []row{
	{"GET /leave-types", ``, anyMember},
	{"POST /leave-types", leaveTypeBody, hrRole},
	{"PUT /leave-types/$leaveType", leaveTypeBody, hrWrite},
	{"GET /leave-balances", ``, anyMember},
	{"GET /leave-balances?memberId=$member", ``, recordRead},
	{"GET /leave-balances/history?leaveTypeId=$leaveType&year=2027&memberId=$member", ``, recordRead},
	{"POST /leave-balances/adjust", adjustmentBody, hrWrite},
	{"GET /leave-requests", ``, anyMember},
	{"GET /leave-requests?memberId=$member", ``, recordRead},
	{"POST /leave-requests", `{` + leaveFields + `}`, allowOnly(organization...)},
	{"POST /leave-requests", `{` + leaveFields + `, "onBehalfOfId": "$newcomer"}`, hrWrite},
	{"GET /leave-requests/$leave", ``, recordRead},
	{"POST /leave-requests/$leave/cancel", `{}`, allowOnly(member, hr, owner).forbidOthers(manager)},
}

var planningRows = []row{
	{"GET /absences?$year", ``, anyMember},
	{"GET /absences/days?$year", ``, anyMember},
	{"GET /leave-requests/$leave/impact", ``, recordRead},
	{"GET /leave-impact?$year", ``, anyMember},
	{"GET /leave-impact?$year&memberId=$member", ``, recordRead},
	{"GET /workload?$year", ``, managerRole},
}

var approvalRows = []row{
	{"GET /approvals", ``, anyMember},
	{"GET /approvals?organizationWide=true", ``, hrRole},
	{"GET /approvals/count", ``, anyMember},
	{"POST /approvals/$leaveApproval/approve", `{}`, allowOnly(manager).forbidOthers(recordReaders...)},
	{"POST /approvals/$timesheetApproval/approve", `{}`, allowOnly(manager).forbidOthers(recordReaders...)},
	{"POST /approvals/$leaveApproval/reject", `{"comment": "Not now"}`, allowOnly(manager).forbidOthers(recordReaders...)},
	{"POST /approvals/$leaveApproval/reassign", `{"approverId": "$newcomer"}`, hrRecord},
	{"GET /approval-routes", ``, anyMember},
	{"GET /workflows", ``, hrRole},
	{"PUT /workflows/$requestType", `{"steps": ["directManager", "hr"]}`, hrRole},
}
