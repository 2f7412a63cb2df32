package httpapi

import (
	"context"
	"strings"
	"sync"
	"time"

	"github.com/gofiber/contrib/websocket"
	"github.com/gofiber/fiber/v2"

	"crewline/internal/apperror"
	"crewline/internal/auth"
	"crewline/internal/live"
	"crewline/internal/openapi"
)

const (
	eventSubprotocol = "crewline"
	upgradeTimeout   = 10 * time.Second
)

func (s *Server) StreamEvents(ctx context.Context, _ openapi.StreamEventsRequestObject) (openapi.StreamEventsResponseObject, error) {
	return eventStreamResponse{server: s, subscriber: toSubscriber(getActor(ctx))}, nil
}

// eventStreamResponse answers by upgrading the connection to a WebSocket.
type eventStreamResponse struct {
	server     *Server
	subscriber live.Subscriber
}

func (r eventStreamResponse) VisitStreamEventsResponse(c *fiber.Ctx) error {
	if !websocket.IsWebSocketUpgrade(c) {
		return apperror.Malformed("the operation requires a WebSocket upgrade")
	}
	// Subscribing before the handshake means that a client which refetches on open misses no event.
	hub := r.server.hub
	socket := eventSocket{server: r.server, token: getToken(c), subscriber: r.subscriber, subscription: hub.Subscribe(r.subscriber)}
	r.server.openSockets.Add(1)
	unsubscribe := sync.OnceFunc(func() {
		hub.Unsubscribe(socket.subscription)
		r.server.openSockets.Done()
	})
	// The handler never runs when the handshake fails.
	upgradeTimer := time.AfterFunc(upgradeTimeout, unsubscribe)

	return websocket.New(func(connection *websocket.Conn) {
		upgradeTimer.Stop()
		defer unsubscribe()
		socket.serve(connection)
	}, websocket.Config{Subprotocols: []string{eventSubprotocol}})(c)
}

// getSubprotocolToken returns the subprotocol that is not eventSubprotocol. Browsers
// cannot set headers on a WebSocket, and a token in the URL would reach access logs.
func getSubprotocolToken(c *fiber.Ctx) string {
	for subprotocol := range strings.SplitSeq(c.Get(fiber.HeaderSecWebSocketProtocol), ",") {
		if subprotocol = strings.TrimSpace(subprotocol); subprotocol != eventSubprotocol {
			return subprotocol
		}
	}
	return ""
}

func toSubscriber(actor auth.Actor) live.Subscriber {
	return live.Subscriber{OrgID: actor.OrgID, UserID: actor.UserID, MemberID: actor.MemberID, Role: actor.Role}
}
