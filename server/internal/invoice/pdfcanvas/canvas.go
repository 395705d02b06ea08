// Package pdfcanvas draws shapes and mixed Japanese and Latin text on A4 pages. Coordinates are
// points from the first page's top left corner, and a y below its margin continues on the next page.
package pdfcanvas

import (
	"cmp"
	"image/color"

	"github.com/signintech/gopdf"
)

const (
	verticalMargin = 48
	contentHeight  = 842 - 2*verticalMargin
)

// Canvas is a document being drawn. Encode reports the first error of any drawing call.
type Canvas struct {
	pdf               gopdf.GoPdf
	pageIndex         int
	err               error
	loadedFonts       []string
	missingCharacters []rune
}

// New returns a document with one empty page.
func New(info gopdf.PdfInfo) *Canvas {
	canvas := &Canvas{}
	canvas.pdf.Start(gopdf.Config{PageSize: *gopdf.PageSizeA4})
	canvas.pdf.SetInfo(info)
	canvas.pdf.AddPage()
	return canvas
}

// FillRectangle fills the rectangle whose top left corner is at x, y.
func (c *Canvas) FillRectangle(x, y, width, height float64, fill color.RGBA) {
	y = c.selectPage(y)
	c.pdf.SetFillColor(fill.R, fill.G, fill.B)
	c.pdf.RectFromUpperLeftWithStyle(x, y, width, height, "F")
}

// DrawRing strokes the circle whose bounding square has its top left corner at x, y.
func (c *Canvas) DrawRing(x, y, diameter, strokeWidth float64, stroke color.RGBA) {
	y = c.selectPage(y)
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

// selectPage selects the page that holds y, and returns the position of y on that page.
func (c *Canvas) selectPage(y float64) float64 {
	pageIndex := int((y - verticalMargin) / contentHeight)
	for c.pdf.GetNumberOfPages() <= pageIndex {
		c.pdf.AddPage()
		c.pageIndex = c.pdf.GetNumberOfPages() - 1
	}
	if pageIndex != c.pageIndex {
		c.recordError(c.pdf.SetPage(pageIndex + 1))
		c.pageIndex = pageIndex
	}
	return y - float64(pageIndex)*contentHeight
}

func (c *Canvas) recordError(err error) {
	c.err = cmp.Or(c.err, err)
}
