package backoffice

import (
	"strings"

	"kinme.app/server/internal/backoffice/form"
	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/routing"
)

const modeSeparator = "+"

func (s *server) showProducts(c *requestContext) error {
	products, err := s.Catalogue.ListProducts(c.ctx)
	return c.renderSection("products", products, err)
}

func (s *server) newProductEditor() editor[catalogue.Product] {
	defaults := catalogue.Product{Modes: []routing.Mode{routing.ModeBus, routing.ModeTrain}, Active: true}
	return editor[catalogue.Product]{
		server:      s,
		section:     "products",
		subjectType: "product",
		loadItem:    newLoader(defaults, s.Catalogue.GetProduct),
		newForm:     newProductForm,
		saveItem:    s.Catalogue.SaveProduct,
		getName:     getProductName,
		deleteItem:  s.Catalogue.DeleteProduct,
	}
}

func newProductForm(product *catalogue.Product) *form.Form {
	modes := formatModes(product.Modes)
	productForm := form.New(
		form.BindText("name", form.WidgetText, &product.Name),
		form.BindString("code", form.WidgetText, &product.Code),
		form.BindChoice("area", form.WidgetRadio, &product.AreaID, form.ListOptions("area", areaIDs...)),
		form.BindChoice("modes", form.WidgetRadio, &modes, form.ListOptions("modes", "bus+train", "bus", "train")),
		form.BindInteger("priceJpy", &product.PriceJPY),
		form.BindBoolean("active", &product.Active).WithKey("onSale"),
	)
	productForm.AfterParse = func() { product.Modes = parseModes(modes) }
	return productForm
}

// getProductName includes the code, because the variants of a pass share their name.
func getProductName(product catalogue.Product) locale.Text {
	if product.Code == "" {
		return locale.Text{}
	}
	name := product.Name.WithFallback()
	return locale.Text{En: name.En + " (" + product.Code + ")", Ja: name.Ja + "（" + product.Code + "）"}
}

// formatModes returns the option value, and message key, of a product's sorted modes.
func formatModes(modes []routing.Mode) string {
	names := make([]string, len(modes))
	for index, mode := range modes {
		names[index] = string(mode)
	}
	return strings.Join(names, modeSeparator)
}

func parseModes(text string) []routing.Mode {
	var modes []routing.Mode
	for name := range strings.SplitSeq(text, modeSeparator) {
		modes = append(modes, routing.Mode(name))
	}
	return modes
}
