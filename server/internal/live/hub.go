package live

import (
	"slices"
	"sync"

	"github.com/google/uuid"
)

type subscriptionSet map[*Subscription]struct{}

// subscriptionIndex groups subscriptions by one of their ids.
type subscriptionIndex map[uuid.UUID]subscriptionSet

func (index subscriptionIndex) add(id uuid.UUID, subscription *Subscription) {
	if index[id] == nil {
		index[id] = subscriptionSet{}
	}
	index[id][subscription] = struct{}{}
}

func (index subscriptionIndex) remove(id uuid.UUID, subscription *Subscription) {
	delete(index[id], subscription)
	if len(index[id]) == 0 {
		delete(index, id)
	}
}

// Hub fans events out to the sockets of one replica. It never waits for a socket.
type Hub struct {
	mutex          sync.Mutex
	byOrganization subscriptionIndex
	byMember       subscriptionIndex
	byUser         subscriptionIndex
	isShutDown     bool

	listening     chan struct{}
	listeningOnce sync.Once
}

// NewHub returns a hub, which receives events while Listen runs.
func NewHub() *Hub {
	return &Hub{
		byOrganization: subscriptionIndex{},
		byMember:       subscriptionIndex{},
		byUser:         subscriptionIndex{},
		listening:      make(chan struct{}),
	}
}

// Subscribe starts a queue for subscriber. After shutdown it returns one that has already ended.
func (h *Hub) Subscribe(subscriber Subscriber) *Subscription {
	subscription := &Subscription{subscriber: subscriber, deliveries: make(chan *Delivery, queueSize)}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.byOrganization.add(subscriber.OrgID, subscription)
	h.byMember.add(subscriber.MemberID, subscription)
	h.byUser.add(subscriber.UserID, subscription)
	if h.isShutDown {
		h.endSubscription(subscription, ErrShutdown)
	}
	return subscription
}

// Unsubscribe ends subscription if the hub has not ended it yet.
func (h *Hub) Unsubscribe(subscription *Subscription) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.endSubscription(subscription, nil)
}

func (h *Hub) hasSubscriptions(orgID uuid.UUID) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return len(h.byOrganization[orgID]) > 0
}

// deliver queues delivery once for each socket in audience, whose ProjectID and ManagerOfID are already resolved.
func (h *Hub) deliver(orgID uuid.UUID, audience Audience, delivery *Delivery) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	recipients := subscriptionSet{}
	for _, memberID := range audience.MemberIDs {
		for subscription := range h.byMember[memberID] {
			if subscription.subscriber.OrgID == orgID {
				recipients[subscription] = struct{}{}
			}
		}
	}
	if audience.Everyone || len(audience.Roles) > 0 {
		for subscription := range h.byOrganization[orgID] {
			if audience.Everyone || slices.Contains(audience.Roles, subscription.subscriber.Role) {
				recipients[subscription] = struct{}{}
			}
		}
	}
	h.enqueue(recipients, delivery)
}

// requestReauthentication addresses the sockets of userID, or those of orgID when userID is uuid.Nil.
func (h *Hub) requestReauthentication(orgID, userID uuid.UUID) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	recipients := h.byUser[userID]
	if userID == uuid.Nil {
		recipients = h.byOrganization[orgID]
	}
	h.enqueue(recipients, &Delivery{RequiresReauthentication: true})
}

func (h *Hub) endAllSubscriptions(reason error) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscriptions := range h.byOrganization {
		for subscription := range subscriptions {
			h.endSubscription(subscription, reason)
		}
	}
}

func (h *Hub) shutDown() {
	h.mutex.Lock()
	h.isShutDown = true
	h.mutex.Unlock()
	h.endAllSubscriptions(ErrShutdown)
}

// enqueue requires h.mutex.
func (h *Hub) enqueue(recipients subscriptionSet, delivery *Delivery) {
	for subscription := range recipients {
		select {
		case subscription.deliveries <- delivery:
		default:
			h.endSubscription(subscription, ErrTooSlow)
		}
	}
}

// endSubscription requires h.mutex.
func (h *Hub) endSubscription(subscription *Subscription, reason error) {
	subscriber := subscription.subscriber
	if _, isOpen := h.byMember[subscriber.MemberID][subscription]; !isOpen {
		return
	}
	h.byOrganization.remove(subscriber.OrgID, subscription)
	h.byMember.remove(subscriber.MemberID, subscription)
	h.byUser.remove(subscriber.UserID, subscription)
	subscription.err = reason
	close(subscription.deliveries)
}
