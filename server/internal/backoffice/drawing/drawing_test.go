package drawing_test

import (
	"testing"

	"kinme.app/server/internal/backoffice/drawing"
	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/salesreport"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/testcatalogue"
)

var rectangle = testcatalogue.NewRectangle(geo.Point{Lat: 34.6, Lng: 138.9}, geo.Point{Lat: 34.8, Lng: 139.0})

func TestSalesChartPutsSalesAboveAndRefundsBelowBaseline(t *testing.T) {
	chart := drawing.NewSalesChart([]salesreport.Total{{SalesJPY: 30_000, RefundsJPY: -10_000}})

	bar := chart.Bars[0]
	assert.Equal(t, []float64{bar.SalesY, bar.SalesHeight, chart.BaselineY, bar.RefundsHeight}, []float64{0, 75, 75, 25})
}

func TestSalesChartHasGridLinesAtRoundAmounts(t *testing.T) {
	chart := drawing.NewSalesChart([]salesreport.Total{{SalesJPY: 86_000}})

	assert.Equal(t, chart.GridLines, []drawing.GridLine{
		{Y: 0, AmountJPY: 100_000}, {Y: 50, AmountJPY: 50_000}, {Y: 100, AmountJPY: 0},
	})
}

func TestAreaMapKeepsProportionsWithNorthUp(t *testing.T) {
	areaMap := drawing.NewAreaMap(rectangle, nil)

	// The width is 392 × 0.1 × cos 34.7° ÷ 0.2, and the path starts in the south-west.
	assert.Equal(t, areaMap.OutlinePath, "M 159.4,436.0 320.6,436.0 320.6,44.0 159.4,44.0 159.4,436.0 Z")
}

func TestAreaMapListsStopsInsideWithStationsFirst(t *testing.T) {
	stops := []routing.Stop{
		{Name: locale.Text{En: "Harbour"}, Position: geo.Point{Lat: 34.65, Lng: 138.95}},
		{Name: locale.Text{En: "Cape"}, Position: geo.Point{Lat: 34.65, Lng: 139.01}},
		{Name: locale.Text{En: "Central"}, Position: geo.Point{Lat: 34.7, Lng: 138.95}, Modes: []routing.Mode{"train"}},
	}

	areaMap := drawing.NewAreaMap(rectangle, stops)

	assert.Equal(t, areaMap.InsideNames, []locale.Text{{En: "Central"}, {En: "Harbour"}})
}
