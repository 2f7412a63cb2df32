package systemtest_test

import (
	"encoding/json"
	"flag"
	"os"
	"path/filepath"
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
)

const (
	releasesDirectory = "testdata/releases"
	databaseFile      = "database.sql"
	snapshotFile      = "responses.jsonl"
	receiptsDirectory = "receipts"
)

var storedRelease = flag.String("store-release", "", "the version under which TestStoreRelease writes a database to "+releasesDirectory)

// restrictCommands matches the lines that only recent versions of psql understand.
var restrictCommands = regexp.MustCompile(`(?m)^\\(un)?restrict .*\n`)

func TestStoredReleaseIsMigratedAndReadWhole(t *testing.T) {
	releases, err := os.ReadDir(releasesDirectory)
	require.NoError(t, err)
	require.NotEmpty(t, releases)
	for _, release := range releases {
		t.Run(release.Name(), func(t *testing.T) {
			server, directory := apitest.NewServer(t), filepath.Join(releasesDirectory, release.Name())
			dropSchema(t, server)
			runScript(t, server, directory, `psql --no-psqlrc --set ON_ERROR_STOP=1 --single-transaction --file `+databaseFile+` "$DATABASE_URL"`)
			require.NoError(t, os.CopyFS(server.StorageDirectory, os.DirFS(filepath.Join(directory, receiptsDirectory))))

			require.Equal(t, 0, launchProcess(t, server, "migrate").waitForExit())

			// The in-process server reads at the instant at which the release was stored.
			assertServesSnapshot(t, server, readSnapshot(t, filepath.Join(directory, snapshotFile)))
		})
	}
}

func TestStoreRelease(t *testing.T) {
	if *storedRelease == "" {
		t.Skip("writes a fixture only with -store-release")
	}
	f := newPopulatedFixture(t)
	snapshot := f.takeSnapshot()
	dump := runScript(t, f.Server, ".", `pg_dump --no-owner --no-privileges --no-comments "$DATABASE_URL"`)

	directory := filepath.Join(releasesDirectory, filepath.Base(*storedRelease))
	require.NoError(t, os.RemoveAll(filepath.Join(directory, receiptsDirectory)))
	require.NoError(t, os.CopyFS(filepath.Join(directory, receiptsDirectory), os.DirFS(f.StorageDirectory)))
	require.NoError(t, os.WriteFile(filepath.Join(directory, databaseFile), []byte(restrictCommands.ReplaceAllString(dump, "")), 0o644))
	writeSnapshot(t, filepath.Join(directory, snapshotFile), snapshot)
}

func writeSnapshot(t *testing.T, path string, snapshot []recordedResponse) {
	file, err := os.Create(path)
	require.NoError(t, err)
	encoder := json.NewEncoder(file)
	encoder.SetEscapeHTML(false)
	for _, entry := range snapshot {
		require.NoError(t, encoder.Encode(entry))
	}
	require.NoError(t, file.Close())
}

func readSnapshot(t *testing.T, path string) (snapshot []recordedResponse) {
	file, err := os.Open(path)
	require.NoError(t, err)
	defer file.Close()
	for decoder := json.NewDecoder(file); decoder.More(); {
		var entry recordedResponse
		require.NoError(t, decoder.Decode(&entry))
		snapshot = append(snapshot, entry)
	}
	require.NotEmpty(t, snapshot)
	return snapshot
}
