package automation_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/i18n"
	"crewline/internal/model"
)

func TestApprovedLeaveGivesHROnlyTheDates(t *testing.T) {
	f := newFixture(t)
	f.createNotifyRules("leaveApproved", "hr")
	requestID := f.requestLeave("2027-03-22", "2027-03-24")

	f.manager.Approve(requestID)

	actual := f.hr.ListNotifications("memberAway")
	require.Len(t, actual, 1)
	assert.Equal(t, requestID, actual[0].SubjectID)
	assert.EqualValues(t, i18n.Params{"startDate": "2027-03-22", "endDate": "2027-03-24"}, actual[0].Params)
}

func TestProjectOwnersNotificationOpensTheProfileInsteadOfTheRequest(t *testing.T) {
	f := newFixture(t)
	f.createNotifyRules("leaveApproved", "projectOwner")
	f.createTask(f.employee, "2027-03-23")

	f.manager.Approve(f.requestLeave("2027-03-22", "2027-03-24"))

	actual := f.projectOwner.ListNotifications("memberAway")
	require.Len(t, actual, 1)
	assert.Equal(t, model.SubjectTypeMember, actual[0].SubjectType)
}

func TestProjectOwnerWhoIsAlsoHRIsNotifiedOfLeaveOnce(t *testing.T) {
	f := newFixture(t)
	f.createNotifyRules("leaveApproved", "projectOwner", "hr")
	f.UpdateMember(f.projectOwner, apitest.JSON{"role": "hr"})
	f.createTask(f.employee, "2027-03-23")

	f.manager.Approve(f.requestLeave("2027-03-22", "2027-03-24"))

	assert.Len(t, f.projectOwner.ListNotifications("memberAway"), 1)
}

func TestApproverIsNotNotifiedOfTheirOwnApproval(t *testing.T) {
	f := newFixture(t)
	f.createNotifyRules("leaveApproved", "manager")

	f.manager.Approve(f.requestLeave("2027-03-22", "2027-03-24"))

	assert.Empty(t, f.manager.ListNotifications("memberAway"))
}

func TestLeaveFiresOnlyAfterItsLastStep(t *testing.T) {
	f := newFixture(t)
	f.createNotifyRules("leaveApproved", "manager")
	f.SetWorkflow("leave", "hr", "owner")
	requestID := f.requestLeave("2027-03-22", "2027-03-24")
	f.hr.Approve(requestID)
	require.Empty(t, f.manager.ListNotifications("memberAway"))

	f.Owner.Approve(requestID)

	assert.Len(t, f.manager.ListNotifications("memberAway"), 1)
}
