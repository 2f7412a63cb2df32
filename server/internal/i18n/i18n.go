// Package i18n renders the server's own text (notifications, emails and file headers) in the reader's language.
package i18n

import (
	"embed"
	"fmt"
	"io/fs"
	"log/slog"

	goi18n "github.com/nicksnyder/go-i18n/v2/i18n"
	"github.com/nicksnyder/go-i18n/v2/i18n/template"
	"golang.org/x/text/language"

	"crewline/internal/model"
)

// pluralParam is the parameter that selects a message's plural form.
const pluralParam = "count"

//go:embed messages/*.json
var messageFiles embed.FS

// Params holds the values that a message template reads.
type Params map[string]any

// translator renders the messages of one language.
type translator struct {
	localizer *goi18n.Localizer
	parser    template.Parser
	keys      map[string]bool
}

// cachingParser lets go-i18n keep parsed templates, which it avoids when a parser has functions.
// Caching is safe here because a language's functions never change.
type cachingParser struct{ *template.TextParser }

func (cachingParser) Cacheable() bool { return true }

var translators = map[model.Language]*translator{
	model.LanguageEn: mustLoadTranslator(model.LanguageEn),
	model.LanguageEs: mustLoadTranslator(model.LanguageEs),
	model.LanguageDe: mustLoadTranslator(model.LanguageDe),
}

// Translate renders the message key. An unknown language reads English, and a message
// that cannot be rendered is logged and returned as its key.
func Translate(readerLanguage model.Language, key string, params Params) string {
	selected, isKnown := translators[readerLanguage]
	if !isKnown {
		selected = translators[model.LanguageEn]
	}
	return selected.translate(key, params)
}

// HasMessage reports whether key names a message.
func HasMessage(key string) bool { return translators[model.LanguageEn].keys[key] }

func (t *translator) translate(key string, params Params) string {
	config := goi18n.LocalizeConfig{MessageID: key, TemplateData: params, TemplateParser: t.parser}
	if count, err := parseDecimal(params[pluralParam]); err == nil {
		config.PluralCount = count.String()
	}
	// Localize returns text together with an error when it falls back to the plural form "other".
	text, err := t.localizer.Localize(&config)
	if text == "" && err != nil {
		slog.Error("render message", "key", key, "error", err)
		return key
	}
	return text
}

// mustLoadTranslator panics on a malformed message file, which is a build defect since the files are embedded.
func mustLoadTranslator(readerLanguage model.Language) *translator {
	paths, err := fs.Glob(messageFiles, fmt.Sprintf("messages/*.%s.json", readerLanguage))
	if err != nil {
		panic(err)
	}
	bundle := goi18n.NewBundle(language.MustParse(string(readerLanguage)))
	loaded := &translator{localizer: goi18n.NewLocalizer(bundle), keys: map[string]bool{}}
	for _, path := range paths {
		file, err := bundle.LoadMessageFileFS(messageFiles, path)
		if err != nil {
			panic(fmt.Errorf("load %s: %w", path, err))
		}
		for _, message := range file.Messages {
			loaded.keys[message.ID] = true
		}
	}
	loaded.parser = cachingParser{&template.TextParser{Funcs: newFormatter(readerLanguage, loaded).listFunctions()}}
	return loaded
}
