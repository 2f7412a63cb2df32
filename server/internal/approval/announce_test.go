package approval_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/live"
	"crewline/internal/model"
	"crewline/internal/openapi"
)

func TestEmailsHoldNoLeaveTypeReasonOrComment(t *testing.T) {
	f := newFixture(t)
	const comment = "You were ill too often"

	f.manager.Reject(f.submitRequest(f.employee), comment)

	expectedSubjects := map[*apitest.Client]string{f.manager: "Leave request to approve", f.employee: "Leave request rejected"}
	for recipient, expectedSubject := range expectedSubjects {
		emails := f.ListEmails(recipient.Email)
		email := emails[len(emails)-1]
		require.Equal(t, expectedSubject, email.Subject)
		require.Contains(t, email.Body, "5 Apr 2027")
		require.NotRegexp(t, leaveTypeName+"|"+leaveReason+"|"+comment, email.Body)
	}
}

func TestFormerApproverGetsLiveEventForLostStep(t *testing.T) {
	f := newFixture(t)
	approvalID := f.manager.FindApproval(f.submitRequest(f.employee)).ID
	stream := f.manager.OpenEvents()

	f.UpdateMember(f.employee, apitest.JSON{"managerId": nil})

	require.True(t, slices.ContainsFunc(stream.Drain(), func(message live.Message) bool {
		return message.SubjectType == model.SubjectTypeApproval && message.SubjectID == approvalID
	}))
}

func TestUnrelatedManagerGetsNoLiveEventForRequest(t *testing.T) {
	f := newFixture(t)
	stream := f.AddManager().OpenEvents()

	f.manager.Reject(f.submitRequest(f.employee), "No")

	require.Empty(t, stream.Drain())
}

func TestNotificationDescribesEachType(t *testing.T) {
	f := newFixture(t)
	f.submitMixedRequests()

	var actual []string
	for _, notification := range apitest.Get[openapi.NotificationList](f.manager, "/notifications?limit=3").Items {
		actual = append(actual, notification.Body)
	}

	name := f.employee.Name
	expected := []string{name + " submitted 1.5 h for the week of 1 Mar 2027.", name + " claimed €14.50.", name + " asked for leave: 5 Apr 2027."}
	require.Equal(t, expected, actual)
}
