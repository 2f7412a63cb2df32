package notification_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/notification"
	"crewline/internal/openapi"
)

func listNotifications(client *apitest.Client) []openapi.Notification {
	return apitest.Get[openapi.NotificationList](client, "/notifications").Items
}

func getUnreadCount(client *apitest.Client) int {
	return apitest.Get[openapi.UnreadCount](client, "/notifications/unread-count").Count
}

func TestListIsNewestFirstAcrossPages(t *testing.T) {
	org := apitest.NewOrganization(t)
	employee := org.AddEmployee()
	older, newer := newMessage(employee), newMessage(employee)
	sendAsOwner(t, org, older, newer)

	first := apitest.Get[openapi.NotificationList](employee, "/notifications?limit=1")
	second := apitest.Get[openapi.NotificationList](employee, "/notifications?limit=1&cursor="+*first.NextCursor)

	require.Equal(t, newer.SubjectID, first.Items[0].SubjectID)
	require.Equal(t, older.SubjectID, second.Items[0].SubjectID)
}

func TestTextFollowsLaterLanguageChange(t *testing.T) {
	org := apitest.NewOrganization(t)
	employee := org.AddEmployee()
	sendAsOwner(t, org, newMessage(employee))

	employee.Put("/me", apitest.JSON{"displayName": employee.Name, "language": "es"}).RequireSuccess()

	require.Equal(t, "Solicitud de ausencia aprobada", listNotifications(employee)[0].Title)
}

func TestTextKeepsNoNameOfDeletedAccount(t *testing.T) {
	org := apitest.NewOrganization(t)
	manager, employee := org.AddManager(), org.AddEmployee()
	require.NoError(t, notification.Send(org.DB, org.NewActor(manager), newMessage(employee)))
	require.Contains(t, listNotifications(employee)[0].Body, manager.Name)

	manager.Post("/me/delete", apitest.JSON{"password": apitest.Password}).RequireSuccess()

	require.NotContains(t, listNotifications(employee)[0].Body, manager.Name)
}

func TestMarkReadAffectsOneNotification(t *testing.T) {
	org := apitest.NewOrganization(t)
	employee := org.AddEmployee()
	sendAsOwner(t, org, newMessage(employee), newMessage(employee))

	actual := apitest.Post[openapi.Notification](employee, "/notifications/"+listNotifications(employee)[0].ID.String()+"/read", nil)

	require.True(t, actual.Read)
	require.Equal(t, 1, getUnreadCount(employee))
}

func TestMarkAllReadAffectsOnlyCaller(t *testing.T) {
	org := apitest.NewOrganization(t)
	employee, colleague := org.AddEmployee(), org.AddEmployee()
	sendAsOwner(t, org, newMessage(employee, colleague), newMessage(employee, colleague))

	employee.Post("/notifications/read-all", nil).RequireStatus(http.StatusNoContent)

	require.Equal(t, []int{0, 2}, []int{getUnreadCount(employee), getUnreadCount(colleague)})
}

func TestNotificationOfAnotherMemberIsNotFound(t *testing.T) {
	org := apitest.NewOrganization(t)
	employee := org.AddEmployee()
	sendAsOwner(t, org, newMessage(employee))
	path := "/notifications/" + listNotifications(employee)[0].ID.String()

	org.Owner.Get(path).RequireStatus(http.StatusNotFound)
	org.Owner.Post(path+"/read", nil).RequireStatus(http.StatusNotFound)

	require.False(t, apitest.Get[openapi.Notification](employee, path).Read)
}
