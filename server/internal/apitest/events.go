package apitest

import (
	"context"
	"errors"
	"net/http"
	"strings"
	"sync"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"crewline/internal/live"
	"crewline/internal/model"
	"crewline/internal/openapi"
)

// eventTimeout only bounds a failing test.
const eventTimeout = 30 * time.Second

// CloseUnauthenticated is the close code of a socket whose token is no longer valid.
const CloseUnauthenticated = 4401

// EventStream is a client's open WebSocket.
type EventStream struct {
	client     *Client
	orgID      uuid.UUID
	connection *websocket.Conn
}

// newLazyListener returns a function that starts the hub's listener on its first call,
// since most tests open no socket and PostgreSQL limits its connections.
func (s *Server) newLazyListener(hub *live.Hub) func() {
	return sync.OnceFunc(func() {
		var group sync.WaitGroup
		group.Go(func() { hub.Listen(s.t.Context(), s.Config.DatabaseURL) })
		s.t.Cleanup(group.Wait)
		select {
		case <-hub.Listening():
		case <-time.After(eventTimeout):
			s.t.Fatal("the live event listener did not connect")
		}
	})
}

// OpenEvents connects to GET /events.
func (c *Client) OpenEvents() *EventStream {
	c.server.t.Helper()
	stream, status := c.TryOpenEvents()
	require.Equal(c.server.t, http.StatusSwitchingProtocols, status)
	return stream
}

// TryOpenEvents returns the status of the handshake, with a stream only when it is 101.
func (c *Client) TryOpenEvents() (*EventStream, int) {
	t := c.server.t
	t.Helper()
	c.server.startListener()
	dialer := websocket.Dialer{Subprotocols: []string{"crewline", c.Token}}
	ctx, cancel := context.WithTimeout(t.Context(), eventTimeout)
	defer cancel()
	connection, response, err := dialer.DialContext(ctx, "ws"+strings.TrimPrefix(c.server.URL, "http")+openapi.BasePath+"/events", nil)
	require.NotNil(t, response, "handshake failed: %v", err)
	require.NoError(t, response.Body.Close())
	if err != nil {
		return nil, response.StatusCode
	}
	t.Cleanup(func() { _ = connection.Close() })
	require.Equal(t, "crewline", connection.Subprotocol())
	return &EventStream{client: c, orgID: c.server.NewActor(c).OrgID, connection: connection}, response.StatusCode
}

// WaitFor skips messages until one about the given record arrives.
func (e *EventStream) WaitFor(subjectType model.SubjectType, subjectID uuid.UUID) live.Message {
	e.client.server.t.Helper()
	messages := e.readThrough(subjectType, subjectID)
	return messages[len(messages)-1]
}

// Drain returns the unread messages of all transactions that have committed. Events
// arrive in commit order, so it publishes a marker and reads up to it.
func (e *EventStream) Drain() []live.Message {
	server := e.client.server
	server.t.Helper()
	marker := live.Event{OrgID: e.orgID, SubjectType: model.SubjectTypeMember, SubjectID: model.NewID(), Audience: live.Members(e.client.MemberID)}
	require.NoError(server.t, live.Publish(server.DB, marker))
	messages := e.readThrough(marker.SubjectType, marker.SubjectID)
	return messages[:len(messages)-1]
}

// WaitForClose skips messages until the server closes the socket, and returns the close code.
func (e *EventStream) WaitForClose() int {
	t := e.client.server.t
	t.Helper()
	for {
		if _, err := e.readMessage(); err != nil {
			closeError, isCloseError := errors.AsType[*websocket.CloseError](err)
			require.True(t, isCloseError, "expected a close frame, actual error: %v", err)
			return closeError.Code
		}
	}
}

func (e *EventStream) readThrough(subjectType model.SubjectType, subjectID uuid.UUID) []live.Message {
	e.client.server.t.Helper()
	var messages []live.Message
	for {
		message, err := e.readMessage()
		require.NoError(e.client.server.t, err, "waiting for %s %s after %v", subjectType, subjectID, messages)
		messages = append(messages, message)
		if message.SubjectType == subjectType && message.SubjectID == subjectID {
			return messages
		}
	}
}

func (e *EventStream) readMessage() (live.Message, error) {
	var message live.Message
	if err := e.connection.SetReadDeadline(time.Now().Add(eventTimeout)); err != nil {
		return message, err
	}
	err := e.connection.ReadJSON(&message)
	return message, err
}
