package conformance_test

var onlyUnaffiliated = policy{allowed: []caller{unaffiliated}, refusalCode: "already_in_organization"}

var accountRows = []row{
	{"POST /auth/sign-up", `{"email": "new@example.com", "password": "$password", "displayName": "New"}`, public},
	{"POST /auth/sign-in", `{"email": "$memberEmail", "password": "$password"}`, public},
	{"POST /auth/request-password-reset", `{"email": "$memberEmail"}`, public},
	{"POST /auth/reset-password", `{"email": "$memberEmail", "code": "$resetCode", "password": "$password"}`, public},
	{"POST /auth/sign-out", ``, anyAccount},
	{"POST /auth/change-password", `{"currentPassword": "$password", "newPassword": "another password"}`, anyAccount},
	{"GET /me", ``, anyAccount},
	{"PUT /me", `{"displayName": "Renamed", "language": "de"}`, anyAccount},
	{"POST /me/delete", `{"password": "$password"}`, policy{
		allowed:     []caller{member, colleague, teammate, otherManager, projectOwner, manager, hr, unaffiliated},
		refusalCode: "last_owner",
	}},
	{"POST /organizations", `{"name": "Contoso", "timeZone": "Asia/Tokyo"}`, onlyUnaffiliated},
	{"PUT /organization", `{"name": "Contoso", "timeZone": "Asia/Tokyo"}`, hrRole},
	{"POST /organization/delete", `{"password": "$password"}`, ownerRole},
	{"GET /organization/export", ``, ownerRole},
	{"GET /time-zones", ``, anyAccount},
	{"GET /currencies", ``, anyAccount},
}

var peopleRows = []row{
	{"GET /members", ``, anyMember},
	{"GET /teams", ``, anyMember},
	{"GET /members/$member", ``, allowOnly(organization...)},
	{"GET /members/$invitee", ``, allowOnly(organization...)},
	{"PUT /members/$member", `{"displayName": "Renamed", "role": "employee", "managerId": "$manager"}`, hrWrite},
	{"PUT /members/$newcomer", `{"displayName": "Promoted", "role": "owner"}`, allowOnly(owner).forbidOthers(organization...)},
	{"GET /members/$member/deactivation-preview", ``, hrWrite},
	{"POST /members/$newcomer/deactivate", `{}`, hrWrite},
	{"POST /members/$deactivated/reactivate", `{}`, hrWrite},
	{"PUT /me/delegate", `{"delegateId": null}`, anyMember},
	{"POST /invites", `{"email": "new@example.com"}`, hrRole},
	{"POST /invites", `{"email": "new@example.com", "role": "owner"}`, ownerRole},
	{"POST /invites/accept", `{"code": "$inviteCode"}`, onlyUnaffiliated},
	{"GET /invites/unsent", ``, hrRole},
	{"POST /invites/unsent/send", `{}`, hrRole},
	{"POST /invites/$invitee/resend", `{}`, hrWrite},
	{"POST /invites/$invitedOwner/resend", `{}`, allowOnly(owner).forbidOthers(organization...)},
	{"DELETE /invites/$invitee", ``, hrWrite},
	{"DELETE /invites/$invitedOwner", ``, allowOnly(owner).forbidOthers(organization...)},
	{"POST /member-imports", "Email\nimported@example.com", hrRole},
	{"GET /member-imports/template", ``, hrRole},
	{"GET /audit-entries", ``, hrRole},
}

var notificationRows = []row{
	{"GET /events", ``, anyMember},
	{"GET /notifications", ``, anyMember},
	{"GET /notifications/unread-count", ``, anyMember},
	{"POST /notifications/read-all", `{}`, anyMember},
	{"GET /notifications/$notification", ``, allowOnly(member)},
	{"POST /notifications/$notification/read", `{}`, allowOnly(member)},
	{"GET /notification-settings", ``, anyMember},
	{"PUT /notification-settings", `{"mutedCategories": ["tasks"]}`, anyMember},
	{"PUT /device-token", `{"token": "device", "platform": "ios"}`, anyMember},
	{"DELETE /device-token", ``, anyMember},
}

