// Command crewline is the Crewline server. Its settings come from the environment.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"gorm.io/gorm"

	"crewline/internal/config"
	"crewline/internal/database"
	"crewline/internal/scheduler"
	"crewline/migrations"
)

const usage = `Usage: crewline COMMAND

  serve     apply pending migrations, then serve HTTP and run the scheduler
  migrate   apply pending migrations and exit
  run-jobs  run today's scheduled jobs now, skipping what has run, and exit
`

const usageExitCode = 2

type command func(ctx context.Context, settings config.Config, db *gorm.DB) error

var commandsByName = map[string]command{
	"serve":    serve,
	"migrate":  migrate,
	"run-jobs": runJobs,
}

func main() {
	if len(os.Args) != 2 || commandsByName[os.Args[1]] == nil {
		fmt.Fprint(os.Stderr, usage)
		os.Exit(usageExitCode)
	}
	if err := runCommand(commandsByName[os.Args[1]]); err != nil {
		fmt.Fprintln(os.Stderr, "crewline:", err)
		os.Exit(1)
	}
}

func runCommand(run command) error {
	settings, err := config.Load()
	if err != nil {
		return err
	}
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel})))

	db, err := database.Open(settings.DatabaseURL, settings.DatabasePoolSize)
	if err != nil {
		return err
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	// Restoring the default handler lets a second signal end a slow shutdown.
	context.AfterFunc(ctx, stop)
	return errors.Join(run(ctx, settings, db), database.Close(db))
}

func migrate(ctx context.Context, _ config.Config, db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return database.Migrate(ctx, pool, migrations.Files)
}

// runJobs leaves the emails that the jobs queue to a running server.
func runJobs(ctx context.Context, _ config.Config, db *gorm.DB) error {
	return scheduler.New(db, scheduler.Jobs).RunAllJobs(ctx, database.Now())
}
