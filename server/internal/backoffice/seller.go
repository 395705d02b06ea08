package backoffice

import (
	"kinme.app/server/internal/backoffice/form"
	"kinme.app/server/internal/catalogue"
)

func (s *server) newSellerEditor() editor[catalogue.Operator] {
	return editor[catalogue.Operator]{
		server:      s,
		section:     "seller",
		subjectType: "seller",
		loadItem:    func(c *requestContext) (catalogue.Operator, error) { return s.Catalogue.GetOperator(c.ctx) },
		newForm:     newSellerForm,
		saveItem:    newSaver(s.Catalogue.SaveOperator),
	}
}

func newSellerForm(operator *catalogue.Operator) *form.Form {
	seller := &operator.Seller
	return new(form.Form).AddSection("seller",
		form.BindText("seller.name", form.WidgetText, &seller.Name).WithKey("name"),
		form.BindString("seller.registrationNumber", form.WidgetText, &seller.RegistrationNumber),
		form.BindText("seller.address", form.WidgetText, &seller.Address),
		form.BindString("seller.phone", form.WidgetPhone, &seller.Phone),
		form.BindString("seller.email", form.WidgetEmail, &seller.Email).WithKey("email"),
	).AddSection("legal",
		form.BindText("commerceNotice", form.WidgetDocument, &operator.CommerceNotice),
		form.BindText("terms", form.WidgetDocument, &operator.Terms),
		form.BindText("privacyNotice", form.WidgetDocument, &operator.PrivacyNotice),
		form.BindTextLines("dataCredits", &operator.DataCredits),
	)
}
