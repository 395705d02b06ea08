package pdfcanvas

import (
	"cmp"
	"slices"
	"unicode"

	"kinme.app/server/internal/fonts"
	"kinme.app/server/internal/locale"
)

// Substitute is drawn for a character that no font has. It is the geta mark, which Japanese
// typesetting uses for that purpose.
const Substitute = '〓'

// Each character is drawn in the first of these fonts that has it.
var (
	regularFonts = append([]string{fonts.LatinRegular, fonts.JapaneseRegular}, fonts.Fallbacks...)
	boldFonts    = append([]string{fonts.LatinBold, fonts.JapaneseBold}, fonts.Fallbacks...)
)

type glyph struct {
	character rune
	font      string
	width     float64
}

// ListMissingCharacters returns the characters that were drawn as Substitute so far, in order.
func (c *Canvas) ListMissingCharacters() []rune {
	return c.missingCharacters
}

func (c *Canvas) selectGlyphs(text string, style Style) []glyph {
	var glyphs []glyph
	for _, character := range locale.ComposeCharacters(text) {
		if unicode.In(character, unicode.Cf, unicode.Variation_Selector) {
			continue // These characters have no shape of their own.
		}
		if unicode.IsControl(character) {
			character = ' '
		}
		selected, isFound := c.findGlyph(character, style)
		if !isFound {
			c.missingCharacters = append(c.missingCharacters, character)
			selected, _ = c.findGlyph(Substitute, style)
		}
		glyphs = append(glyphs, selected)
	}
	return glyphs
}

func (c *Canvas) findGlyph(character rune, style Style) (glyph, bool) {
	candidates := regularFonts
	if style.IsBold {
		candidates = boldFonts
	}
	for _, font := range candidates {
		c.selectFont(font, style.Size)
		// gopdf reports a missing character above U+FFFF as an error.
		if hasGlyph, err := c.pdf.IsCurrFontContainGlyph(character); err == nil && hasGlyph {
			width, err := c.pdf.MeasureTextWidth(string(character))
			c.recordError(err)
			return glyph{character: character, font: font, width: width}, true
		}
	}
	return glyph{}, false
}

// selectFont loads a font at its first use, so most documents never parse or embed a fallback.
func (c *Canvas) selectFont(path string, size float64) {
	if !slices.Contains(c.loadedFonts, path) {
		data, err := fonts.Files.ReadFile(path)
		c.recordError(cmp.Or(err, c.pdf.AddTTFFontData(path, data)))
		c.loadedFonts = append(c.loadedFonts, path)
	}
	c.recordError(c.pdf.SetFont(path, "", size))
}
