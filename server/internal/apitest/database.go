package apitest

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"strconv"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"crewline/internal/database"
	"crewline/migrations"
)

// defaultDatabaseURL names no host, because a default installation accepts the system user without a password only on its socket.
const defaultDatabaseURL = "postgres:///postgres"

// migrator builds the template database, once per version of the migration files.
type migrator struct{}

func (migrator) Hash() (string, error) { return common.HashDirs(migrations.Files, "*.sql", ".") }

func (migrator) Migrate(ctx context.Context, pool *sql.DB, _ pgtestdb.Config) error {
	return database.Migrate(ctx, pool, migrations.Files)
}

// CreateDatabase returns the address of a migrated database that is dropped when the test passes.
// It is created on the server of TEST_DATABASE_URL, by default the local one.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	server, err := pgx.ParseConfig(cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultDatabaseURL))
	require.NoError(t, err, "parse TEST_DATABASE_URL")

	// The options carry what pgtestdb would not escape in a URL: a socket directory and a password.
	// A test's data need not survive a crash of PostgreSQL, so commits do not wait for the disk.
	options := url.Values{"host": {server.Host}, "password": {server.Password}, "synchronous_commit": {"off"}}
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      "localhost",
		Port:                      strconv.Itoa(int(server.Port)),
		User:                      server.User,
		Database:                  server.Database,
		Options:                   strings.ReplaceAll(options.Encode(), "+", "%20"),
		TestRole:                  &pgtestdb.Role{Username: server.User},
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}
