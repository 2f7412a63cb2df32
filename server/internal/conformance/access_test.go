package conformance_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestEveryOperationHasARow(t *testing.T) {
	operations := loadOperations(t)
	for _, r := range allRows {
		delete(operations, r.getRouteKey())
	}
	assert.Empty(t, slices.Sorted(maps.Keys(operations)))
}

func TestEveryCallerGetsTheOutcomeOfThePermissionTable(t *testing.T) {
	for name, rows := range rowsByArea {
		t.Run(name, func(t *testing.T) { assertPolicies(t, newFixture(t), rows) })
	}
}

func assertPolicies(t *testing.T, f *fixture, rows []row) {
	for _, r := range rows {
		request := f.buildRequest(r)
		for _, who := range allCallers {
			if request.isWebSocket() {
				_, status := f.clients[who].TryOpenEvents()
				assert.Equal(t, slices.Contains(r.policy.allowed, who), status == http.StatusSwitchingProtocols, "%s as %s: %d", r.route, who, status)
				continue
			}
			response := f.tryRequest(who, request)
			assert.Contains(t, r.policy.listExpectedOutcomes(who), getOutcome(response), "%s as %s: %s", r.route, who, response)
			assert.Empty(t, f.findLeaks(who, request, response), "%s as %s", r.route, who)
		}
		if request.isWrite() {
			require.Empty(t, f.snapshot.listChangedTables(), "a refused %s changed data", r.route)
		}
	}
}
