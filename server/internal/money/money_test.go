package money_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"crewline/internal/apperror"
	"crewline/internal/money"
)

func TestAmountIsFormattedWithTheDigitsOfItsCurrency(t *testing.T) {
	for _, testCase := range []struct{ text, currency, expected string }{
		{"14.5", "EUR", "14.50"},
		{"1500", "JPY", "1500"},
		{"1500.00", "JPY", "1500"},
		{"1.234", "KWD", "1.234"},
	} {
		amount, err := money.Parse("amount", testCase.text, testCase.currency)
		require.NoError(t, err)
		require.Equal(t, testCase.expected, money.Format(amount, testCase.currency))
	}
}

func TestParseRefusesAnAmountFinerThanTheMinorUnit(t *testing.T) {
	_, err := money.Parse("amount", "1500.5", "JPY")

	require.Equal(t, apperror.InvalidField("amount", money.CodeTooManyDecimals), err)
}

func TestParseRefusesTextThatIsNotAPlainDecimal(t *testing.T) {
	for _, text := range []string{"", "1e9", "NaN", "1.", ".5", "1 000", "1.2.3"} {
		_, err := money.Parse("amount", text, "EUR")
		require.Equal(t, apperror.InvalidField("amount", apperror.FieldInvalid), err, text)
	}
}
