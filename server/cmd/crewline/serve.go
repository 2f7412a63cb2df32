package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"runtime"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"crewline/internal/config"
	"crewline/internal/database"
	"crewline/internal/httpapi"
	"crewline/internal/live"
	"crewline/internal/mail"
	"crewline/internal/scheduler"
)

const (
	shutdownTimeout = 20 * time.Second
	// heapBallastBytes raises the garbage collector's target. The live heap is a few megabytes, so the collector
	// would run every dozen requests. A higher GOGC would also multiply the memory that open sockets hold.
	heapBallastBytes = 16 << 20
)

// serve runs every long-lived part until ctx ends or one of them fails.
func serve(ctx context.Context, settings config.Config, db *gorm.DB) error {
	if err := settings.ValidateForServing(); err != nil {
		return err
	}
	// Nothing writes to these pages, so they take no physical memory.
	defer runtime.KeepAlive(make([]byte, heapBallastBytes))

	mailSender, err := mail.NewSender(db, settings.SMTPURL, settings.MailFrom)
	if err != nil {
		return err
	}
	if err := migrate(ctx, settings, db); err != nil {
		return err
	}
	hub := live.NewHub()
	server, err := httpapi.NewServer(httpapi.Dependencies{
		Config:     settings,
		DB:         db,
		Hub:        hub,
		Logger:     slog.Default(),
		Registerer: prometheus.DefaultRegisterer,
		Now:        database.Now,
		BcryptCost: bcrypt.DefaultCost,
	})
	if err != nil {
		return err
	}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return listenAndServe(ctx, "api", settings.HTTPAddr, server) })
	group.Go(func() error { return scheduler.New(db, scheduler.Jobs).Run(ctx) })
	group.Go(func() error {
		hub.Listen(ctx, settings.DatabaseURL)
		return nil
	})
	group.Go(func() error {
		mailSender.Run(ctx)
		return nil
	})
	if settings.MetricsAddr != "" {
		group.Go(func() error { return serveMetrics(ctx, settings.MetricsAddr, db) })
	}
	return group.Wait()
}

type httpServer interface {
	Serve(listener net.Listener) error
	Shutdown(ctx context.Context) error
}

// listenAndServe serves on address until ctx ends, then lets the running requests finish.
func listenAndServe(ctx context.Context, name, address string, server httpServer) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("listen for the %s server: %w", name, err)
	}
	slog.InfoContext(ctx, "listening", "server", name, "address", listener.Addr().String())

	serveErr := make(chan error, 1)
	go func() { serveErr <- server.Serve(listener) }()
	select {
	case err := <-serveErr:
		return fmt.Errorf("%s server stopped: %w", name, err)
	case <-ctx.Done():
	}

	slog.InfoContext(ctx, "shutting down", "server", name)
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	return server.Shutdown(shutdownCtx)
}
