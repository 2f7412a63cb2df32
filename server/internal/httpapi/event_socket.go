package httpapi

import (
	"context"
	"errors"
	"sync/atomic"
	"time"

	"github.com/gofiber/contrib/websocket"

	"crewline/internal/apperror"
	"crewline/internal/live"
)

const (
	// pingInterval is below the 30 to 60 seconds after which proxies close an idle connection.
	pingInterval       = 25 * time.Second
	socketWriteTimeout = 10 * time.Second
	closeTimeout       = time.Second
	maxInboundBytes    = 512

	// closeUnauthenticated tells the client not to reconnect with the same token.
	closeUnauthenticated = 4401
)

var (
	errRoleChanged = errors.New("the member's role changed")
	errPongMissing = errors.New("the client did not answer the last ping")
)

// eventSocket forwards one subscription to one WebSocket.
type eventSocket struct {
	server       *Server
	token        string
	subscriber   live.Subscriber
	subscription *live.Subscription
}

// serve returns once the reader has stopped, because the connection's buffers are then reused.
func (e eventSocket) serve(connection *websocket.Conn) {
	var isPongDue atomic.Bool
	connection.SetReadLimit(maxInboundBytes)
	connection.SetPongHandler(func(string) error {
		isPongDue.Store(false)
		return nil
	})
	readerDone := make(chan struct{})
	go func() {
		defer close(readerDone)
		discardInboundMessages(connection)
	}()

	reason := e.forwardDeliveries(connection, readerDone, &isPongDue)
	// Both calls fail only on a connection that is already broken.
	deadline := time.Now().Add(closeTimeout)
	_ = connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(getCloseCode(reason), ""), deadline)
	_ = connection.NetConn().SetReadDeadline(deadline)
	<-readerDone
}

// forwardDeliveries is the socket's only writer of messages. It returns why the socket must close.
func (e eventSocket) forwardDeliveries(connection *websocket.Conn, readerDone <-chan struct{}, isPongDue *atomic.Bool) error {
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()
	// A revocation between the request's authentication and its subscription reached no socket.
	err := e.reauthenticate()
	for err == nil {
		select {
		case <-readerDone:
			return nil
		case delivery, isOpen := <-e.subscription.Deliveries():
			if !isOpen {
				return e.subscription.Err()
			}
			err = e.handleDelivery(connection, delivery)
		case <-pingTicker.C:
			if isPongDue.Swap(true) {
				return errPongMissing
			}
			// No event announces that an auth session has expired, so each ping checks the token.
			err = errors.Join(e.reauthenticate(), writeFrame(connection, websocket.PingMessage, nil))
		}
	}
	return err
}

func (e eventSocket) handleDelivery(connection *websocket.Conn, delivery *live.Delivery) error {
	if delivery.RequiresReauthentication {
		return e.reauthenticate()
	}
	return writeFrame(connection, websocket.TextMessage, delivery.MessageJSON)
}

func (e eventSocket) reauthenticate() error {
	ctx, cancel := context.WithTimeout(context.Background(), requestTimeout)
	defer cancel()
	actor, err := e.server.authenticator.Authenticate(ctx, e.token, e.server.now())
	if err == nil && toSubscriber(actor) != e.subscriber {
		return errRoleChanged
	}
	return err
}

func writeFrame(connection *websocket.Conn, messageType int, data []byte) error {
	if err := connection.SetWriteDeadline(time.Now().Add(socketWriteTimeout)); err != nil {
		return err
	}
	return connection.WriteMessage(messageType, data)
}

// discardInboundMessages reads until the connection ends. Only reading processes pongs and close frames.
func discardInboundMessages(connection *websocket.Conn) {
	for {
		if _, _, err := connection.NextReader(); err != nil {
			return
		}
	}
}

func getCloseCode(reason error) int {
	switch {
	case apperror.HasKind(reason, apperror.KindUnauthenticated):
		return closeUnauthenticated
	case errors.Is(reason, live.ErrTooSlow):
		return websocket.CloseTryAgainLater
	default:
		return websocket.CloseServiceRestart
	}
}
