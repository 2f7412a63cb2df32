package i18n

import (
	"testing"

	goi18n "github.com/nicksnyder/go-i18n/v2/i18n"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/language"

	"crewline/internal/civil"
	"crewline/internal/model"
)

func TestTemplateFunctionsFollowReaderLanguage(t *testing.T) {
	params := Params{"start": civil.MustParseDate("2027-03-10"), "end": "2027-03-12", "amount": decimal.RequireFromString("1234.5"), "minutes": 450.0}
	cases := []struct {
		language model.Language
		source   string
		expected string
	}{
		{model.LanguageEn, "{{dateRange .start .end}}", "10 Mar 2027 – 12 Mar 2027"},
		{model.LanguageEn, "{{dateRange .start .start}}", "10 Mar 2027"},
		{model.LanguageDe, "{{date .start}}", "10.03.2027"},
		{model.LanguageEn, "{{number .amount}}", "1,234.5"},
		{model.LanguageDe, "{{number .amount}}", "1.234,5"},
		{model.LanguageEs, "{{hours .minutes}}", "7,5"},
		{model.LanguageEn, "{{hours 20}}", "0.33"},
		{model.LanguageEn, `{{money .amount "EUR"}}`, "€1,234.50"},
		{model.LanguageDe, `{{money .amount "EUR"}}`, "1.234,50\u00a0€"},
		{model.LanguageEn, `{{money "1500" "JPY"}}`, "¥1,500"},
		{model.LanguageDe, `{{translate "requestType" "timesheet"}}`, "Stundenzettel"},
	}
	for _, testCase := range cases {
		parsed, err := translators[testCase.language].parser.Parse(testCase.source, "", "")
		require.NoError(t, err)
		actual, err := parsed.Execute(params)
		require.NoError(t, err)
		assert.Equal(t, testCase.expected, actual)
	}
}

func TestCountSelectsPluralForm(t *testing.T) {
	bundle := goi18n.NewBundle(language.English)
	bundle.MustAddMessages(language.English, &goi18n.Message{ID: "days", One: "day", Other: "days"})
	english := translator{localizer: goi18n.NewLocalizer(bundle)}

	for count, expected := range map[any]string{1: "day", 1.0: "day", "1.0": "day", 0.5: "days", 2: "days"} {
		assert.Equal(t, expected, english.translate("days", Params{"count": count}), "count %v", count)
	}
}

func TestTemplateSyntaxInParamStaysText(t *testing.T) {
	actual := Translate(model.LanguageEn, "email.notification.subject", Params{"title": "{{.body}} <b>"})

	require.Equal(t, "{{.body}} <b>", actual)
}

func TestUnknownLanguageReadsEnglish(t *testing.T) {
	require.Equal(t, "Timesheet", Translate("fr", "requestType.timesheet", nil))
}
