package backoffice

import (
	"bytes"
	"errors"
	"net/http"

	"kinme.app/server/internal/admin"
	"kinme.app/server/internal/backoffice/form"
	"kinme.app/server/internal/catalogue"
)

type photosView struct {
	POI    catalogue.POI
	Form   *form.Form
	IsFull bool
}

func getPhotosPath(poi catalogue.POI) string {
	return "/admin/pois/" + poi.ID.String() + "/photos"
}

func newPhotoForm(content *[]byte) *form.Form {
	upload := form.Upload{Accept: "image/jpeg,image/png,image/webp", MaxBytes: catalogue.MaxPhotoBytes}
	return form.New(form.BindFile("photo", upload, content))
}

func (s *server) showPhotos(c *requestContext) error {
	poi, err := loadByPathID(c, s.Catalogue.GetPOI)
	if err != nil {
		return err
	}
	return renderPhotos(c, http.StatusOK, poi, newPhotoForm(new([]byte)))
}

func (s *server) addPhoto(c *requestContext) error {
	poi, err := loadByPathID(c, s.Catalogue.GetPOI)
	if err != nil {
		return err
	}
	var content []byte
	photoForm := newPhotoForm(&content)
	photoForm.Parse(c.values)
	_, err = s.Catalogue.AddPhoto(c.ctx, poi.ID, bytes.NewReader(content))
	if photoForm.AddDomainError(err) != nil {
		return renderPhotos(c, http.StatusUnprocessableEntity, poi, photoForm)
	}
	if err != nil {
		return err
	}
	s.recordChange(c, admin.AuditEntry{Action: "created", SubjectType: "photo", SubjectName: poi.Name})
	return c.redirect(getPhotosPath(poi), "success.photoAdded")
}

func (s *server) deletePhoto(c *requestContext) error {
	poi, loadErr := loadByPathID(c, s.Catalogue.GetPOI)
	photoID, idErr := c.getPathID("photoID")
	if err := errors.Join(loadErr, idErr); err != nil {
		return err
	}
	if err := s.Catalogue.DeletePhoto(c.ctx, poi.ID, photoID); err != nil {
		return err
	}
	s.recordChange(c, admin.AuditEntry{Action: "deleted", SubjectType: "photo", SubjectName: poi.Name})
	return c.redirect(getPhotosPath(poi), "success.deleted")
}

func renderPhotos(c *requestContext, status int, poi catalogue.POI, photoForm *form.Form) error {
	return c.render(page{
		Section:  "pois",
		Template: "photos",
		Title:    poi.Name.In(c.language),
		BackURL:  getSectionPath("pois"),
		Tabs:     listPOITabs(c, poi),
		Status:   status,
		Content:  photosView{POI: poi, Form: photoForm, IsFull: len(poi.PhotoIDs) >= catalogue.MaxPhotoCount},
	})
}
