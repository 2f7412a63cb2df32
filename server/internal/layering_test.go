package internal_test

import (
	"go/build"
	"os"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const internalPrefix = "crewline/internal/"

// layers lists the packages from top to bottom. A package imports only from the layers below its own.
var layers = [][]string{
	{"systemtest", "conformance"},
	{"apitest"},
	{"httpapi"},
	{"account", "memberimport", "dataexport", "scheduler"},
	{"member", "dashboard", "report", "planning"},
	{"project", "timesheet", "leave", "expense", "review"},
	{"automation", "budget"},
	{"approval", "onboarding", "calendar", "projectaccess"},
	{"notification", "audit", "memberaccess"},
	{"mail"},
	{"live", "i18n", "csvfile"},
	{"auth", "database", "filestore", "money"},
	{"model", "apperror", "config", "openapi"},
	{"civil", "mailaddress"},
}

// httpPackages are the only ones that may import Fiber or the generated types.
var httpPackages = []string{"apitest", "httpapi", "openapi"}

func findLayer(packageName string) int {
	return slices.IndexFunc(layers, func(layer []string) bool { return slices.Contains(layer, packageName) })
}

// loadImports returns the non-test imports of each package in this directory.
func loadImports(t *testing.T) map[string][]string {
	t.Helper()
	entries, err := os.ReadDir(".")
	require.NoError(t, err)
	importsByPackage := map[string][]string{}
	for _, entry := range entries {
		if entry.IsDir() {
			loaded, err := build.ImportDir(entry.Name(), 0)
			require.NoError(t, err)
			importsByPackage[entry.Name()] = loaded.Imports
		}
	}
	return importsByPackage
}

func TestPackagesImportOnlyFromLowerLayers(t *testing.T) {
	for packageName, imports := range loadImports(t) {
		require.NotEqual(t, -1, findLayer(packageName), "package %s is missing from layers", packageName)
		for _, path := range imports {
			if imported, isInternal := strings.CutPrefix(path, internalPrefix); isInternal {
				assert.Greater(t, findLayer(imported), findLayer(packageName), "%s imports %s", packageName, imported)
			}
		}
	}
}

func TestFeaturesDoNotDependOnHTTP(t *testing.T) {
	for packageName, imports := range loadImports(t) {
		for _, path := range imports {
			if strings.HasPrefix(path, "github.com/gofiber/") || path == internalPrefix+"openapi" {
				assert.Contains(t, httpPackages, packageName, "%s imports %s", packageName, path)
			}
		}
	}
}
