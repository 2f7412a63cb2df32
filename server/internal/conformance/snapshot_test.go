package conformance_test

import (
	"os"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"crewline/internal/apitest"
)

// buildStatementsQuery writes the SQL of a snapshot. One statement fills or empties
// all tables, since foreign keys are checked only at its end.
const buildStatementsQuery = `
	WITH tables AS (
		SELECT table_name AS name, string_agg(quote_ident(column_name), ', ') AS columns,
			table_name::text::regclass IN (SELECT tgrelid FROM pg_trigger WHERE NOT tgisinternal) AS has_triggers
		FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
		WHERE table_schema = 'public' AND table_type = 'BASE TABLE' AND is_generated = 'NEVER' AND table_name <> 'goose_db_version'
		GROUP BY table_name)
	SELECT
		'CREATE SCHEMA snapshot;' || string_agg(format('CREATE TABLE snapshot.%I AS TABLE public.%1$I', name), ';') AS save,
		'WITH ' || string_agg(format('%I AS (DELETE FROM public.%1$I)', name), ',') || ' SELECT' AS empty,
		'WITH ' || string_agg(format('%I AS (INSERT INTO public.%1$I (%s) OVERRIDING SYSTEM VALUE SELECT %2$s FROM snapshot.%1$I)', name, columns), ',') || ' SELECT' AS fill,
		string_agg(format('ALTER TABLE %I DISABLE TRIGGER USER', name), ';') FILTER (WHERE has_triggers) AS disable_triggers,
		string_agg(format('ALTER TABLE %I ENABLE TRIGGER USER', name), ';') FILTER (WHERE has_triggers) AS enable_triggers,
		string_agg(format('SELECT %L WHERE ARRAY(SELECT t::text FROM public.%1$I t ORDER BY 1) <> ARRAY(SELECT t::text FROM snapshot.%1$I t ORDER BY 1)', name), ' UNION ALL ')
			FILTER (WHERE name <> 'rate_limits') AS compare,
		string_agg(format('SELECT %L || '': '' || count(*) FROM public.%1$I', name), ' UNION ALL ') FILTER (WHERE name <> 'rate_limits') AS count
	FROM tables`

// snapshot is a copy of a server's tables and files, so that every request starts from the same state.
type snapshot struct {
	t          *testing.T
	server     *apitest.Server
	directory  string
	statements struct{ Save, Empty, Fill, DisableTriggers, EnableTriggers, Compare, Count string }
}

func takeSnapshot(t *testing.T, server *apitest.Server) *snapshot {
	s := &snapshot{t: t, server: server, directory: t.TempDir()}
	require.NoError(t, server.DB.Raw(buildStatementsQuery).Scan(&s.statements).Error)
	require.NoError(t, server.DB.Exec(s.statements.Save).Error)
	require.NoError(t, os.CopyFS(s.directory, os.DirFS(server.StorageDirectory)))
	return s
}

func (s *snapshot) restore() {
	require.NoError(s.t, s.server.DB.Transaction(func(tx *gorm.DB) error {
		for _, statement := range []string{s.statements.DisableTriggers, s.statements.Empty, s.statements.Fill, s.statements.EnableTriggers} {
			if err := tx.Exec(statement).Error; err != nil {
				return err
			}
		}
		return nil
	}))
	require.NoError(s.t, os.RemoveAll(s.server.StorageDirectory))
	require.NoError(s.t, os.CopyFS(s.server.StorageDirectory, os.DirFS(s.directory)))
}

// listChangedTables leaves out the rate limit counts, which refused requests raise too.
func (s *snapshot) listChangedTables() []string {
	var names []string
	require.NoError(s.t, s.server.DB.Raw(s.statements.Compare).Scan(&names).Error)
	return names
}

// countRows returns a line for each table with its current number of rows, the rate limit counts aside.
func (s *snapshot) countRows() []string {
	var rowCounts []string
	require.NoError(s.t, s.server.DB.Raw(s.statements.Count+" ORDER BY 1").Scan(&rowCounts).Error)
	return rowCounts
}
