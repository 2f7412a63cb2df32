// Package smtptest runs an SMTP server on loopback for tests.
package smtptest

import (
	"bytes"
	"io"
	"net"
	netmail "net/mail"
	"slices"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

// The server refuses these recipients, the first permanently and the second temporarily.
const (
	UnknownMailbox = "nobody@example.com"
	FullMailbox    = "full@example.com"
)

// Server is a loopback SMTP server that keeps what it receives.
type Server struct {
	Address string
	// IsDown closes each new connection.
	IsDown atomic.Bool

	mutex    sync.Mutex
	messages []Message
}

// Message is a received email.
type Message struct {
	*netmail.Message
	Credentials string
	Recipients  []string
}

// StartServer starts a server that stops when the test ends.
func StartServer(t *testing.T) *Server {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	backend := &Server{Address: listener.Addr().String()}
	server := smtp.NewServer(backend)
	server.AllowInsecureAuth = true
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = listener.Close() })
	return backend
}

// ListMessages returns the received emails, oldest first.
func (s *Server) ListMessages() []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages)
}

// NewSession implements smtp.Backend.
func (s *Server) NewSession(connection *smtp.Conn) (smtp.Session, error) {
	if s.IsDown.Load() {
		return nil, connection.Conn().Close()
	}
	return &smtpSession{server: s}, nil
}

type smtpSession struct {
	server      *Server
	credentials string
	recipients  []string
}

func (s *smtpSession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		s.credentials = username + " " + password
		return nil
	}), nil
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	switch recipient {
	case UnknownMailbox:
		return &smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 1, 1}, Message: "no such mailbox"}
	case FullMailbox:
		return &smtp.SMTPError{Code: 452, EnhancedCode: smtp.EnhancedCode{4, 2, 2}, Message: "mailbox full"}
	}
	s.recipients = append(s.recipients, recipient)
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	message, err := netmail.ReadMessage(bytes.NewReader(content))
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.messages = append(s.server.messages, Message{message, s.credentials, s.recipients})
	return err
}

func (s *smtpSession) Reset() { s.recipients = nil }

func (s *smtpSession) Logout() error { return nil }
