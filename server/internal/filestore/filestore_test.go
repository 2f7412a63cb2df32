package filestore_test

import (
	"io/fs"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/filestore"
)

func TestFirstWriteCreatesTheDirectory(t *testing.T) {
	store := filestore.New(filepath.Join(t.TempDir(), "storage"))
	path := filestore.NewPath(uuid.New(), ".jpg")
	expected := []byte("content")
	require.NoError(t, store.WriteFile(path, expected))

	actual, err := store.ReadFile(path)

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestStoredFileIsNeverOverwritten(t *testing.T) {
	store := filestore.New(t.TempDir())
	require.NoError(t, store.WriteFile("a/b.jpg", nil))

	assert.ErrorIs(t, store.WriteFile("a/b.jpg", nil), fs.ErrExist)
}

func TestRemovingAnAbsentFileSucceeds(t *testing.T) {
	assert.NoError(t, filestore.New(t.TempDir()).RemoveFile("a/b.jpg"))
}

func TestPathOutsideTheStoreIsRefused(t *testing.T) {
	store := filestore.New(filepath.Join(t.TempDir(), "storage"))

	assert.ErrorContains(t, store.WriteFile("../outside.jpg", nil), "outside the store")
}
