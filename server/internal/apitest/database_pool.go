package apitest

import (
	"context"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

// schemaVersionQuery changes its result when a table, column, constraint or trigger is added, altered or dropped.
const schemaVersionQuery = `
	SELECT sum(xmin::text::bigint)::text FROM (
		SELECT xmin FROM pg_class UNION ALL SELECT xmin FROM pg_attribute
		UNION ALL SELECT xmin FROM pg_constraint UNION ALL SELECT xmin FROM pg_trigger) AS definitions`

// buildDeleteStatementQuery deletes from all tables in one statement, at whose end every foreign key holds.
const buildDeleteStatementQuery = `
	SELECT 'WITH ' || string_agg(format('%I AS (DELETE FROM public.%I)', tablename, tablename), ', ') || ' SELECT'
	FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'goose_db_version'`

// databases serves all tests of one package. Emptying a database takes
// milliseconds, while dropping one forces a checkpoint of the whole PostgreSQL server.
var databases databasePool

// databasePool assigns each database to one test at a time, and drops them all after the last test.
type databasePool struct {
	mutex     sync.Mutex
	testCount int
	idle      []*pooledDatabase
}

// pooledDatabase wraps the test that creates it and intercepts its cleanup, so that the database outlives that test.
type pooledDatabase struct {
	testing.TB
	url           string
	schemaVersion string
	drop          func()
}

// Cleanup receives the function with which pgtestdb drops the database.
func (d *pooledDatabase) Cleanup(drop func()) { d.drop = drop }

// Failed makes pgtestdb drop the database of a failed test too, which it would otherwise leave behind.
func (*pooledDatabase) Failed() bool { return false }

// acquire marks t as parallel and returns the address of an empty, migrated database.
func (p *databasePool) acquire(t *testing.T) string {
	t.Helper()
	// Counting before t.Parallel includes the tests that wait for their turn.
	p.mutex.Lock()
	p.testCount++
	p.mutex.Unlock()
	t.Cleanup(func() { p.finishTest(t) })
	t.Parallel()

	database := p.takeIdle()
	if database == nil {
		database = createPooledDatabase(t)
	}
	t.Cleanup(func() { p.release(t, database) })
	return database.url
}

func (p *databasePool) takeIdle() *pooledDatabase {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if len(p.idle) == 0 {
		return nil
	}
	database := p.idle[0]
	p.idle = p.idle[1:]
	return database
}

// release keeps the database for the next test, unless t failed or changed the schema.
func (p *databasePool) release(t *testing.T, database *pooledDatabase) {
	database.TB = t
	if t.Failed() || !database.tryDeleteAllRows() {
		database.drop()
		return
	}
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.idle = append(p.idle, database)
}

func (p *databasePool) finishTest(t *testing.T) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.testCount--; p.testCount > 0 {
		return
	}
	for _, database := range p.idle {
		database.TB = t
		database.drop()
	}
	p.idle = nil
}

func createPooledDatabase(t *testing.T) *pooledDatabase {
	t.Helper()
	database := &pooledDatabase{TB: t}
	database.url = CreateDatabase(database)
	connection, err := pgx.Connect(t.Context(), database.url)
	require.NoError(t, err)
	defer connection.Close(t.Context())
	require.NoError(t, connection.QueryRow(t.Context(), schemaVersionQuery).Scan(&database.schemaVersion))
	return database
}

// tryDeleteAllRows deletes every row and reports whether the database is as it was when created.
func (d *pooledDatabase) tryDeleteAllRows() bool {
	// The test's own context has ended by the time its cleanup runs.
	ctx := context.WithoutCancel(d.Context())
	connection, err := pgx.Connect(ctx, d.url)
	if err != nil {
		return false
	}
	defer connection.Close(ctx)

	var schemaVersion, deleteStatement string
	err = connection.QueryRow(ctx, "SELECT ("+schemaVersionQuery+"), ("+buildDeleteStatementQuery+")").Scan(&schemaVersion, &deleteStatement)
	if err != nil || schemaVersion != d.schemaVersion {
		return false
	}
	_, err = connection.Exec(ctx, deleteStatement)
	return err == nil
}
