package i18n

import (
	"fmt"
	"text/template"
	"time"

	"github.com/bojanz/currency"
	"github.com/go-playground/locales"
	"github.com/go-playground/locales/de"
	"github.com/go-playground/locales/en_GB"
	"github.com/go-playground/locales/es"
	"github.com/shopspring/decimal"

	"crewline/internal/civil"
	"crewline/internal/model"
)

const maxFractionDigits = 2

var (
	minutesPerHour = decimal.NewFromInt(60)

	localeRules = map[model.Language]locales.Translator{
		model.LanguageEn: en_GB.New(), // The app writes the day first.
		model.LanguageEs: es.New(),
		model.LanguageDe: de.New(),
	}
)

// formatter provides the template functions of one language. They read each argument through its
// text form, so a Go value and the same value read back from JSON give the same result.
type formatter struct {
	rules      locales.Translator
	money      *currency.Formatter
	translator *translator
}

func newFormatter(readerLanguage model.Language, translator *translator) formatter {
	return formatter{
		rules:      localeRules[readerLanguage],
		money:      currency.NewFormatter(currency.NewLocale(string(readerLanguage))),
		translator: translator,
	}
}

func (f formatter) listFunctions() template.FuncMap {
	return template.FuncMap{
		"date":      f.formatDate,
		"dateRange": f.formatDateRange,
		"number":    f.formatNumber,
		"hours":     f.formatHours,
		"money":     f.formatMoney,
		"translate": f.translateValue,
	}
}

func (f formatter) formatDate(value any) (string, error) {
	date, err := civil.ParseDate(fmt.Sprint(value))
	if err != nil {
		return "", err
	}
	return f.rules.FmtDateMedium(date.StartIn(time.UTC)), nil
}

func (f formatter) formatDateRange(start, end any) (string, error) {
	startText, err := f.formatDate(start)
	if err != nil {
		return "", err
	}
	endText, err := f.formatDate(end)
	if err != nil || startText == endText {
		return endText, err
	}
	return startText + " – " + endText, nil
}

func (f formatter) formatNumber(value any) (string, error) {
	number, err := parseDecimal(value)
	if err != nil {
		return "", err
	}
	number = number.Round(maxFractionDigits)
	var digitCount int32
	for !number.Equal(number.Round(digitCount)) {
		digitCount++
	}
	return f.rules.FmtNumber(number.InexactFloat64(), uint64(digitCount)), nil
}

func (f formatter) formatHours(minutes any) (string, error) {
	number, err := parseDecimal(minutes)
	if err != nil {
		return "", err
	}
	return f.formatNumber(number.Div(minutesPerHour))
}

func (f formatter) formatMoney(value, currencyCode any) (string, error) {
	amount, err := currency.NewAmount(fmt.Sprint(value), fmt.Sprint(currencyCode))
	if err != nil {
		return "", err
	}
	return f.money.Format(amount.Round()), nil
}

// translateValue renders the message "<prefix>.<value>", such as the name of a status.
func (f formatter) translateValue(prefix string, value any) string {
	return f.translator.translate(fmt.Sprintf("%s.%v", prefix, value), nil)
}

func parseDecimal(value any) (decimal.Decimal, error) {
	return decimal.NewFromString(fmt.Sprint(value))
}
