package live

import (
	"errors"

	"github.com/google/uuid"

	"crewline/internal/model"
)

// queueSize is how many deliveries may wait for a socket before it counts as too slow.
const queueSize = 256

// Reasons for which the hub ends a subscription. After each, the client reconnects and refetches.
var (
	ErrTooSlow  = errors.New("the client does not read its events in time")
	ErrEventGap = errors.New("events may have been lost while the listener was disconnected")
	ErrShutdown = errors.New("the server is shutting down")
)

// Subscriber is the identity that audiences are matched against.
type Subscriber struct {
	OrgID    uuid.UUID
	UserID   uuid.UUID
	MemberID uuid.UUID
	Role     model.Role
}

// Delivery is one item for a socket, shared by all its recipients. Both kinds use one queue,
// so no message that was published after a revocation overtakes the check.
type Delivery struct {
	// MessageJSON is an encoded Message.
	MessageJSON []byte
	// RequiresReauthentication asks for a new check of the socket's token. It comes without a message.
	RequiresReauthentication bool
}

// Subscription is one socket's queue.
type Subscription struct {
	subscriber Subscriber
	deliveries chan *Delivery
	err        error
}

// Deliveries returns the queue, which is closed when the subscription ends.
func (s *Subscription) Deliveries() <-chan *Delivery { return s.deliveries }

// Err returns why the hub ended the subscription. It is valid once Deliveries is closed.
func (s *Subscription) Err() error { return s.err }
