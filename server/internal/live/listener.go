package live

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgxlisten"
)

const (
	reconnectDelay = time.Second
	connectTimeout = 5 * time.Second
	queryTimeout   = 5 * time.Second
)

// Listen feeds the hub from its own connection to databaseURL, reconnecting after a failure.
// When ctx ends, it ends every subscription and returns.
func (h *Hub) Listen(ctx context.Context, databaseURL string) {
	defer h.shutDown()
	listener := pgxlisten.Listener{
		ReconnectDelay: reconnectDelay,
		Connect: func(ctx context.Context) (*pgx.Conn, error) {
			ctx, cancel := context.WithTimeout(ctx, connectTimeout)
			defer cancel()
			return pgx.Connect(ctx, databaseURL)
		},
		LogError: func(ctx context.Context, err error) {
			if ctx.Err() == nil {
				slog.ErrorContext(ctx, "listen for live events", "error", err)
			}
		},
	}
	listener.Handle(channelName, channelHandler{h})
	// With Connect and a handler set, the only error is that of ctx.
	_ = listener.Listen(ctx)
}

// Listening returns a channel that is closed once Listen has first connected.
func (h *Hub) Listening() <-chan struct{} { return h.listening }

// channelHandler connects pgxlisten to a hub.
type channelHandler struct{ hub *Hub }

// HandleBacklog runs after each LISTEN. PostgreSQL keeps no backlog, so the sockets that were
// open before are closed, which makes their clients refetch.
func (c channelHandler) HandleBacklog(ctx context.Context, _ string, _ *pgx.Conn) error {
	c.hub.endAllSubscriptions(ErrEventGap)
	c.hub.listeningOnce.Do(func() { close(c.hub.listening) })
	slog.InfoContext(ctx, "receiving live events")
	return nil
}

// HandleNotification delivers one payload to this replica's sockets.
func (c channelHandler) HandleNotification(ctx context.Context, notification *pgconn.Notification, connection *pgx.Conn) error {
	var received payload
	if err := json.Unmarshal([]byte(notification.Payload), &received); err != nil {
		return fmt.Errorf("decode payload: %w", err)
	}
	if received.Message == nil {
		c.hub.requestReauthentication(received.OrgID, received.UserID)
		return nil
	}
	if !c.hub.hasSubscriptions(received.OrgID) {
		return nil
	}
	messageJSON, err := json.Marshal(received.Message)
	if err != nil {
		return err
	}
	linkedMemberIDs, err := loadLinkedMemberIDs(ctx, connection, received.Audience)
	if err != nil {
		c.hub.endAllSubscriptions(ErrEventGap)
		return fmt.Errorf("resolve audience: %w", err)
	}
	c.hub.deliver(received.OrgID, received.Audience.WithMembers(linkedMemberIDs...), &Delivery{MessageJSON: messageJSON})
	return nil
}

// loadLinkedMemberIDs resolves ProjectID and ManagerOfID on the listener's connection,
// so events never wait for the pool that requests use.
func loadLinkedMemberIDs(ctx context.Context, connection *pgx.Conn, audience Audience) ([]uuid.UUID, error) {
	if audience.ProjectID == uuid.Nil && audience.ManagerOfID == uuid.Nil {
		return nil, nil
	}
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	rows, err := connection.Query(ctx, `
		SELECT member_id FROM project_members WHERE project_id = $1
		UNION ALL
		SELECT manager_id FROM members WHERE id = $2 AND manager_id IS NOT NULL`,
		audience.ProjectID, audience.ManagerOfID)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
}
