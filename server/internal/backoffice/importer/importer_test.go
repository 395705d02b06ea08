package importer_test

import (
	"fmt"
	"testing"

	"kinme.app/server/internal/backoffice/form"
	"kinme.app/server/internal/backoffice/importer"
	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/csvtable"
	"kinme.app/server/internal/locale"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/testcatalogue"
)

var stationFormat = importer.Format[catalogue.Station]{
	Columns: []csvtable.Column{
		{Name: "name.ja", Header: locale.Text{En: "ja"}},
		{Name: "name.en", Header: locale.Text{En: "en"}},
		{Name: "position.lat", Header: locale.Text{En: "lat"}},
		{Name: "position.lng", Header: locale.Text{En: "lng"}},
	},
	NewForm: func(station *catalogue.Station) *form.Form {
		return form.New(form.BindText("name", form.WidgetText, &station.Name), form.BindPosition("position", &station.Position))
	},
	GetIdentity: func(station catalogue.Station) importer.Identity {
		return importer.Identity{Name: station.Name, Position: station.Position}
	},
}

// describeImport plans rows against the stored 伊東駅前 (Ito Station) at 34.9749, 139.0922.
func describeImport(rows string) []string {
	stored := testcatalogue.NewStation()
	preview, _ := stationFormat.PlanImport(importer.Source[catalogue.Station]{
		Data:        []byte("JA,EN,Lat,Lng\n" + rows),
		StoredItems: []catalogue.Station{stored},
		NewItem: func(int) catalogue.Station {
			return catalogue.Station{OperatorID: stored.OperatorID, WebsiteURL: stored.WebsiteURL}
		},
	})
	var descriptions []string
	for _, row := range preview.Rows {
		descriptions = append(descriptions, fmt.Sprintf("%d %s", row.Number, row.Outcome))
	}
	for _, problem := range preview.Problems {
		descriptions = append(descriptions, fmt.Sprintf("%d invalid [%s]", problem.RowNumber, problem.Column.En))
	}
	return descriptions
}

func TestPlanImport(t *testing.T) {
	for name, test := range map[string]struct {
		rows     string
		expected []string
	}{
		"identical row":              {"伊東駅前,Ito Station,34.9749,139.0922", []string{"2 unchanged"}},
		"corrected position":         {"伊東駅前,Ito Station,34.9769,139.0922", []string{"2 updated"}},
		"other spacing in the name":  {"伊東　駅前,Ito Station,34.9749,139.0922", []string{"2 updated"}},
		"only the English name":      {",ITO STATION,34.9749,139.0922", []string{"2 updated"}},
		"namesake in another town":   {"伊東駅前,Ito Station,35.1,139.0922", []string{"2 added"}},
		"shared English name":        {"伊東駅東口,Ito Station,34.9749,139.0922", []string{"2 added"}},
		"repeated row":               {"港,,34.6,138.9\n港,,34.6,138.9", []string{"2 added", "3 invalid []"}},
		"several problems in a row":  {",,138.9,34.6", []string{"2 invalid [JA, EN]", "2 invalid [Lat]"}},
		"namesakes with no position": {"港,,,\n港,,,", []string{"2 invalid [Lat, Lng]", "3 invalid [Lat, Lng]"}},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, describeImport(test.rows), test.expected)
		})
	}
}
