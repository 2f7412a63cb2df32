// Package httpapi serves the API of api/openapi.yaml. It is the only package that imports Fiber or the generated types.
package httpapi

import (
	"context"
	"log/slog"
	"net"
	"net/netip"
	"sync"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/segmentio/encoding/json"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/config"
	"crewline/internal/live"
	"crewline/internal/openapi"
)

const (
	maxHeaderBytes = 16 << 10

	requestTimeout      = 15 * time.Second
	fileTransferTimeout = 5 * time.Minute
	readTimeout         = 2 * time.Minute
	idleTimeout         = 2 * time.Minute
)

// Dependencies is everything that a Server takes from outside.
type Dependencies struct {
	Config     config.Config
	DB         *gorm.DB
	Hub        *live.Hub
	Logger     *slog.Logger
	Registerer prometheus.Registerer
	// Now is the clock, which is read once per request.
	Now        func() time.Time
	BcryptCost int
}

// Server implements the operations of the contract.
type Server struct {
	services

	app             *fiber.App
	db              *gorm.DB
	hub             *live.Hub
	logger          *slog.Logger
	now             func() time.Time
	authenticator   *auth.Authenticator
	authRateLimit   int
	trustedProxies  []netip.Prefix
	requestDuration *prometheus.HistogramVec
	// openSockets counts the WebSockets, which Fiber does not wait for at shutdown.
	openSockets sync.WaitGroup
}

// NewServer constructs the services and registers every route.
func NewServer(dependencies Dependencies) (*Server, error) {
	trustedProxies, err := dependencies.Config.ParseTrustedProxies()
	if err != nil {
		return nil, err
	}
	authenticator := auth.NewAuthenticator(dependencies.DB, dependencies.Config.JWTSecret)
	s := &Server{
		services:        newServices(dependencies, authenticator),
		db:              dependencies.DB,
		hub:             dependencies.Hub,
		logger:          dependencies.Logger,
		now:             dependencies.Now,
		authenticator:   authenticator,
		authRateLimit:   dependencies.Config.AuthRateLimit,
		trustedProxies:  trustedProxies,
		requestDuration: newRequestDurationMetric(dependencies.Registerer),
	}
	s.app = fiber.New(fiber.Config{
		ErrorHandler:                 handleServerError,
		JSONEncoder:                  json.Marshal,
		Immutable:                    true,
		CaseSensitive:                true,
		DisableStartupMessage:        true,
		DisablePreParseMultipartForm: true,
		BodyLimit:                    maxJSONBodyBytes,
		ReadBufferSize:               maxHeaderBytes,
		ReadTimeout:                  readTimeout,
		WriteTimeout:                 fileTransferTimeout,
		IdleTimeout:                  idleTimeout,
	})
	s.app.Server().HeaderReceived = getUploadConfig
	s.registerRoutes()
	return s, nil
}

func (s *Server) registerRoutes() {
	s.app.Get("/healthz", getHealth)
	s.app.Get("/readyz", s.getReadiness)

	api := s.app.Group(openapi.BasePath, s.observeRequest, recoverPanic, setResponseHeaders)
	parser := &openapi.ServerInterfaceWrapper{
		Handler: openapi.NewStrictHandler(s, []openapi.StrictMiddlewareFunc{validateRequest}),
	}
	for _, operation := range openapi.Operations {
		api.Add(operation.Method, operation.Path, s.newOperationHandler(operation, parser))
	}
}

// Serve answers requests on listener until Shutdown is called or listener is closed.
func (s *Server) Serve(listener net.Listener) error {
	return s.app.Listener(lingeringListener{listener})
}

// Shutdown stops accepting connections and waits for the running requests until ctx ends. It then waits
// for the close frames of the sockets, so the hub must have stopped listening.
func (s *Server) Shutdown(ctx context.Context) error {
	if err := s.app.ShutdownWithContext(ctx); err != nil {
		return err
	}
	s.openSockets.Wait()
	return nil
}
