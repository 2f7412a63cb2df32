package i18n

import (
	"io/fs"
	"maps"
	"regexp"
	"slices"
	"strings"
	"testing"

	goi18n "github.com/nicksnyder/go-i18n/v2/i18n"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewline/internal/model"
)

var paramPattern = regexp.MustCompile(`[{( ]\.(\w+)`)

func readMessages(t *testing.T, language model.Language) []*goi18n.Message {
	t.Helper()
	paths, err := fs.Glob(messageFiles, "messages/*."+string(language)+".json")
	require.NoError(t, err)
	var messages []*goi18n.Message
	for _, path := range paths {
		content, err := messageFiles.ReadFile(path)
		require.NoError(t, err)
		file, err := goi18n.ParseMessageFileBytes(content, path, nil)
		require.NoError(t, err)
		messages = append(messages, file.Messages...)
	}
	return messages
}

func listParamsByKey(t *testing.T, language model.Language) map[string][]string {
	t.Helper()
	paramsByKey := map[string][]string{}
	for _, message := range readMessages(t, language) {
		isUsed := map[string]bool{}
		for _, match := range paramPattern.FindAllStringSubmatch(message.Other, -1) {
			isUsed[match[1]] = true
		}
		paramsByKey[message.ID] = slices.Sorted(maps.Keys(isUsed))
	}
	return paramsByKey
}

func TestEveryLanguageHasSameKeysAndParams(t *testing.T) {
	expected := listParamsByKey(t, model.LanguageEn)
	for language := range translators {
		assert.Equal(t, expected, listParamsByKey(t, language), "language %s", language)
	}
}

func TestNoKeyIsDeclaredInTwoFiles(t *testing.T) {
	isDeclared := map[string]bool{}
	for _, message := range readMessages(t, model.LanguageEn) {
		assert.False(t, isDeclared[message.ID], "key %s", message.ID)
		isDeclared[message.ID] = true
	}
}

func TestEveryTemplateParses(t *testing.T) {
	for language, translator := range translators {
		for _, message := range readMessages(t, language) {
			for _, source := range []string{message.One, message.Many, message.Other} {
				_, err := translator.parser.Parse(source, "", "")
				assert.NoError(t, err, "key %s in %s", message.ID, language)
			}
		}
	}
}

func TestEveryNotificationTitleHasBody(t *testing.T) {
	for _, message := range readMessages(t, model.LanguageEn) {
		if prefix, isTitle := strings.CutSuffix(message.ID, ".title"); isTitle && strings.HasPrefix(prefix, "notification.") {
			assert.True(t, HasMessage(prefix+".body"), "key %s", message.ID)
		}
	}
}
