package expense_test

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/internal/expense"
	"crewline/internal/openapi"
)

func (f fixture) uploadReceipt(expenseID uuid.UUID, content []byte) *apitest.Response {
	return f.employee.Upload("PUT", formatPath(expenseID, "/receipt"), "receipt.jpg", content)
}

func (f fixture) attachReceipt(expenseID uuid.UUID, content []byte) (receiptURL string) {
	return *apitest.Decode[openapi.ExpenseDetail](f.uploadReceipt(expenseID, content).RequireSuccess()).ReceiptURL
}

func (f fixture) getReceiptDirectory() string {
	return filepath.Join(f.StorageDirectory, f.ID.String())
}

func (f fixture) countReceiptFiles(t *testing.T) int {
	entries, err := os.ReadDir(f.getReceiptDirectory())
	require.NoError(t, err)
	return len(entries)
}

// breakStorage puts a regular file at the path of the receipt directory, which fails for any user, root included.
func (f fixture) breakStorage(t *testing.T) (restore func()) {
	directory := f.getReceiptDirectory()
	require.NoError(t, os.MkdirAll(directory, 0o750))
	require.NoError(t, os.Rename(directory, directory+".moved"))
	require.NoError(t, os.WriteFile(directory, nil, 0o600))
	return func() {
		require.NoError(t, os.Remove(directory))
		require.NoError(t, os.Rename(directory+".moved", directory))
	}
}

func TestReceiptURLServesTheImageWithoutSniffing(t *testing.T) {
	f := newFixture(t)
	expected := apitest.EncodeJPEG(t, 8)
	receiptURL := f.attachReceipt(f.createExpense(nil).ID, expected)

	actual := f.manager.Get(strings.TrimPrefix(receiptURL, openapi.BasePath)).RequireStatus(200)

	assert.Equal(t, expected, actual.Body)
	assert.Equal(t, "image/jpeg", actual.Header.Get("Content-Type"))
	assert.Equal(t, "nosniff", actual.Header.Get("X-Content-Type-Options"))
}

func TestFileThatIsNoJPEGIsRefusedWhateverItsName(t *testing.T) {
	f := newFixture(t)
	claim := f.createExpense(nil)

	for _, content := range []string{"", "<html></html>", "%PDF-1.7", "\xff\xd8\xff\xe0 truncated"} {
		f.uploadReceipt(claim.ID, []byte(content)).RequireCode(422, "receipt_not_image")
	}
}

func TestReceiptIsLimitedToOneMegabyte(t *testing.T) {
	f := newFixture(t)
	claim := f.createExpense(nil)
	content := make([]byte, expense.MaxReceiptBytes+1)
	copy(content, apitest.EncodeJPEG(t, 8))

	f.uploadReceipt(claim.ID, content).RequireStatus(413)
	f.uploadReceipt(claim.ID, content[:expense.MaxReceiptBytes]).RequireStatus(200)
}

func TestReplacingAReceiptChangesTheURLAndRemovesTheOldFile(t *testing.T) {
	f := newFixture(t)
	claim := f.createExpense(nil)
	firstURL := f.attachReceipt(claim.ID, apitest.EncodeJPEG(t, 8))

	assert.NotEqual(t, firstURL, f.attachReceipt(claim.ID, apitest.EncodeJPEG(t, 16)))
	assert.Equal(t, 1, f.countReceiptFiles(t))
}

func TestRepeatedUploadHasNoEffectAfterApproval(t *testing.T) {
	f := newFixture(t)
	claim := f.createExpense(nil)
	expected := f.attachReceipt(claim.ID, apitest.EncodeJPEG(t, 8))
	f.manager.Approve(claim.ID)

	assert.Equal(t, expected, f.attachReceipt(claim.ID, apitest.EncodeJPEG(t, 8)))
}

func TestApprovedClaimTakesAFirstReceiptAndKeepsIt(t *testing.T) {
	f := newFixture(t)
	claim := f.createApprovedExpense(nil)

	f.uploadReceipt(claim.ID, apitest.EncodeJPEG(t, 8)).RequireStatus(200)
	f.uploadReceipt(claim.ID, apitest.EncodeJPEG(t, 16)).RequireCode(409, "receipt_locked")
	f.employee.Delete(formatPath(claim.ID, "/receipt")).RequireCode(409, "receipt_locked")
}

func TestConcurrentUploadsLeaveOneFile(t *testing.T) {
	f := newFixture(t)
	claim := f.createExpense(nil)
	first, second := apitest.EncodeJPEG(t, 8), apitest.EncodeJPEG(t, 16)

	f.RunRace("expenses",
		func() *apitest.Response { return f.uploadReceipt(claim.ID, first) },
		func() *apitest.Response { return f.uploadReceipt(claim.ID, second) },
	)

	assert.Equal(t, 1, f.countReceiptFiles(t))
	f.employee.Get(formatPath(claim.ID, "/receipt")).RequireStatus(200)
}

func TestRemovingAReceiptOrItsDraftDeletesTheFile(t *testing.T) {
	f := newFixture(t)
	for _, action := range []string{"/receipt", ""} {
		draft := f.createDraft()
		f.attachReceipt(draft.ID, apitest.EncodeJPEG(t, 8))

		f.employee.Delete(formatPath(draft.ID, action)).RequireSuccess()

		assert.Zero(t, f.countReceiptFiles(t))
	}
}

func TestUploadToAFailingDirectoryIsAServerErrorAndSucceedsOnRetry(t *testing.T) {
	f := newFixture(t)
	claim := f.createExpense(nil)
	restore := f.breakStorage(t)

	assert.GreaterOrEqual(t, f.uploadReceipt(claim.ID, apitest.EncodeJPEG(t, 8)).Status, 500)
	assert.Nil(t, f.getExpense(claim.ID).ReceiptURL)

	restore()
	f.uploadReceipt(claim.ID, apitest.EncodeJPEG(t, 8)).RequireStatus(200)
}

func TestFailedReplacementKeepsTheOldReceipt(t *testing.T) {
	f := newFixture(t)
	claim := f.createExpense(nil)
	expected := apitest.EncodeJPEG(t, 8)
	f.attachReceipt(claim.ID, expected)
	restore := f.breakStorage(t)

	assert.GreaterOrEqual(t, f.uploadReceipt(claim.ID, apitest.EncodeJPEG(t, 16)).Status, 500)

	restore()
	assert.Equal(t, expected, f.employee.Get(formatPath(claim.ID, "/receipt")).Body)
}
