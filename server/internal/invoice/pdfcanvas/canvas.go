// Package pdfcanvas draws shapes and mixed Japanese and Latin text on one A4 page. Coordinates are
// points from the top left corner.
package pdfcanvas

import (
	"cmp"
	"image/color"

	"github.com/signintech/gopdf"

	"kinme.app/server/internal/fonts"
)

// Canvas is a page being drawn. Encode reports the first error of any drawing call.
type Canvas struct {
	pdf               gopdf.GoPdf
	err               error
	missingCharacters []rune
}

// New returns an empty page.
func New(info gopdf.PdfInfo) *Canvas {
	canvas := &Canvas{}
	canvas.pdf.Start(gopdf.Config{PageSize: *gopdf.PageSizeA4})
	canvas.pdf.SetInfo(info)
	canvas.pdf.AddPage()
	for _, path := range []string{fonts.LatinRegular, fonts.LatinBold, fonts.JapaneseRegular, fonts.JapaneseBold} {
		data, err := fonts.Files.ReadFile(path)
		canvas.recordError(cmp.Or(err, canvas.pdf.AddTTFFontData(path, data)))
	}
	return canvas
}

// FillRectangle fills the rectangle whose top left corner is at x, y.
func (c *Canvas) FillRectangle(x, y, width, height float64, fill color.RGBA) {
	c.pdf.SetFillColor(fill.R, fill.G, fill.B)
	c.pdf.RectFromUpperLeftWithStyle(x, y, width, height, "F")
}

// DrawRing strokes the circle whose bounding square has its top left corner at x, y.
func (c *Canvas) DrawRing(x, y, diameter, strokeWidth float64, stroke color.RGBA) {
	c.pdf.SetStrokeColor(stroke.R, stroke.G, stroke.B)
	c.pdf.SetLineWidth(strokeWidth)
	c.pdf.Oval(x, y, x+diameter, y+diameter)
}

// Encode returns the PDF file.
func (c *Canvas) Encode() ([]byte, error) {
	if c.err != nil {
		return nil, c.err
	}
	return c.pdf.GetBytesPdfReturnErr()
}

func (c *Canvas) recordError(err error) {
	c.err = cmp.Or(c.err, err)
}
