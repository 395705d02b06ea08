package backoffice

import (
	"cmp"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/backoffice/form"
	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/locale"
)

func (s *server) newPartnerEditor() editor[catalogue.MobilityOperator] {
	return editor[catalogue.MobilityOperator]{
		server:      s,
		section:     "stations",
		subjectType: "partner",
		loadItem:    s.loadPartner,
		newForm: func(partner *catalogue.MobilityOperator) *form.Form {
			return form.New(form.BindText("name", form.WidgetText, &partner.Name))
		},
		saveItem: newSaver(s.Catalogue.SaveMobilityOperator),
		getName:  func(partner catalogue.MobilityOperator) locale.Text { return partner.Name },
	}
}

func (s *server) loadPartner(c *requestContext) (catalogue.MobilityOperator, error) {
	partners, err := s.Catalogue.ListMobilityOperators(c.ctx)
	for _, partner := range partners {
		if string(partner.ID) == c.request.PathValue("id") {
			return partner, nil
		}
	}
	return catalogue.MobilityOperator{}, cmp.Or[error](err, apperror.ErrNotFound)
}

func bindPartner(target *catalogue.MobilityOperatorID, partners []catalogue.MobilityOperator) *form.Field {
	options := make([]form.Option, len(partners))
	for index, partner := range partners {
		options[index] = form.Option{Value: string(partner.ID), Label: partner.Name}
	}
	return form.BindChoice("operator", form.WidgetRadio, target, options)
}
