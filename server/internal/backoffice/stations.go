package backoffice

import (
	"context"
	"errors"

	"kinme.app/server/internal/backoffice/form"
	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/locale"
)

type stationsView struct {
	listView[catalogue.Station]
	Partners []catalogue.MobilityOperator
}

// stationDraft is a station with the choices that its form offers.
type stationDraft struct {
	catalogue.Station
	partners []catalogue.MobilityOperator
}

func (s *server) showStations(c *requestContext) error {
	stations, searchErr := searchByName(c, s.Catalogue.SearchStations)
	partners, partnersErr := s.Catalogue.ListMobilityOperators(c.ctx)
	return c.renderSection("stations", stationsView{stations, partners}, errors.Join(searchErr, partnersErr))
}

func (s *server) newStationEditor() editor[stationDraft] {
	loadStation := newLoader(catalogue.Station{}, s.Catalogue.GetStation)
	return editor[stationDraft]{
		server:      s,
		section:     "stations",
		subjectType: "station",
		loadItem: func(c *requestContext) (stationDraft, error) {
			station, stationErr := loadStation(c)
			partners, partnersErr := s.Catalogue.ListMobilityOperators(c.ctx)
			return stationDraft{station, partners}, errors.Join(stationErr, partnersErr)
		},
		newForm: func(draft *stationDraft) *form.Form {
			partnerField := bindPartner(&draft.OperatorID, draft.partners)
			return form.New(append([]*form.Field{partnerField}, listStationFields(&draft.Station)...)...)
		},
		saveItem: func(ctx context.Context, draft stationDraft) (stationDraft, error) {
			station, err := s.Catalogue.SaveStation(ctx, draft.Station)
			return stationDraft{station, draft.partners}, err
		},
		getName:    func(draft stationDraft) locale.Text { return draft.Name },
		deleteItem: s.Catalogue.DeleteStation,
	}
}

func listStationFields(station *catalogue.Station) []*form.Field {
	return []*form.Field{
		form.BindText("name", form.WidgetText, &station.Name),
		form.BindPosition("position", &station.Position),
		form.BindString("websiteUrl", form.WidgetURL, &station.WebsiteURL),
	}
}
