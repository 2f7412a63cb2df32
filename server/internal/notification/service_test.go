package notification_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/model"
	"crewline/internal/notification"
	"crewline/internal/openapi"
)

func listNotifications(client *apitest.Client) []openapi.Notification {
	return apitest.Get[openapi.NotificationList](client, "/notifications").Items
}

func getUnreadCount(client *apitest.Client) int {
	return apitest.Get[openapi.UnreadCount](client, "/notifications/unread-count").Count
}

func muteCategories(client *apitest.Client, categories ...string) {
	client.Put("/notification-settings", apitest.JSON{"mutedCategories": append([]string{}, categories...)}).RequireSuccess()
}

func registerToken(client *apitest.Client, token string) {
	client.Put("/device-token", apitest.JSON{"token": token, "platform": "ios"}).RequireStatus(http.StatusNoContent)
}

func listTokenOwners(t *testing.T, org *apitest.Organization) map[string]uuid.UUID {
	t.Helper()
	var tokens []model.DeviceToken
	require.NoError(t, org.DB.Find(&tokens).Error)
	owners := map[string]uuid.UUID{}
	for _, token := range tokens {
		owners[token.Token] = token.MemberID
	}
	return owners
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

func TestMutedCategoryIsListedWithoutAlertOrEmail(t *testing.T) {
	org := apitest.NewOrganization(t)
	employee := org.AddEmployee()
	muteCategories(employee, "requests")

	sendAsOwner(t, org, newMessage(employee))

	require.False(t, listNotifications(employee)[0].Alert)
	require.Empty(t, listEmails(org, employee))
}

func TestMutingOneCategoryKeepsOthers(t *testing.T) {
	org := apitest.NewOrganization(t)
	employee := org.AddEmployee()
	muteCategories(employee, "tasks")

	sendAsOwner(t, org, newMessage(employee))

	require.True(t, listNotifications(employee)[0].Alert)
	require.Len(t, listEmails(org, employee), 1)
}

func TestSettingsReplaceMutedCategories(t *testing.T) {
	owner := apitest.NewOrganization(t).Owner
	muteCategories(owner, "people")
	muteCategories(owner)

	muteCategories(owner, "time", "tasks", "time")

	actual := apitest.Get[openapi.NotificationSettings](owner, "/notification-settings").MutedCategories
	require.Equal(t, []openapi.NotificationCategory{openapi.NotificationCategoryTasks, openapi.NotificationCategoryTime}, actual)
}

func TestNewDeviceTokenReplacesThatOfSession(t *testing.T) {
	org := apitest.NewOrganization(t)
	registerToken(org.Owner, "old")

	registerToken(org.Owner, "new")

	require.Equal(t, map[string]uuid.UUID{"new": org.Owner.MemberID}, listTokenOwners(t, org))
}

func TestDeviceTokenMovesToNextMemberOnSharedPhone(t *testing.T) {
	org := apitest.NewOrganization(t)
	employee := org.AddEmployee()
	registerToken(org.Owner, "shared")

	registerToken(employee, "shared")

	require.Equal(t, map[string]uuid.UUID{"shared": employee.MemberID}, listTokenOwners(t, org))
}

func TestUnregisterDeletesDeviceToken(t *testing.T) {
	org := apitest.NewOrganization(t)
	registerToken(org.Owner, "phone")

	org.Owner.Delete("/device-token").RequireStatus(http.StatusNoContent)

	require.Empty(t, listTokenOwners(t, org))
}

func TestSignOutDeletesDeviceToken(t *testing.T) {
	org := apitest.NewOrganization(t)
	registerToken(org.Owner, "phone")

	org.Owner.Post("/auth/sign-out", nil).RequireSuccess()

	require.Empty(t, listTokenOwners(t, org))
}
