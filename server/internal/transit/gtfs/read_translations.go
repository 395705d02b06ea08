package gtfs

import (
	"cmp"
	"strings"

	"kinme.app/server/internal/locale"
)

// translationKey selects text by table and field together with either a record or a value. A key
// with only a value applies to any field.
type translationKey struct {
	table, field          string
	recordID, recordSubID string
	value                 string
}

type translation struct {
	text    locale.Text
	reading string
}

func (t translation) withFallback(fallback translation) translation {
	return translation{
		text:    locale.Text{En: cmp.Or(t.text.En, fallback.text.En), Ja: cmp.Or(t.text.Ja, fallback.text.Ja)},
		reading: cmp.Or(t.reading, fallback.reading),
	}
}

type translations struct {
	entries map[translationKey]translation
	// hasRecordsByField is true for a field that has a translation with a record_id.
	hasRecordsByField map[string]bool
}

// findTranslation takes a key with every part set, and prefers the most specific entry for each language.
func (t *translations) findTranslation(key translationKey) translation {
	recordKey, valueKey := key, key
	recordKey.value = ""
	valueKey.recordID, valueKey.recordSubID = "", ""
	return t.entries[recordKey].withFallback(t.entries[valueKey]).withFallback(t.entries[translationKey{value: key.value}])
}

// translateText is findTranslation with key.value in place of a missing language.
func (t *translations) translateText(key translationKey) locale.Text {
	if key.value == "" {
		return locale.Text{}
	}
	text := t.findTranslation(key).text
	return locale.Text{En: cmp.Or(text.En, key.value), Ja: cmp.Or(text.Ja, key.value)}
}

// shareTranslation makes the translation of key the fallback for the same text in any field.
func (t *translations) shareTranslation(key translationKey) {
	sharedKey := translationKey{value: key.value}
	t.entries[sharedKey] = t.entries[sharedKey].withFallback(t.findTranslation(key))
}

// parseName returns the translated text of field in the row that recordID identifies.
func (l *loader) parseName(rows *table, field column, recordID string) locale.Text {
	return l.translations.translateText(createTranslationKey(rows, field, recordID))
}

func createTranslationKey(rows *table, field column, recordID string) translationKey {
	tableName := strings.TrimSuffix(rows.fileName, ".txt")
	return translationKey{table: tableName, field: field.name, recordID: recordID, value: rows.parseText(field)}
}

// readTranslations reads the standard layout, and the trans_id layout of GTFS-JP editions 1 and 2.
func (l *loader) readTranslations(rows *table) {
	tableName, fieldName := rows.findColumn("table_name"), rows.findColumn("field_name")
	recordID, recordSubID := rows.findColumn("record_id"), rows.findColumn("record_sub_id")
	value, language, text := rows.findColumn("field_value"), rows.findColumn("language"), rows.findColumn("translation")
	isOldLayout := rows.hasColumn("trans_id")
	if isOldLayout {
		value, language = rows.findColumn("trans_id"), rows.findColumn("lang")
	}
	for rows.readRow() {
		rows.requireValues(language)
		entry := createTranslation(rows.getValue(language), rows.parseText(text))
		if entry == (translation{}) {
			continue
		}
		key := translationKey{value: rows.parseText(value)}
		if isOldLayout {
			rows.requireValues(value)
		} else {
			key.table, key.field = parseIdentifier(rows, tableName), parseIdentifier(rows, fieldName)
			if key.recordID = rows.parseText(recordID); key.recordID != "" {
				key.recordSubID, key.value = rows.parseText(recordSubID), ""
			}
		}
		if rows.isRowValid {
			l.translations.entries[key] = l.translations.entries[key].withFallback(entry)
			if key.recordID != "" {
				l.translations.hasRecordsByField[key.field] = true
			}
		}
	}
}

func parseIdentifier(rows *table, field column) string {
	name := strings.ToLower(rows.parseText(field))
	if name == "" || strings.Trim(name, "abcdefghijklmnopqrstuvwxyz0123456789_") != "" {
		rows.rejectValue(field, "must be a GTFS name such as stops or stop_name")
	}
	return name
}

// createTranslation returns the zero value for a language that the app does not show.
func createTranslation(languageTag, text string) translation {
	language, subtags, _ := strings.Cut(strings.ReplaceAll(strings.ToLower(languageTag), "_", "-"), "-")
	script, _, _ := strings.Cut(subtags, "-")
	switch {
	case language == "en":
		return translation{text: locale.Text{En: text}}
	case language != "ja" || script == "latn":
		return translation{}
	case script == "hrkt" || script == "hira" || script == "kana":
		return translation{reading: text}
	}
	return translation{text: locale.Text{Ja: text}}
}
