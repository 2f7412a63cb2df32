package systemtest_test

import (
	"archive/zip"
	"bytes"
	"encoding/csv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
)

func TestExportHoldsNoRowOfAnotherOrganization(t *testing.T) {
	newOrganization := newPopulatedFixture(t).AddOrganization(apitest.OrganizationOptions{})

	content := newOrganization.Owner.Get("/organization/export").RequireSuccess().Body

	expected := map[string]int{"organizations.csv": 1, "members.csv": 1, "automation_rules.csv": 1}
	assert.Equal(t, expected, countExportedRows(t, content))
}

// countExportedRows returns the number of rows below the header of each file that has any.
func countExportedRows(t *testing.T, content []byte) map[string]int {
	t.Helper()
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	require.NoError(t, err)
	rowCounts := map[string]int{}
	for _, file := range archive.File {
		reader, err := file.Open()
		require.NoError(t, err)
		records, err := csv.NewReader(reader).ReadAll()
		require.NoError(t, err, file.Name)
		if len(records) > 1 {
			rowCounts[file.Name] = len(records) - 1
		}
	}
	return rowCounts
}
