// Package drawing computes the geometry of the back office's SVG figures. Templates write the markup.
package drawing

import "kinme.app/server/internal/salesreport"

const (
	maxGridStepCount = 4
	minGridStepJPY   = 1000
	barWidthFraction = 0.64
	daysPerLabel     = 7
)

// SalesChart has sales above its baseline and refunds below. Its lengths are percentages of the
// figure's size, so the figure can stretch while its text does not.
type SalesChart struct {
	Bars      []Bar
	GridLines []GridLine
	BarWidth  float64
	BaselineY float64
}

// Bar is one day of a SalesChart.
type Bar struct {
	salesreport.Total
	X, CenterX          float64
	SalesY, SalesHeight float64
	RefundsHeight       float64
	HasLabel            bool
}

// GridLine is a horizontal line at a round amount.
type GridLine struct {
	Y         float64
	AmountJPY int
}

// NewSalesChart returns the chart of consecutive days' totals.
func NewSalesChart(totals []salesreport.Total) SalesChart {
	maxSalesJPY, maxRefundsJPY := 1, 0
	for _, total := range totals {
		maxSalesJPY, maxRefundsJPY = max(maxSalesJPY, total.SalesJPY), max(maxRefundsJPY, -total.RefundsJPY)
	}
	stepJPY := findRoundNumber(max(minGridStepJPY, float64(maxSalesJPY+maxRefundsJPY)/maxGridStepCount))
	topJPY := (maxSalesJPY + stepJPY - 1) / stepJPY * stepJPY
	getHeight := func(amountJPY int) float64 { return 100 * float64(amountJPY) / float64(topJPY+maxRefundsJPY) }

	dayWidth := 100 / float64(len(totals))
	chart := SalesChart{BarWidth: dayWidth * barWidthFraction, BaselineY: getHeight(topJPY)}
	for amountJPY := topJPY; amountJPY >= -maxRefundsJPY; amountJPY -= stepJPY {
		chart.GridLines = append(chart.GridLines, GridLine{Y: getHeight(topJPY - amountJPY), AmountJPY: amountJPY})
	}
	for index, total := range totals {
		centerX := (float64(index) + 0.5) * dayWidth
		chart.Bars = append(chart.Bars, Bar{
			Total:         total,
			X:             centerX - chart.BarWidth/2,
			CenterX:       centerX,
			SalesY:        getHeight(topJPY - total.SalesJPY),
			SalesHeight:   getHeight(total.SalesJPY),
			RefundsHeight: getHeight(-total.RefundsJPY),
			HasLabel:      (len(totals)-1-index)%daysPerLabel == 0,
		})
	}
	return chart
}

// findRoundNumber returns the first of 1, 2, 5, 10, 20, 50, … that is at least minimum.
func findRoundNumber(minimum float64) int {
	for magnitude := 1; ; magnitude *= 10 {
		for _, factor := range []int{1, 2, 5} {
			if float64(factor*magnitude) >= minimum {
				return factor * magnitude
			}
		}
	}
}
