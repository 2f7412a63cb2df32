package systemtest_test

import (
	"io/fs"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
	"crewline/migrations"
)

func TestBinaryAloneMigratesAnEmptyDatabaseAndServes(t *testing.T) {
	server := apitest.NewServer(t)
	dropSchema(t, server)

	replica := startReplica(t, server, "STORAGE_DIR=")

	assert.Equal(t, http.StatusOK, fetchStatus(t, replica.URL+"/readyz"))
	replica.AddOrganization(apitest.OrganizationOptions{}).Owner.Get("/dashboard").RequireSuccess()
}

func TestConcurrentStartUpAppliesEachMigrationOnce(t *testing.T) {
	server := apitest.NewServer(t)
	dropSchema(t, server)

	replicas := []*process{launchProcess(t, server, "serve"), launchProcess(t, server, "serve"), launchProcess(t, server, "serve")}

	var actual []string
	for _, replica := range replicas {
		for _, record := range replica.waitUntilReady(server).listLogRecords("applied migration") {
			actual = append(actual, record.File)
		}
	}
	expected, err := fs.Glob(migrations.Files, "*.sql")
	require.NoError(t, err)
	assert.ElementsMatch(t, expected, actual)
}

func TestInvalidSettingEndsStartUpAndIsNamed(t *testing.T) {
	server := apitest.NewServer(t)

	for _, setting := range []string{"DATABASE_URL=", "JWT_SECRET=short", "SMTP_URL=mail.example.com", "TRUSTED_PROXIES=proxy", "LOG_LEVEL=loud", "DATABASE_POOL_SIZE=many"} {
		replica := launchProcess(t, server, "serve", "MAIL_FROM=crewline@example.com", setting)

		name, _, _ := strings.Cut(setting, "=")
		assert.Equal(t, 1, replica.waitForExit(), setting)
		assert.Contains(t, replica.readLog(), name)
	}
}

func TestShutdownFinishesARunningRequestAndRefusesNewConnections(t *testing.T) {
	f := newFixture(t)
	replica := f.startReplica()
	barrier := f.BlockWrites("expenses")
	waitForResponse := apitest.StartRequest(func() *apitest.Response { return replica.connect(f.employee).Post("/expenses", f.newExpenseBody()) })
	barrier.WaitForBlocked(1)

	replica.requestShutdown()
	apitest.WaitUntil(t, "connections are refused", func() bool {
		connection, err := net.Dial("tcp", strings.TrimPrefix(replica.URL, "http://"))
		return err != nil || connection.Close() != nil
	})
	barrier.Release()

	waitForResponse().RequireStatus(http.StatusCreated)
	assert.Equal(t, 0, replica.waitForExit())
}

func TestShutdownTellsSocketsToReconnect(t *testing.T) {
	f := newFixture(t)
	replica := f.startReplica()
	stream := replica.connect(f.employee).OpenEvents()

	replica.requestShutdown()

	assert.Equal(t, websocket.CloseServiceRestart, stream.WaitForClose())
	assert.Equal(t, 0, replica.waitForExit())
}

func TestMetricsAreOffByDefault(t *testing.T) {
	replica := startReplica(t, apitest.NewServer(t))

	assert.Equal(t, http.StatusNotFound, fetchStatus(t, replica.URL+"/metrics"))
	assert.Len(t, replica.listLogRecords("listening"), 1)
}

func TestMetricsAreServedOnlyOnTheirOwnAddress(t *testing.T) {
	replica := startReplica(t, apitest.NewServer(t), "METRICS_ADDR=127.0.0.1:0")
	replica.Anonymous().Get("/me").RequireStatus(http.StatusUnauthorized)

	_, metrics := fetchURL(t, replica.waitForURL("metrics")+"/metrics")

	assert.Contains(t, metrics, `crewline_http_request_duration_seconds_count{operation="getMe",status="401"} 1`)
	assert.Contains(t, metrics, "go_sql_in_use_connections")
	assert.Equal(t, http.StatusNotFound, fetchStatus(t, replica.URL+"/metrics"))
}
