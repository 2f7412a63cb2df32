// Package database opens and migrates PostgreSQL, and holds the query helpers that all features share.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"io/fs"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
	"gorm.io/gorm/schema"
)

const (
	connectTimeout        = 5 * time.Second
	maxConnectionIdleTime = 5 * time.Minute

	migrationLockRetrySeconds = 1
	migrationLockRetryCount   = 600
)

// Now returns the current time at PostgreSQL's precision, so a stored instant reads back equal.
func Now() time.Time { return time.Now().UTC().Truncate(time.Microsecond) }

// Open connects a pool of at most poolSize connections to the database at url.
func Open(url string, poolSize int) (*gorm.DB, error) {
	connectionConfig, err := pgx.ParseConfig(url)
	if err != nil {
		// The parser's message can quote the password.
		return nil, errors.New("DATABASE_URL is not a valid PostgreSQL address")
	}
	if connectionConfig.ConnectTimeout == 0 {
		connectionConfig.ConnectTimeout = connectTimeout
	}
	connectionConfig.RuntimeParams["timezone"] = "UTC"
	// JIT compilation takes longer than any of the server's queries saves by it.
	connectionConfig.RuntimeParams["jit"] = "off"
	// The default assumes spinning disks, and makes the planner scan small tables where one index lookup would do.
	connectionConfig.RuntimeParams["random_page_cost"] = "1.1"
	connectionConfig.Tracer = queryTracer{}
	// A host that loses power closes no connection. These probes make PostgreSQL release
	// the locks of its open transactions after a minute instead of the default two hours.
	connectionConfig.RuntimeParams["tcp_keepalives_idle"] = "30"
	connectionConfig.RuntimeParams["tcp_keepalives_interval"] = "10"
	connectionConfig.RuntimeParams["tcp_keepalives_count"] = "3"

	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(registerTypes))
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)
	pool.SetConnMaxIdleTime(maxConnectionIdleTime)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		SkipDefaultTransaction: true,
		NamingStrategy:         namingStrategy{schema.NamingStrategy{IdentifierMaxLength: maxIdentifierLength}},
		NowFunc:                Now,
		// Callers log the errors that they do not handle. GORM's log would add query arguments.
		Logger: logger.Discard,
	})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("connect to PostgreSQL: %w", err), pool.Close())
	}
	db.ClauseBuilders["LIMIT"] = buildLiteralLimit
	return db, nil
}

// Close closes the pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// Migrate applies the pending migrations. An advisory lock lets several replicas start at once.
func Migrate(ctx context.Context, pool *sql.DB, migrationFiles fs.FS) error {
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(migrationLockRetrySeconds, migrationLockRetryCount))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrationFiles, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	results, err := provider.Up(ctx)
	if err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	for _, result := range results {
		slog.InfoContext(ctx, "applied migration", "file", result.Source.Path)
	}
	return nil
}
