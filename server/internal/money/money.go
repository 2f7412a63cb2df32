// Package money parses, rounds and formats exact amounts with the digits of their currency.
package money

import (
	"regexp"

	"github.com/bojanz/currency"
	"github.com/shopspring/decimal"

	"crewline/internal/apperror"
)

// CodeTooManyDecimals is the field code of an amount that is finer than its currency's minor unit.
const CodeTooManyDecimals = "too_many_decimals"

// amountPattern excludes exponents, with which a short text can denote a number of any length.
var amountPattern = regexp.MustCompile(`^-?\d+(\.\d+)?$`)

// Total is a sum of amounts in one currency.
type Total struct {
	Currency string
	Amount   decimal.Decimal
}

// Parse reads text as an amount in currencyCode. An error names field. The caller checks the range.
func Parse(field, text, currencyCode string) (decimal.Decimal, error) {
	if !amountPattern.MatchString(text) {
		return decimal.Zero, apperror.InvalidField(field, apperror.FieldInvalid)
	}
	amount, err := decimal.NewFromString(text)
	if err != nil {
		return decimal.Zero, apperror.InvalidField(field, apperror.FieldInvalid)
	}
	if !amount.Equal(Round(amount, currencyCode)) {
		return decimal.Zero, apperror.InvalidField(field, CodeTooManyDecimals)
	}
	return amount, nil
}

// Round rounds amount half away from zero to the minor unit of currencyCode.
func Round(amount decimal.Decimal, currencyCode string) decimal.Decimal {
	return amount.Round(getDigits(currencyCode))
}

// Format returns amount with the digits of currencyCode, such as "14.50" for EUR and "1500" for JPY.
// An amount that was stored under a currency with more digits keeps them.
func Format(amount decimal.Decimal, currencyCode string) string {
	if !amount.Equal(Round(amount, currencyCode)) {
		return amount.String()
	}
	return amount.StringFixed(getDigits(currencyCode))
}

// FormatOptional is Format for an amount that can be nil.
func FormatOptional(amount *decimal.Decimal, currencyCode string) *string {
	if amount == nil {
		return nil
	}
	return new(Format(*amount, currencyCode))
}

func getDigits(currencyCode string) int32 {
	digits, _ := currency.GetDigits(currencyCode)
	return int32(digits)
}
