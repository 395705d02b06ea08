package backoffice

import (
	"kinme.app/server/internal/backoffice/form"
	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/locale"
)

type noticesView struct {
	listView[catalogue.Notice]
	today clock.Date
}

// GetStatus returns the key of the notice's status tag.
func (v noticesView) GetStatus(notice catalogue.Notice) string {
	switch {
	case v.today.Before(notice.StartDate):
		return "scheduled"
	case v.today.After(notice.EndDate):
		return "ended"
	default:
		return "current"
	}
}

func (s *server) showNotices(c *requestContext) error {
	notices, err := s.Catalogue.ListNotices(c.ctx, c.getQuery("cursor"))
	return c.renderSection("notices", noticesView{newListView(c, "cursor", notices), s.getToday()}, err)
}

func (s *server) newNoticeEditor() editor[catalogue.Notice] {
	return editor[catalogue.Notice]{
		server:      s,
		section:     "notices",
		subjectType: "notice",
		loadItem:    newLoader(catalogue.Notice{}, s.Catalogue.GetNotice),
		newForm:     newNoticeForm,
		saveItem:    s.Catalogue.SaveNotice,
		getName:     func(notice catalogue.Notice) locale.Text { return notice.Title },
		deleteItem:  s.Catalogue.DeleteNotice,
	}
}

func newNoticeForm(notice *catalogue.Notice) *form.Form {
	return form.New(
		form.BindText("title", form.WidgetText, &notice.Title),
		form.BindText("description", form.WidgetTextArea, &notice.Description),
		form.BindDate("startDate", &notice.StartDate),
		form.BindDate("endDate", &notice.EndDate),
		form.BindString("url", form.WidgetURL, &notice.URL),
	)
}
