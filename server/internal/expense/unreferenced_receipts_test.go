package expense_test

import (
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/filestore"
)

const week = 7 * 24 * time.Hour

func (f fixture) writeUnreferencedFile(t *testing.T, extension string) {
	require.NoError(t, filestore.New(f.StorageDirectory).WriteFile(filestore.NewPath(f.ID, extension), nil))
}

// setFileAges makes every file in the receipt directory as old as age by the server's clock.
func (f fixture) setFileAges(t *testing.T, age time.Duration) {
	entries, err := os.ReadDir(f.getReceiptDirectory())
	require.NoError(t, err)
	for _, entry := range entries {
		require.NoError(t, os.Chtimes(filepath.Join(f.getReceiptDirectory(), entry.Name()), time.Time{}, f.Clock.Now().Add(-age)))
	}
}

func TestDailyJobRemovesAnOldUnreferencedReceipt(t *testing.T) {
	f := newFixture(t)
	f.writeUnreferencedFile(t, ".jpg")
	f.setFileAges(t, week+time.Minute)

	f.RunDueJobs()

	assert.Zero(t, f.countReceiptFiles(t))
}

func TestDailyJobKeepsARecentUnreferencedReceipt(t *testing.T) {
	f := newFixture(t)
	f.writeUnreferencedFile(t, ".jpg")
	f.setFileAges(t, week-time.Minute)

	f.RunDueJobs()

	assert.Equal(t, 1, f.countReceiptFiles(t))
}

func TestDailyJobKeepsTheOldReceiptOfAClaim(t *testing.T) {
	f := newFixture(t)
	draft := f.createDraft()
	f.attachReceipt(draft.ID, apitest.EncodeJPEG(t, 8))
	f.setFileAges(t, 2*week)

	f.RunDueJobs()

	f.employee.Get(formatPath(draft.ID, "/receipt")).RequireStatus(200)
}

func TestDailyJobKeepsAFileThatIsNoReceipt(t *testing.T) {
	f := newFixture(t)
	f.writeUnreferencedFile(t, ".txt")
	f.setFileAges(t, 2*week)

	f.RunDueJobs()

	assert.Equal(t, 1, f.countReceiptFiles(t))
}
