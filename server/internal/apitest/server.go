// Package apitest runs the real server on its own database for a test, and calls it over HTTP.
// Every response is validated against the contract.
package apitest

import (
	"bytes"
	"log/slog"
	"net"
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/config"
	"crewline/internal/database"
	"crewline/internal/httpapi"
	"crewline/internal/live"
)

const (
	poolSize      = 4
	authRateLimit = 10_000
	jwtSecret     = "a-signing-secret-that-only-tests-use"
)

// Server is a running server with its database and clock.
type Server struct {
	// URL is the origin, without the base path.
	URL              string
	DB               *gorm.DB
	Clock            *Clock
	Config           config.Config
	StorageDirectory string

	t             *testing.T
	httpClient    *http.Client
	readLog       func() string
	personCount   *atomic.Int64
	startListener func()
}

// NewServer marks the test as parallel and starts a server for it. Each of options may change the settings.
func NewServer(t *testing.T, options ...func(*config.Config)) *Server {
	t.Helper()
	settings := config.Config{
		DatabaseURL:      databases.acquire(t),
		DatabasePoolSize: poolSize,
		JWTSecret:        jwtSecret,
		StorageDir:       t.TempDir(),
		AuthRateLimit:    authRateLimit,
	}
	for _, option := range options {
		option(&settings)
	}

	server := &Server{Clock: &Clock{}, Config: settings, StorageDirectory: settings.StorageDir, t: t, personCount: &atomic.Int64{}}
	server.Clock.Set(StartTime)
	server.start()
	return server
}

// StartReplica starts a second server on the same database, storage directory and clock.
func (s *Server) StartReplica() *Server {
	replica := *s
	replica.start()
	return &replica
}

// AttachReplica returns a Server for a replica that the caller has started at url. Its clock is not the test's.
func (s *Server) AttachReplica(url string, readLog func() string) *Server {
	replica := *s
	replica.URL, replica.readLog, replica.startListener = url, readLog, func() {}
	return &replica
}

func (s *Server) start() {
	t := s.t
	db, err := database.Open(s.Config.DatabaseURL, s.Config.DatabasePoolSize)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	log := &logBuffer{}
	s.DB, s.readLog = db, log.String

	hub := live.NewHub()
	s.startListener = s.newLazyListener(hub)
	apiServer, err := httpapi.NewServer(httpapi.Dependencies{
		Config:     s.Config,
		DB:         db,
		Hub:        hub,
		Logger:     slog.New(slog.NewTextHandler(log, nil)),
		Registerer: prometheus.NewRegistry(),
		Now:        s.Clock.Now,
		BcryptCost: bcrypt.MinCost,
	})
	require.NoError(t, err)

	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	s.URL, s.httpClient = "http://"+listener.Addr().String(), &http.Client{Transport: &http.Transport{}}
	serveErr := make(chan error, 1)
	go func() { serveErr <- apiServer.Serve(listener) }()
	t.Cleanup(func() {
		s.httpClient.CloseIdleConnections()
		require.NoError(t, listener.Close())
		require.NoError(t, <-serveErr)
	})
}

// ReadLog returns everything that the server has logged.
func (s *Server) ReadLog() string { return s.readLog() }

func (s *Server) readErrorLog() string {
	var errorLog strings.Builder
	for line := range strings.Lines(s.ReadLog()) {
		if strings.Contains(line, "ERROR") {
			errorLog.WriteString(strings.ReplaceAll(line, `\n`, "\n"))
		}
	}
	return errorLog.String()
}

// NewActor returns the actor that a request of client would have now.
func (s *Server) NewActor(client *Client) auth.Actor {
	s.t.Helper()
	actor, err := auth.NewAuthenticator(s.DB, jwtSecret).Authenticate(s.t.Context(), client.Token, s.Clock.Now())
	require.NoError(s.t, err)
	return actor
}

// logBuffer is a bytes.Buffer that request goroutines and the test can share.
type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *logBuffer) Write(line []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(line)
}

func (b *logBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.String()
}
