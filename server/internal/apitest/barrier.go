package apitest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

const (
	// waitTimeout only bounds a failing test.
	waitTimeout      = time.Minute
	waitPollInterval = 10 * time.Millisecond
)

// WaitUntil stops the test unless isMet becomes true. It calls isMet on the test's goroutine.
func WaitUntil(t *testing.T, description string, isMet func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !isMet(); time.Sleep(waitPollInterval) {
		require.True(t, time.Now().Before(deadline), "timed out waiting until %s", description)
	}
}

// Barrier holds transactions at a known statement, so that a race or a fault does not depend on timing.
type Barrier struct {
	server *Server
	tx     *gorm.DB
}

// BlockWrites holds every transaction at its first write to table. Reads and row locks pass.
func (s *Server) BlockWrites(table string) *Barrier {
	s.t.Helper()
	barrier := &Barrier{server: s, tx: s.DB.WithContext(s.t.Context()).Begin()}
	require.NoError(s.t, barrier.tx.Exec("LOCK TABLE "+table+" IN SHARE MODE").Error)
	return barrier
}

// WaitForBlocked waits until transactionCount transactions wait for the barrier or for each other.
func (b *Barrier) WaitForBlocked(transactionCount int) {
	t := b.server.t
	t.Helper()
	WaitUntil(t, "the transactions are blocked", func() bool {
		var blockedCount int
		// A transaction sees one snapshot of pg_stat_activity until it discards it.
		require.NoError(t, b.tx.Exec("SELECT pg_stat_clear_snapshot()").Error)
		require.NoError(t, b.tx.Raw(`
			SELECT count(*) FROM pg_stat_activity
			WHERE datname = current_database() AND wait_event_type = 'Lock' AND wait_event <> 'extend'`).Scan(&blockedCount).Error)
		return blockedCount >= transactionCount
	})
}

// Release lets the held transactions continue.
func (b *Barrier) Release() {
	b.server.t.Helper()
	require.NoError(b.server.t, b.tx.Rollback().Error)
}
