package backoffice

import (
	"context"
	"errors"
	"slices"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/backoffice/drawing"
	"kinme.app/server/internal/backoffice/form"
	"kinme.app/server/internal/backoffice/i18n"
	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/locale"
)

var areaIDs = []catalogue.AreaID{catalogue.AreaEast, catalogue.AreaWide}

type areaView struct {
	catalogue.Area
	// Map is nil until the area is saved.
	Map *drawing.AreaMap
}

func (s *server) showAreas(c *requestContext) error {
	var views []areaView
	for _, id := range areaIDs {
		area, err := s.loadArea(c.ctx, id)
		if err != nil {
			return err
		}
		views = append(views, areaView{Area: area, Map: drawing.NewAreaMap(area.Polygon, s.Routing.ListStops())})
	}
	return c.render(page{Section: "areas", Content: views})
}

func (s *server) newAreaEditor() editor[catalogue.Area] {
	return editor[catalogue.Area]{
		server:      s,
		section:     "areas",
		subjectType: "area",
		loadItem: func(c *requestContext) (catalogue.Area, error) {
			return s.loadArea(c.ctx, catalogue.AreaID(c.request.PathValue("id")))
		},
		newForm:    newAreaForm,
		saveItem:   newSaver(s.Catalogue.SaveArea),
		getName:    func(area catalogue.Area) locale.Text { return area.Name },
		getPolygon: func(area catalogue.Area) geo.Polygon { return area.Polygon },
	}
}

// loadArea returns an area that is not saved yet with its default name.
func (s *server) loadArea(ctx context.Context, id catalogue.AreaID) (catalogue.Area, error) {
	if !slices.Contains(areaIDs, id) {
		return catalogue.Area{}, apperror.ErrNotFound
	}
	area, err := s.Catalogue.GetArea(ctx, id)
	if errors.Is(err, apperror.ErrNotFound) {
		return catalogue.Area{ID: id, Name: i18n.GetText("area." + string(id))}, nil
	}
	return area, err
}

func newAreaForm(area *catalogue.Area) *form.Form {
	return form.New(
		form.BindText("name", form.WidgetText, &area.Name),
		form.BindText("description", form.WidgetTextArea, &area.Description),
		form.BindPolygon("polygon", &area.Polygon),
	)
}
