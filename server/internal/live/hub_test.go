package live

import (
	"encoding/json"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"crewline/internal/model"
)

func newSubscriber() Subscriber {
	return Subscriber{OrgID: uuid.New(), UserID: uuid.New(), MemberID: uuid.New(), Role: model.RoleHR}
}

func TestSlowSubscriptionEndsWhileOthersContinue(t *testing.T) {
	hub, subscriber := NewHub(), newSubscriber()
	slow, fast := hub.Subscribe(subscriber), hub.Subscribe(subscriber)

	for range queueSize + 1 {
		hub.deliver(subscriber.OrgID, Everyone(), &Delivery{})
		require.NotNil(t, <-fast.Deliveries())
	}

	require.ErrorIs(t, slow.Err(), ErrTooSlow)
	require.NoError(t, fast.Err())
}

func TestSubscriberInSeveralPartsOfAudienceGetsOneDelivery(t *testing.T) {
	hub, subscriber := NewHub(), newSubscriber()
	subscription := hub.Subscribe(subscriber)

	hub.deliver(subscriber.OrgID, HR().WithMembers(subscriber.MemberID, subscriber.MemberID), &Delivery{})

	require.Len(t, subscription.Deliveries(), 1)
}

func TestUnsubscribeLeavesNoIndexEntry(t *testing.T) {
	hub := NewHub()
	subscription := hub.Subscribe(newSubscriber())

	hub.Unsubscribe(subscription)
	hub.Unsubscribe(subscription)

	require.Zero(t, len(hub.byOrganization)+len(hub.byMember)+len(hub.byUser))
}

func TestShutdownEndsCurrentAndLaterSubscriptions(t *testing.T) {
	hub := NewHub()
	current := hub.Subscribe(newSubscriber())

	hub.shutDown()

	require.ErrorIs(t, current.Err(), ErrShutdown)
	require.ErrorIs(t, hub.Subscribe(newSubscriber()).Err(), ErrShutdown)
}

func TestLargestPayloadFitsNotifyLimit(t *testing.T) {
	audience := ProjectReaders(uuid.New()).WithRoles(model.RoleEmployee).WithMembers(make([]uuid.UUID, maxMemberIDsPerPayload)...)
	audience.Everyone, audience.ManagerOfID = true, uuid.New()
	message := Message{Type: TypeUpdated, SubjectType: model.SubjectTypeAutomationRule}

	encoded, err := json.Marshal(payload{OrgID: uuid.New(), Message: &message, Audience: audience})

	require.NoError(t, err)
	require.Less(t, len(encoded), 8000)
}
