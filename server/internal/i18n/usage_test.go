package i18n

import (
	"os"
	"path"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/model"
)

// readReferenceSources returns the Go code of every package, without tests, and the English templates.
func readReferenceSources(t *testing.T) string {
	t.Helper()
	paths, err := filepath.Glob("../*/*.go")
	require.NoError(t, err)
	var sources strings.Builder
	for _, sourcePath := range paths {
		if strings.HasSuffix(sourcePath, "_test.go") {
			continue
		}
		content, err := os.ReadFile(filepath.Clean(sourcePath))
		require.NoError(t, err)
		sources.Write(content)
	}
	for _, message := range readMessages(t, model.LanguageEn) {
		sources.WriteString(message.Other)
	}
	return sources.String()
}

// isReferenced reports whether sources quotes key, the prefix that key is built from, or its notification type.
func isReferenced(key, sources string) bool {
	prefix := strings.TrimSuffix(key, path.Ext(key))
	for _, literal := range []string{key, prefix, prefix + ".", strings.TrimPrefix(prefix, "notification.")} {
		if strings.Contains(sources, `"`+literal+`"`) {
			return true
		}
	}
	return false
}

func TestEveryMessageIsUsed(t *testing.T) {
	sources := readReferenceSources(t)

	for _, message := range readMessages(t, model.LanguageEn) {
		assert.True(t, isReferenced(message.ID, sources), "key %s", message.ID)
	}
}
