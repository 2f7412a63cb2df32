package account

import (
	_ "embed"
	"slices"

	"github.com/bojanz/currency"
)

// Currency is an ISO 4217 currency with its number of fraction digits.
type Currency struct {
	Code       string
	DigitCount int
}

// ListCurrencies returns the accepted currencies, by code.
func ListCurrencies() []Currency {
	var currencies []Currency
	for _, code := range slices.Sorted(slices.Values(currency.GetCurrencyCodes())) {
		digitCount, _ := currency.GetDigits(code)
		currencies = append(currencies, Currency{Code: code, DigitCount: int(digitCount)})
	}
	return currencies
}
