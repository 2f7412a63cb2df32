package database_test

import (
	"encoding/base64"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"crewline/internal/apitest"
	"crewline/internal/apperror"
	"crewline/internal/civil"
	"crewline/internal/database"
)

// sampleRows has ties in every column but id, and NULL in due_date.
const sampleRows = `(
	SELECT md5(n::text)::uuid AS id, n % 3 AS rank, '<é' || n % 4 AS name, date '2027-03-01' + nullif(n % 5, 0) AS due_date,
		timestamptz '2027-03-01' + n % 2 * interval '1 microsecond' AS created_at
	FROM generate_series(1, 30) AS n) AS samples`

type sample struct {
	ID        uuid.UUID
	Rank      int
	Name      string
	DueDate   *civil.Date
	CreatedAt time.Time
}

var (
	byID             = database.Ascending("id", func(row sample) uuid.UUID { return row.ID })
	byIDDescending   = database.Descending("id", func(row sample) uuid.UUID { return row.ID })
	byRank           = database.Ascending("rank", func(row sample) int { return row.Rank })
	byName           = database.Ascending("name", func(row sample) string { return row.Name })
	byDueDate        = database.AscendingNullsLast("due_date", func(row sample) *civil.Date { return row.DueDate })
	byTimeDescending = database.Descending("created_at", func(row sample) time.Time { return row.CreatedAt })

	keysOfEveryType = []database.SortKey[sample]{byRank, byDueDate, byTimeDescending, byName, byID}
)

func openDatabase(t testing.TB) *gorm.DB {
	t.Helper()
	db, err := database.Open(apitest.CreateDatabase(t), 2)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}

func TestPagesJoinUpToFullOrder(t *testing.T) {
	db := openDatabase(t)
	keysByOrder := map[string][]database.SortKey[sample]{
		"name, id":                 {byName, byID},
		"created_at DESC, id DESC": {byTimeDescending, byIDDescending},
		"due_date, id":             {byDueDate, byID},
		"rank, due_date, created_at DESC, name, id": keysOfEveryType,
	}
	for order, keys := range keysByOrder {
		var expected, actual []sample
		require.NoError(t, db.Table(sampleRows).Order(order).Find(&expected).Error)

		for cursor := new(""); cursor != nil; {
			page, err := database.FetchPage(db.Table(sampleRows), database.PageRequest{Limit: 2, Cursor: *cursor}, keys...)
			require.NoError(t, err)
			require.NotEmpty(t, page.Items)
			actual, cursor = append(actual, page.Items...), page.NextCursor
		}

		assert.Equal(t, expected, actual, order)
	}
}

// FuzzCursor checks that a cursor is either refused as malformed or accepted by PostgreSQL.
func FuzzCursor(f *testing.F) {
	const id = `"018f0000-0000-7000-8000-000000000000"`
	for _, seed := range []string{
		`[1,"2027-03-02","2027-03-01T00:00:00Z","a",` + id + `]`,
		`[1,null,"0000-01-01T00:00:00Z","a",` + id + `]`,
		`[2147483648,null,"2027-03-01T00:00:00Z","a",` + id + `]`,
		`[1,"0000-01-01","2027-03-01T00:00:00Z","a",` + id + `]`,
		`[1,null,"2027-03-01T00:00:00Z","\u0000",` + id + `]`,
		`[null,null,null,null,null]`, `[]`, `{}`, "\xff",
	} {
		f.Add([]byte(seed))
	}
	db := openDatabase(f)

	f.Fuzz(func(t *testing.T, content []byte) {
		request := database.PageRequest{Cursor: base64.RawURLEncoding.EncodeToString(content)}
		if _, err := database.FetchPage(db.Table(sampleRows), request, keysOfEveryType...); err != nil {
			assert.True(t, apperror.HasKind(err, apperror.KindMalformed), err)
		}
	})
}
