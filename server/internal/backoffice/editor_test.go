package backoffice_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/google/go-cmp/cmp/cmpopts"

	"kinme.app/server/internal/admin"
	"kinme.app/server/internal/backoffice/form"
	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/routing"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/testcatalogue"
)

// newProductValues returns the form of testcatalogue.NewProduct with some values replaced.
func newProductValues(replacements form.Values) form.Values {
	values := form.Values{
		"name.ja": "伊豆ワイド", "name.en": "Izu Wide", "code": "wide",
		"area": "wide", "modes": "bus+train", "priceJpy": "4300", "active": "true",
	}
	maps.Copy(values, replacements)
	return values
}

func newProductFixture(t *testing.T) (client *browser, productPath string) {
	t.Helper()
	client = signInAdmin(t, apitest.NewServer(t))
	product := testcatalogue.SaveProduct(t, client.Catalogue, testcatalogue.NewProduct())
	return client, "/admin/products/" + product.ID.String()
}

func (b *browser) listProducts(t *testing.T) []catalogue.Product {
	t.Helper()
	products, err := b.Catalogue.ListProducts(t.Context())
	assert.NoError(t, err)
	return products
}

func TestProductFormCreatesProduct(t *testing.T) {
	t.Parallel()
	client, _ := newProductFixture(t)
	values := newProductValues(form.Values{"code": "wide-bus", "modes": "bus", "priceJpy": "３，２００"})

	result := client.followRedirect(t, client.postForm(t, "/admin/products/new", values))

	result.assertContains(t, "Saved.", "¥3,200")
	expected := testcatalogue.NewProduct()
	expected.Code, expected.Modes, expected.PriceJPY = "wide-bus", []routing.Mode{routing.ModeBus}, 3200
	assert.Equal(t, client.listProducts(t)[1], expected, cmpopts.IgnoreFields(expected, "ID"))
}

func TestOmittedCheckboxStopsSale(t *testing.T) {
	t.Parallel()
	client, productPath := newProductFixture(t)
	values := newProductValues(nil)
	delete(values, "active")

	client.postForm(t, productPath, values)

	assert.Equal(t, client.listProducts(t)[0].Active, false)
}

func TestInvalidFormKeepsTypedText(t *testing.T) {
	t.Parallel()
	client, productPath := newProductFixture(t)

	result := client.postForm(t, productPath, newProductValues(form.Values{"name.en": "Grand Pass", "priceJpy": "3.700"}))

	result.AssertStatus(t, http.StatusUnprocessableEntity)
	result.assertContains(t, `value="Grand Pass" aria-invalid="false"`, `value="3.700" aria-invalid="true"`)
}

func TestDomainRefusalNamesFieldInAdminLanguage(t *testing.T) {
	t.Parallel()
	client, _ := newProductFixture(t)

	result := client.postForm(t, "/admin/products/new?language=ja", newProductValues(nil))

	result.assertContains(t, `<a href="#field-code">商品コード</a>: ほかのパスと重複しないコード`)
}

func TestFormOpenedBeforeAnotherChangeIsNotSaved(t *testing.T) {
	t.Parallel()
	client, productPath := newProductFixture(t)
	outdatedValues := newProductValues(client.getPage(t, productPath).getHiddenValues())
	client.postForm(t, productPath, newProductValues(form.Values{"priceJpy": "4500"}))

	result := client.postForm(t, productPath, outdatedValues)

	result.AssertStatus(t, http.StatusConflict)
	assert.Equal(t, client.listProducts(t)[0].PriceJPY, 4500)
}

func TestOutdatedFormIsSavedOnSecondAttempt(t *testing.T) {
	t.Parallel()
	client, productPath := newProductFixture(t)
	warningPage := client.postForm(t, productPath, newProductValues(form.Values{"checksum": "outdated"}))

	result := client.postForm(t, productPath, newProductValues(warningPage.getHiddenValues()))

	result.AssertStatus(t, http.StatusSeeOther)
}

func TestUnsoldProductCanBeDeleted(t *testing.T) {
	t.Parallel()
	client, productPath := newProductFixture(t)

	client.postForm(t, productPath+"/delete", nil)

	assert.Equal(t, client.listProducts(t), nil)
}

func TestDeletingSoldProductExplainsAlternative(t *testing.T) {
	t.Parallel()
	sales := apitest.NewSalesFixture(t)
	sales.BuyPasses(t, "2027-05-01", 1)
	client := signInAdmin(t, sales.Server)

	result := client.postForm(t, "/admin/products/"+sales.Product.ID.String()+"/delete", nil)

	client.followRedirect(t, result).assertContains(t, "This pass has been sold, so it can't be deleted.")
}

func TestAuditLogRecordsWhoChangedWhat(t *testing.T) {
	t.Parallel()
	client, productPath := newProductFixture(t)

	client.postForm(t, productPath, newProductValues(form.Values{"priceJpy": "4,500"}))

	assert.Equal(t, client.listAuditEntries(t), []admin.AuditEntry{{
		CreatedAt:   client.Clock.Now(),
		AdminEmail:  adminEmail,
		Action:      "updated",
		SubjectType: "product",
		SubjectName: locale.Text{En: "Izu Wide (wide)", Ja: "伊豆ワイド（wide）"},
		Changes: []admin.Change{{
			Label:  locale.Text{En: "Price (yen, including tax)", Ja: "価格（円・税込）"},
			Before: locale.Text{En: "4300"},
			After:  locale.Text{En: "4500"},
		}},
	}}, cmpopts.IgnoreFields(admin.AuditEntry{}, "ID"))
}

func TestAuditPageShowsDeletion(t *testing.T) {
	t.Parallel()
	client, productPath := newProductFixture(t)

	client.postForm(t, productPath+"/delete", nil)

	client.getPage(t, "/admin/audit").assertContains(t, "Pass <small>Izu Wide (wide)</small>", ">Deleted</span>")
}

func TestSaveWithoutChangeAddsNoAuditEntry(t *testing.T) {
	t.Parallel()
	client, productPath := newProductFixture(t)

	client.postForm(t, productPath, newProductValues(nil)).AssertStatus(t, http.StatusSeeOther)

	assert.Equal(t, client.listAuditEntries(t), nil)
}
