package systemtest_test

import (
	"net/url"
	"os"
	"os/exec"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
)

const operationsGuidePath = "../../../docs/operations.md"

// readDocumentedScript returns the first shell block below a heading of the operations guide.
func readDocumentedScript(t *testing.T, heading string) string {
	t.Helper()
	guide, err := os.ReadFile(operationsGuidePath)
	require.NoError(t, err)
	match := regexp.MustCompile("(?s)\n### " + heading + "\n.*?```sh\n(.*?)```").FindSubmatch(guide)
	require.NotNil(t, match, "%s has no script below %q", operationsGuidePath, heading)
	return string(match[1])
}

// runScript runs script in directory, with the DATABASE_URL and STORAGE_DIR of server, and returns its standard output.
func runScript(t *testing.T, server *apitest.Server, directory, script string) string {
	t.Helper()
	// PostgreSQL's own tools refuse a run-time parameter in an address.
	databaseURL, err := url.Parse(server.Config.DatabaseURL)
	require.NoError(t, err)
	query := databaseURL.Query()
	query.Del("synchronous_commit")
	databaseURL.RawQuery = strings.ReplaceAll(query.Encode(), "+", "%20")

	var errorOutput strings.Builder
	command := exec.CommandContext(t.Context(), "sh", "-euc", script)
	command.Dir, command.Stderr = directory, &errorOutput
	command.Env = append(os.Environ(), "DATABASE_URL="+databaseURL.String(), "STORAGE_DIR="+server.StorageDirectory)
	output, err := command.Output()
	require.NoError(t, err, "%s\n%s", script, &errorOutput)
	return string(output)
}

func TestDocumentedRestoreRecoversEveryRecordAndReceipt(t *testing.T) {
	f := newPopulatedFixture(t)
	snapshot, backupDirectory := f.takeSnapshot(), t.TempDir()
	runScript(t, f.Server, backupDirectory, readDocumentedScript(t, "Back up"))
	dropSchema(t, f.Server)
	require.NoError(t, os.RemoveAll(f.StorageDirectory))

	runScript(t, f.Server, backupDirectory, readDocumentedScript(t, "Restore"))

	assertServesSnapshot(t, f.StartReplica(), snapshot)
	restored := f.startReplica()
	assert.Empty(t, restored.listLogRecords("applied migration"))
	restored.connect(f.Owner).Post("/invites", apitest.JSON{"email": "ana@example.com"}).RequireSuccess()
}
