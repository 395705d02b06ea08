package pdfcanvas

import (
	"image/color"
	"slices"
)

const lineHeightRatio = 1.5

// Style is the appearance of text.
type Style struct {
	Size         float64
	Color        color.RGBA
	IsBold       bool
	AlignedRight bool
}

// AlignRight returns the same style, aligned to the right edge of its column.
func (s Style) AlignRight() Style {
	s.AlignedRight = true
	return s
}

// Column is the horizontal extent in which text wraps.
type Column struct {
	Left, Right float64
}

// DrawText draws text wrapped to column, with its first line's top at y, and returns the y below
// its last line. Empty text takes no space.
func (c *Canvas) DrawText(column Column, y float64, style Style, text string) float64 {
	for _, line := range wrapGlyphs(c.selectGlyphs(text, style), column.Right-column.Left) {
		x := column.Left
		if style.AlignedRight {
			x = column.Right - sumWidths(line)
		}
		c.drawLine(x, c.selectPage(y+style.Size), style, line)
		y += style.Size * lineHeightRatio
	}
	return y
}

// drawLine draws each run of one font as one string, so that the text can be searched and copied.
func (c *Canvas) drawLine(x, baseline float64, style Style, line []glyph) {
	c.pdf.SetTextColor(style.Color.R, style.Color.G, style.Color.B)
	for len(line) > 0 {
		var run []rune
		for len(run) < len(line) && line[len(run)].font == line[0].font {
			run = append(run, line[len(run)].character)
		}
		c.selectFont(line[0].font, style.Size)
		c.pdf.SetXY(x, baseline)
		c.recordError(c.pdf.Text(string(run)))
		x += sumWidths(line[:len(run)])
		line = line[len(run):]
	}
}

// wrapGlyphs breaks lines after the last space that fits, or between characters if there is none.
func wrapGlyphs(glyphs []glyph, maxWidth float64) [][]glyph {
	var lines [][]glyph
	for len(glyphs) > 0 {
		length := 1
		for length < len(glyphs) && sumWidths(glyphs[:length+1]) <= maxWidth {
			length++
		}
		if length < len(glyphs) {
			length = findBreakLength(glyphs[:length])
		}
		lines, glyphs = append(lines, glyphs[:length]), glyphs[length:]
	}
	return lines
}

func findBreakLength(line []glyph) int {
	for index, candidate := range slices.Backward(line) {
		if candidate.character == ' ' {
			return index + 1
		}
	}
	return len(line)
}

func sumWidths(glyphs []glyph) (width float64) {
	for _, item := range glyphs {
		width += item.width
	}
	return width
}
