package backoffice

import (
	"cmp"
	"context"
	"strings"

	"kinme.app/server/internal/backoffice/form"
	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/pagination"
)

var defaultPOI = catalogue.POI{Published: true}

func (s *server) showPOIs(c *requestContext) error {
	view, err := searchByName(c, s.Catalogue.SearchPOIs)
	return c.renderSection("pois", view, err)
}

func searchByName[T any](
	c *requestContext, searchItems func(context.Context, catalogue.NameSearch) (pagination.Page[T], error),
) (listView[T], error) {
	search := catalogue.NameSearch{Text: strings.TrimSpace(c.getQuery("query")), Cursor: c.getQuery("cursor")}
	items, err := searchItems(c.ctx, search)
	view := newListView(c, "cursor", items)
	view.Query = search.Text
	return view, err
}

func (s *server) newPOIEditor() editor[catalogue.POI] {
	return editor[catalogue.POI]{
		server:      s,
		section:     "pois",
		subjectType: "poi",
		loadItem:    newLoader(defaultPOI, s.Catalogue.GetPOI),
		newForm:     newPOIForm,
		saveItem:    s.Catalogue.SavePOI,
		getName:     func(poi catalogue.POI) locale.Text { return poi.Name },
		deleteItem:  s.Catalogue.DeletePOI,
		listTabs:    listPOITabs,
	}
}

func listPOITabs(c *requestContext, poi catalogue.POI) []tab {
	isPhotosPage := c.request.URL.Path == getPhotosPath(poi)
	return []tab{
		{LabelKey: "pois.detailsTab", URL: "/admin/pois/" + poi.ID.String(), IsCurrent: !isPhotosPage},
		{LabelKey: "pois.photosTab", URL: getPhotosPath(poi), IsCurrent: isPhotosPage},
	}
}

func newPOIForm(poi *catalogue.POI) *form.Form {
	discount := *cmp.Or(poi.Discount, &catalogue.Discount{})
	categories := form.ListOptions("category", catalogue.POICategories...)
	poiForm := form.New(
		form.BindText("name", form.WidgetText, &poi.Name),
		form.BindString("reading", form.WidgetText, &poi.Reading),
		form.BindChoice("category", form.WidgetSelect, &poi.Category, categories),
		form.BindText("description", form.WidgetTextArea, &poi.Description),
		form.BindBoolean("published", &poi.Published),
	).AddSection("location",
		form.BindPosition("position", &poi.Position),
		form.BindText("locality", form.WidgetText, &poi.Locality),
	).AddSection("hours",
		form.BindWeeklyHours("weeklyHours", &poi.WeeklyHours),
		form.BindDates("closedDates", &poi.ClosedDates),
		form.BindText("hours", form.WidgetTextArea, &poi.Hours),
	).AddSection("ticket",
		form.BindInteger("ticketPriceJpy", &poi.TicketPriceJPY),
	).AddSection("discount",
		form.BindText("discount.text", form.WidgetText, &discount.Text),
		form.BindString("discount.code", form.WidgetText, &discount.Code),
		form.BindDate("discount.validUntil", &discount.ValidUntil),
	)
	poiForm.AfterParse = func() { setOffer(poi, discount) }
	return poiForm
}

// setOffer derives the kind from what was entered, so that no entered value is silently dropped.
// The catalogue refuses a ticket price together with a discount.
func setOffer(poi *catalogue.POI, discount catalogue.Discount) {
	poi.Kind, poi.Discount = catalogue.POIKindInfo, nil
	if discount != (catalogue.Discount{}) {
		poi.Kind, poi.Discount = catalogue.POIKindDiscount, &discount
	} else if poi.TicketPriceJPY != 0 {
		poi.Kind = catalogue.POIKindTicket
	}
}
