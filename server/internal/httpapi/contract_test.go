package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/apitest"
)

func TestContractIsValidOpenAPI(t *testing.T) {
	contract, err := apitest.LoadContract()
	require.NoError(t, err)

	assert.NoError(t, contract.Validate(t.Context()))
}
