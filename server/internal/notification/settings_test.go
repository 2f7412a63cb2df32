package notification_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

func muteCategories(client *apitest.Client, categories ...string) {
	client.Put("/notification-settings", apitest.JSON{"mutedCategories": append([]string{}, categories...)}).RequireSuccess()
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
