package locale_test

import (
	"testing"

	"kinme.app/server/internal/locale"
	"kinme.app/server/test/assert"
)

func TestComposeCharactersJoinsDecomposedText(t *testing.T) {
	assert.Equal(t, locale.ComposeCharacters("か\u3099 e\u0301 \u1100\u1175\u11b7"), "が é 김")
}

func TestComposeCharactersKeepsVariantKanji(t *testing.T) {
	assert.Equal(t, locale.ComposeCharacters("\ufa19田 か\u3099"), "\ufa19田 が")
}

func TestComposeCharactersKeepsInvalidUTF8(t *testing.T) {
	const text = "\u3099\xff\x00あ\xe3\x81"

	assert.Equal(t, locale.ComposeCharacters(text), text)
}
