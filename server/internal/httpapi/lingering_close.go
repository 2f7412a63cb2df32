package httpapi

import (
	"errors"
	"io"
	"net"
	"sync/atomic"
	"time"

	"github.com/gofiber/fiber/v2"
)

// Closing a socket with unread input resets the connection, and a client that is still sending then misses
// the response. The server therefore closes in the stages of RFC 9112, section 9.6, which fasthttp does not do.

const lingerTimeout = 2 * time.Second

// handleServerError answers the errors that arise outside the API's middleware, such as a request past a size limit.
func handleServerError(c *fiber.Ctx, err error) error {
	isTooLarge := errors.Is(err, fiber.ErrRequestEntityTooLarge) || errors.Is(err, fiber.ErrRequestHeaderFieldsTooLarge)
	if connection, canLinger := c.Context().Conn().(*lingeringConnection); canLinger && isTooLarge {
		connection.hasUnreadInput.Store(true)
	}
	return writeProblem(c, err)
}

type lingeringListener struct{ net.Listener }

func (l lingeringListener) Accept() (net.Conn, error) {
	connection, err := l.Listener.Accept()
	if tcpConnection, isTCP := connection.(*net.TCPConn); isTCP {
		return &lingeringConnection{TCPConn: tcpConnection}, nil
	}
	return connection, err
}

type lingeringConnection struct {
	*net.TCPConn
	hasUnreadInput atomic.Bool
}

// Close first discards unread input, until the client closes or lingerTimeout has passed.
func (c *lingeringConnection) Close() error {
	if c.hasUnreadInput.Swap(false) {
		// These calls fail only on a broken connection or at the deadline, and either way it closes.
		_ = c.CloseWrite()
		_ = c.SetReadDeadline(time.Now().Add(lingerTimeout))
		_, _ = io.Copy(io.Discard, c.TCPConn)
	}
	return c.TCPConn.Close()
}
