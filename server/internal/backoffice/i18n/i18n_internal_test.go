package i18n

import (
	"regexp"
	"strings"
	"testing"

	"kinme.app/server/internal/locale"
	"kinme.app/server/test/assert"
)

var verbPattern = regexp.MustCompile(`%.`)

func getVerbsByKey(language locale.Language) map[string][]string {
	verbsByKey := map[string][]string{}
	for key, text := range messagesByLanguage[language] {
		verbsByKey[key] = verbPattern.FindAllString(text, -1)
	}
	return verbsByKey
}

func TestLanguagesHaveEqualKeysAndArguments(t *testing.T) {
	assert.Equal(t, getVerbsByKey(locale.Japanese), getVerbsByKey(locale.English))
}

func TestEveryFieldHasRule(t *testing.T) {
	for key := range messagesByLanguage[locale.English] {
		prefix, isLabel := strings.CutSuffix(key, ".label")
		if isLabel && strings.HasPrefix(key, "field.") && FindText(prefix+".rule").IsZero() {
			t.Errorf("message %s.rule is missing", prefix)
		}
	}
}
