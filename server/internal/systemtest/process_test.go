package systemtest_test

import (
	"encoding/json"
	"io"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
)

// applicationName tells the database connections of a process from those of the test.
const applicationName = "crewline-process"

// process is one run of the binary. Server is set once a serving process is ready.
type process struct {
	*apitest.Server

	t       *testing.T
	command *exec.Cmd
	logPath string
	exited  chan struct{}
}

type logRecord struct {
	Message string `json:"msg"`
	Server  string
	Address string
	File    string
}

// launchProcess runs a command of the binary on the database and receipt directory of server, in an empty
// working directory and with no inherited environment. Each of settings has the form NAME=value.
func launchProcess(t *testing.T, server *apitest.Server, commandName string, settings ...string) *process {
	t.Helper()
	binaryPath, err := buildBinary()
	require.NoError(t, err)
	p := &process{t: t, command: exec.Command(binaryPath, commandName), logPath: filepath.Join(t.TempDir(), "log"), exited: make(chan struct{})}
	logFile, err := os.Create(p.logPath)
	require.NoError(t, err)
	defer logFile.Close()

	p.command.Dir, p.command.Stdout, p.command.Stderr = t.TempDir(), logFile, logFile
	p.command.Env = append([]string{
		"DATABASE_URL=" + server.Config.DatabaseURL,
		"DATABASE_POOL_SIZE=4",
		"PGAPPNAME=" + applicationName,
		"JWT_SECRET=" + server.Config.JWTSecret,
		"STORAGE_DIR=" + server.StorageDirectory,
		"HTTP_ADDR=127.0.0.1:0",
		"LOG_LEVEL=debug",
	}, settings...)
	require.NoError(t, p.command.Start())
	go func() {
		defer close(p.exited)
		// waitForExit reports the exit code.
		_ = p.command.Wait()
	}()
	t.Cleanup(func() {
		p.kill()
		if t.Failed() {
			t.Logf("log of crewline %s:\n%s", commandName, p.readLogWithoutRequests())
		}
	})
	return p
}

// startReplica runs `crewline serve` and waits until it is ready.
func startReplica(t *testing.T, server *apitest.Server, settings ...string) *process {
	t.Helper()
	return launchProcess(t, server, "serve", settings...).waitUntilReady(server)
}

// waitUntilReady also waits for the listener and the first jobs, so that neither overlaps the test's own steps.
func (p *process) waitUntilReady(server *apitest.Server) *process {
	p.t.Helper()
	p.Server = server.AttachReplica(p.waitForURL("api"), p.readLog)
	p.waitForLog("receiving live events", 1)
	p.waitForLog("scheduler tick finished", 1)
	return p
}

// connect returns a copy of client that calls this process.
func (p *process) connect(client *apitest.Client) *apitest.Client { return client.WithServer(p.Server) }

func (p *process) waitForURL(serverName string) (url string) {
	p.t.Helper()
	p.waitWhileRunning("the "+serverName+" server listens", func() bool {
		for _, record := range p.listLogRecords("listening") {
			if record.Server == serverName {
				url = "http://" + record.Address
			}
		}
		return url != ""
	})
	return url
}

func (p *process) waitForLog(message string, count int) {
	p.t.Helper()
	p.waitWhileRunning("the log has "+message, func() bool { return len(p.listLogRecords(message)) >= count })
}

func (p *process) waitWhileRunning(description string, isMet func() bool) {
	p.t.Helper()
	apitest.WaitUntil(p.t, description, func() bool {
		require.False(p.t, p.hasExited(), "the process exited before %s", description)
		return isMet()
	})
}

func (p *process) readLog() string {
	content, err := os.ReadFile(p.logPath)
	require.NoError(p.t, err)
	return string(content)
}

func (p *process) readLogWithoutRequests() string {
	var log strings.Builder
	for line := range strings.Lines(p.readLog()) {
		if !strings.Contains(line, `"level":"INFO","msg":"request"`) {
			log.WriteString(line)
		}
	}
	return log.String()
}

func (p *process) listLogRecords(message string) []logRecord {
	var records []logRecord
	for line := range strings.Lines(p.readLog()) {
		var record logRecord
		// The last line can be incomplete, and a fatal error is plain text.
		if json.Unmarshal([]byte(line), &record) == nil && record.Message == message {
			records = append(records, record)
		}
	}
	return records
}

func (p *process) hasExited() bool {
	select {
	case <-p.exited:
		return true
	default:
		return false
	}
}

// kill ends the process as a crash does.
func (p *process) kill() {
	// The only error is that the process has already exited.
	_ = p.command.Process.Kill()
	<-p.exited
}

func (p *process) requestShutdown() {
	require.NoError(p.t, p.command.Process.Signal(syscall.SIGTERM))
}

func (p *process) waitForExit() (exitCode int) {
	p.t.Helper()
	apitest.WaitUntil(p.t, "the process exits", p.hasExited)
	return p.command.ProcessState.ExitCode()
}

// fetchURL gets an address that is outside the contract, such as /readyz.
func fetchURL(t *testing.T, url string) (status int, body string) {
	t.Helper()
	response, err := http.Get(url)
	require.NoError(t, err)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return response.StatusCode, string(content)
}

func fetchStatus(t *testing.T, url string) int {
	t.Helper()
	status, _ := fetchURL(t, url)
	return status
}
