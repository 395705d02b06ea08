package catalogue_test

import (
	"testing"
	"time"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/locale"
	"kinme.app/server/test/assert"
)

func newNotice() catalogue.Notice {
	return catalogue.Notice{Title: locale.Text{En: "Road works"}, StartDate: saturday, EndDate: saturday}
}

func (f catalogueFixture) saveNotice(t *testing.T) catalogue.Notice {
	t.Helper()
	notice, err := f.service.SaveNotice(t.Context(), newNotice())
	assert.NoError(t, err)
	return notice
}

func TestSaveNoticeNamesInvalidField(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	for expectedField, change := range map[string]func(*catalogue.Notice){
		"title":     func(n *catalogue.Notice) { n.Title = locale.Text{} },
		"startDate": func(n *catalogue.Notice) { n.StartDate = clock.Date{} },
		"endDate":   func(n *catalogue.Notice) { n.EndDate = saturday.AddDays(-1) },
		"url":       func(n *catalogue.Notice) { n.URL = "javascript:alert(1)" },
	} {
		notice := newNotice()
		change(&notice)

		_, err := fixture.service.SaveNotice(t.Context(), notice)

		assert.FieldError(t, err, expectedField)
	}
}

func TestNoticesAreListedNewestFirst(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	first := fixture.saveNotice(t)
	fixture.clock.Advance(time.Second)
	second := fixture.saveNotice(t)

	page, err := fixture.service.ListNotices(t.Context(), "")

	assert.NoError(t, err)
	assert.Equal(t, page.Items, []catalogue.Notice{second, first})
}

func TestDeletedNoticeIsNotFound(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	notice := fixture.saveNotice(t)

	assert.NoError(t, fixture.service.DeleteNotice(t.Context(), notice.ID))

	_, err := fixture.service.GetNotice(t.Context(), notice.ID)
	assert.ErrorIs(t, err, apperror.ErrNotFound)
}