const templateBody = `{"name": "Remote start", "steps": [{"title": "Ship laptop", "ownerRole": "hr", "dueOffsetDays": -3}]}`

var onboardingRows = []row{
	{"GET /onboarding-templates", ``, hrRole},
	{"POST /onboarding-templates", templateBody, hrRole},
	{"GET /onboarding-templates/$template", ``, hrRecord},
	{"PUT /onboarding-templates/$template", templateBody, hrRecord},
	{"DELETE /onboarding-templates/$template", ``, hrRecord},
	{"POST /onboarding-templates/$template/assign", `{"memberId": "$newcomer"}`, hrRecord},
	{"GET /onboarding-items", ``, anyMember},
	{"GET /onboarding-items?assignedToMe=true", ``, anyMember},
	{"GET /onboarding-items?memberId=$member", ``, allowOnly(recordReaders...)},
	{"POST /onboarding-items/$ownStep/done", `{"done": true}`, allowOnly(member, hr, owner).forbidOthers(manager)},
	{"POST /onboarding-items/$managerStep/done", `{"done": true}`, allowOnly(manager, hr, owner).forbidOthers(member)},
	{"GET /onboarding-progress", ``, anyMember},
	{"GET /members/$member/onboarding", ``, allowOnly(recordReaders...)},
	{"DELETE /members/$member/onboarding", ``, hrRecord},
	{"GET /automation-rules", ``, hrRole},
	{"POST /automation-rules", `{"trigger": "leaveApproved", "action": "notify", "target": "hr"}`, hrRole},
	{"POST /automation-rules", `{"trigger": "newHireAdded", "action": "assignChecklist", "target": "$template"}`, hrRecord},
	{"PUT /automation-rules/$rule", `{"trigger": "newHireAdded", "action": "assignChecklist", "target": "$template"}`, hrRecord},
	{"DELETE /automation-rules/$rule", ``, hrRecord},
}

const (
	cycleBody  = `{"name": "Autumn", "criteria": ["Quality"], "periodStart": "2027-07-01", "periodEnd": "2027-12-31"}`
	reviewBody = `{"scores": {"Quality": 3}, "comments": "Edited"}`
)

var reviewRows = []row{
	{"GET /review-cycles", ``, hrRole},
	{"POST /review-cycles", cycleBody, hrRole},
	{"GET /review-cycles/$cycle", ``, hrRecord},
	{"PUT /review-cycles/$draftCycle", cycleBody, hrRecord},
	{"DELETE /review-cycles/$draftCycle", ``, hrRecord},
	{"POST /review-cycles/$draftCycle/open", `{}`, hrRecord},
	{"POST /review-cycles/$cycle/share", `{}`, hrRecord},
	{"POST /review-cycles/$cycle/close", `{}`, hrRecord},
	{"POST /review-cycles/$cycle/remind", `{}`, hrRecord},
	{"GET /review-cycles/$cycle/participants", ``, hrRecord},
	{"GET /reviews", ``, anyMember},
	{"GET /reviews/$draftSelfReview", ``, allowOnly(member)},
	{"GET /reviews/$submittedSelfReview", ``, allowOnly(recordReaders...)},
	{"GET /reviews/$draftManagerReview", ``, allowOnly(manager)},
	{"GET /reviews/$submittedManagerReview", ``, allowOnly(manager, hr, owner)},
	{"GET /reviews/$reviewOfHR", ``, allowOnly(owner)},
	{"PUT /reviews/$draftSelfReview", reviewBody, allowOnly(member)},
	{"PUT /reviews/$draftManagerReview", reviewBody, allowOnly(manager)},
	{"POST /reviews/$draftSelfReview/submit", `{}`, allowOnly(member)},
	{"POST /reviews/$draftManagerReview/submit", `{}`, allowOnly(manager)},
	{"POST /reviews/$draftManagerReview/reassign", `{"reviewerId": "$newcomer"}`, hrRecord},
}
