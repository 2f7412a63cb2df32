package account_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"crewline/internal/apitest"
	"crewline/internal/openapi"
)

func TestCurrencyListHasFractionDigits(t *testing.T) {
	actual := apitest.Get[openapi.CurrencyList](apitest.NewServer(t).SignUp(anaEmail), "/currencies").Items

	assert.Subset(t, actual, []openapi.Currency{{Code: "JPY", Digits: 0}, {Code: "EUR", Digits: 2}, {Code: "KWD", Digits: 3}})
}
