// Package i18n holds the back office's text in both languages.
package i18n

import (
	"embed"
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"
	"time"

	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"kinme.app/server/internal/locale"
)

// MissingKeyPrefix starts the text of an unknown key, so that a test can find one in a page.
const MissingKeyPrefix = "missing message: "

var (
	//go:embed en ja
	messageFiles embed.FS

	messagesByLanguage = map[locale.Language]map[string]string{
		locale.English:  loadMessages(locale.English),
		locale.Japanese: loadMessages(locale.Japanese),
	}
	// printer groups digits by thousands, as both languages do.
	printer = message.NewPrinter(language.English)
)

// Translate returns the message with key, with args formatted into its fmt verbs.
func Translate(pageLanguage locale.Language, key string, args ...any) string {
	format, exists := messagesByLanguage[pageLanguage][key]
	switch {
	case !exists:
		return MissingKeyPrefix + key
	case len(args) == 0:
		return format
	default:
		return printer.Sprintf(format, args...)
	}
}

// GetText returns a message in both languages.
func GetText(key string, args ...any) locale.Text {
	return locale.Text{En: Translate(locale.English, key, args...), Ja: Translate(locale.Japanese, key, args...)}
}

// FindText returns an optional message in both languages, or the zero Text if there is none.
func FindText(key string) locale.Text {
	return locale.Text{En: messagesByLanguage[locale.English][key], Ja: messagesByLanguage[locale.Japanese][key]}
}

func loadMessages(directory locale.Language) map[string]string {
	messages := map[string]string{}
	paths, _ := fs.Glob(messageFiles, string(directory)+"/*.json") // Glob fails only for a malformed pattern.
	for _, path := range paths {
		data, readErr := messageFiles.ReadFile(path)
		if err := errors.Join(readErr, json.Unmarshal(data, &messages)); err != nil {
			panic(fmt.Errorf("load %s: %w", path, err))
		}
	}
	return messages
}

// FormatAge formats age in the largest unit of which it has at least two, or else in seconds.
func FormatAge(age time.Duration) locale.Text {
	switch {
	case age >= 48*time.Hour:
		return GetText("age.days", int(age.Hours()/24))
	case age >= 2*time.Hour:
		return GetText("age.hours", int(age.Hours()))
	case age >= 2*time.Minute:
		return GetText("age.minutes", int(age.Minutes()))
	default:
		return GetText("age.seconds", int(age.Seconds()))
	}
}
