package notification_test

import (
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"crewline/internal/apitest"
	"crewline/internal/model"
	"crewline/internal/notification"
)

func TestConcurrentSendOnceNotifiesOnce(t *testing.T) {
	org := apitest.NewOrganization(t)
	actor, message := org.NewActor(org.Owner), newMessage(org.AddEmployee())

	var group errgroup.Group
	for range 3 {
		group.Go(func() error {
			return org.DB.Transaction(func(tx *gorm.DB) error { return notification.SendOnce(tx, actor, actor.Today(), message, message) })
		})
	}

	require.NoError(t, group.Wait())
	require.Len(t, listNotifiedIDs(t, org), 1)
}

func TestSendOnceNotifiesAgainUnderAnotherDate(t *testing.T) {
	org := apitest.NewOrganization(t)
	actor, message := org.NewActor(org.Owner), newMessage(org.AddEmployee())

	require.NoError(t, notification.SendOnce(org.DB, actor, actor.Today(), message))
	require.NoError(t, notification.SendOnce(org.DB, actor, actor.Today().AddDays(1), message))

	require.Len(t, listNotifiedIDs(t, org), 2)
}

func TestOnlyOldRemindersAreDeleted(t *testing.T) {
	org := apitest.NewOrganization(t)
	actor, message := org.NewActor(org.Owner), newMessage(org.AddEmployee())
	require.NoError(t, notification.SendOnce(org.DB, actor, actor.Today().AddDays(-181), message))
	require.NoError(t, notification.SendOnce(org.DB, actor, actor.Today().AddDays(-180), message))

	require.NoError(t, notification.DeleteOldReminders(org.DB, actor.Now))

	var reminders []model.Reminder
	require.NoError(t, org.DB.Find(&reminders).Error)
	require.Len(t, reminders, 1)
	require.Equal(t, actor.Today().AddDays(-180), reminders[0].Date)
}
