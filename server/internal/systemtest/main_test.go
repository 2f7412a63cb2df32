package systemtest_test

import (
	"fmt"
	"log"
	"os"
	"os/exec"
	"path/filepath"
	"sync"
	"testing"
)

const commandDirectory = "../../cmd/crewline"

var buildDirectory string

// buildBinary returns the path of the binary, which it builds on the first call.
var buildBinary = sync.OnceValues(func() (string, error) {
	// The test cache tracks what a test opens, so this makes a change to the command invalidate a cached result.
	if _, err := os.ReadDir(commandDirectory); err != nil {
		return "", err
	}
	binaryPath := filepath.Join(buildDirectory, "crewline")
	if output, err := exec.Command("go", "build", "-buildvcs=false", "-o", binaryPath, commandDirectory).CombinedOutput(); err != nil {
		return "", fmt.Errorf("build %s: %w\n%s", commandDirectory, err, output)
	}
	return binaryPath, nil
})

func TestMain(m *testing.M) {
	var err error
	if buildDirectory, err = os.MkdirTemp("", "crewline-systemtest"); err != nil {
		log.Fatal(err)
	}
	defer os.RemoveAll(buildDirectory)
	m.Run()
}
