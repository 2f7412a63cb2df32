package notification_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/i18n"
	"crewline/internal/live"
	"crewline/internal/model"
	"crewline/internal/notification"
)

const messageType = "requestApproved"

func newMessage(recipients ...*apitest.Client) notification.Message {
	message := notification.Message{
		Type:        messageType,
		Category:    model.NotificationCategoryRequests,
		SubjectType: model.SubjectTypeLeave,
		SubjectID:   uuid.New(),
		Params:      i18n.Params{"requestType": "leave", "startDate": "2027-03-15", "endDate": "2027-03-15"},
		SendsEmail:  true,
	}
	for _, recipient := range recipients {
		message.RecipientIDs = append(message.RecipientIDs, recipient.MemberID)
	}
	return message
}

func sendAsOwner(t *testing.T, org *apitest.Organization, messages ...notification.Message) {
	t.Helper()
	require.NoError(t, notification.Send(org.DB, org.NewActor(org.Owner), messages...))
}

func listNotifiedIDs(t *testing.T, org *apitest.Organization) []uuid.UUID {
	t.Helper()
	var memberIDs []uuid.UUID
	require.NoError(t, org.DB.Model(&model.Notification{}).Where("type = ?", messageType).Pluck("member_id", &memberIDs).Error)
	return memberIDs
}

// listEmails leaves out the invitation.
func listEmails(org *apitest.Organization, client *apitest.Client) []model.OutboxEmail {
	return org.ListEmails(client.Email)[1:]
}

func TestOnlyActiveColleaguesOfActorAreNotified(t *testing.T) {
	org := apitest.NewOrganization(t)
	active, deactivated, otherOwner := org.AddEmployee(), org.AddEmployee(), org.AddOrganization(apitest.OrganizationOptions{}).Owner
	org.Deactivate(deactivated)

	sendAsOwner(t, org, newMessage(active, deactivated, otherOwner, org.Owner))

	require.Equal(t, []uuid.UUID{active.MemberID}, listNotifiedIDs(t, org))
}

func TestRolesAddRecipientsOnceExceptExcluded(t *testing.T) {
	org := apitest.NewOrganization(t)
	named, holder, excluded := org.AddHR(), org.AddHR(), org.AddHR()
	org.AddManager()
	message := newMessage(named, named)
	message.RecipientRoles, message.ExcludedIDs = notification.HRRoles, []uuid.UUID{excluded.MemberID}

	sendAsOwner(t, org, message)

	require.ElementsMatch(t, []uuid.UUID{named.MemberID, holder.MemberID}, listNotifiedIDs(t, org))
}

func TestRecipientGetsLiveEventWithNotificationID(t *testing.T) {
	org := apitest.NewOrganization(t)
	employee := org.AddEmployee()
	stream := employee.OpenEvents()

	sendAsOwner(t, org, newMessage(employee))

	stored := employee.ListNotifications(messageType)[0]
	require.Equal(t, []live.Message{{Type: live.TypeCreated, SubjectType: model.SubjectTypeNotification, SubjectID: stored.ID}}, stream.Drain())
}

func TestEmailIsInRecipientLanguage(t *testing.T) {
	org := apitest.NewOrganization(t)
	employee := org.AddEmployee()
	employee.Put("/me", apitest.JSON{"displayName": "Jonas", "language": "de"}).RequireSuccess()

	sendAsOwner(t, org, newMessage(employee))

	email := listEmails(org, employee)[0]
	require.Equal(t, "Abwesenheitsantrag genehmigt", email.Subject)
	require.Contains(t, email.Body, "Hallo Jonas,\n\n"+org.Owner.Name+" hat deine Abwesenheit genehmigt: 15.03.2027.")
}

func TestMessageWithoutSendsEmailQueuesNone(t *testing.T) {
	org := apitest.NewOrganization(t)
	employee := org.AddEmployee()
	message := newMessage(employee)
	message.SendsEmail = false

	sendAsOwner(t, org, message)

	require.Empty(t, listEmails(org, employee))
}

func TestUnknownTypeIsError(t *testing.T) {
	org := apitest.NewOrganization(t)

	err := notification.Send(org.DB, org.NewActor(org.Owner), notification.Message{Type: "undeclared"})

	require.ErrorContains(t, err, "undeclared")
}

func TestSendExceedsParameterLimitOfOneStatement(t *testing.T) {
	const messageCount = 7000
	org := apitest.NewOrganization(t)
	employee := org.AddEmployee()
	messages := make([]notification.Message, messageCount)
	for index := range messages {
		messages[index] = newMessage(employee)
		messages[index].SendsEmail = false
	}

	sendAsOwner(t, org, messages...)

	require.Len(t, listNotifiedIDs(t, org), messageCount)
}
