package systemtest_test

import (
	"net/http"
	"os"
	"testing"

	"crewline/internal/apitest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// disableStorage puts a regular file where the receipt directory was. Unlike permissions, that also stops root.
func (f *fixture) disableStorage() (restore func()) {
	movedDirectory := f.StorageDirectory + ".moved"
	require.NoError(f.t, os.Rename(f.StorageDirectory, movedDirectory))
	require.NoError(f.t, os.WriteFile(f.StorageDirectory, nil, 0o600))
	return func() {
		require.NoError(f.t, os.Remove(f.StorageDirectory))
		require.NoError(f.t, os.Rename(movedDirectory, f.StorageDirectory))
	}
}

func TestUploadDuringAStorageFailureChangesNothingAndCanBeRepeated(t *testing.T) {
	f := newFixture(t)
	employee := f.startReplica().connect(f.employee)
	expenseID, expected := f.createExpense(), apitest.EncodeJPEG(t, 8)

	restoreStorage := f.disableStorage()
	uploadReceipt(employee, expenseID, expected).RequireCode(http.StatusServiceUnavailable, "unavailable")
	employee.Get(formatReceiptPath(expenseID)).RequireStatus(http.StatusNotFound)
	restoreStorage()

	uploadReceipt(employee, expenseID, expected).RequireSuccess()
	assert.Equal(t, expected, downloadReceipt(employee, expenseID))
}

func TestStoredReceiptSurvivesAStorageFailure(t *testing.T) {
	f := newFixture(t)
	employee := f.startReplica().connect(f.employee)
	expenseID, expected := f.createExpense(), apitest.EncodeJPEG(t, 8)
	uploadReceipt(employee, expenseID, expected).RequireSuccess()

	restoreStorage := f.disableStorage()
	employee.Get(formatReceiptPath(expenseID)).RequireCode(http.StatusServiceUnavailable, "unavailable")
	uploadReceipt(employee, expenseID, apitest.EncodeJPEG(t, 16)).RequireCode(http.StatusServiceUnavailable, "unavailable")
	restoreStorage()

	assert.Equal(t, expected, downloadReceipt(employee, expenseID))
}

func TestClaimsWorkDuringAStorageFailure(t *testing.T) {
	f := newFixture(t)
	f.disableStorage()

	replica := f.startReplica()

	replica.connect(f.employee).Post("/expenses", f.newExpenseBody()).RequireStatus(http.StatusCreated)
	assert.Equal(t, http.StatusOK, fetchStatus(t, replica.URL+"/readyz"))
}
