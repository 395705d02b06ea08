package catalogue_test

import (
	"strings"
	"testing"

	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/locale"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/testcatalogue"
)

func TestRegistrationNumberIsNormalized(t *testing.T) {
	t.Parallel()
	fixture, operator := newFixture(t), testcatalogue.NewOperator()
	operator.Seller.RegistrationNumber = "ｔ１－２３４５－６７８９　０１２３"

	assert.NoError(t, fixture.service.SaveOperator(t.Context(), operator))

	seller, err := catalogue.ReadSeller(t.Context(), fixture.pool)
	assert.NoError(t, err)
	assert.Equal(t, seller.RegistrationNumber, "T1234567890123")
}

func TestSaveOperatorNamesInvalidField(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	for expectedField, change := range map[string]func(*catalogue.Operator){
		"seller.name":               func(o *catalogue.Operator) { o.Seller.Name = locale.Text{} },
		"seller.registrationNumber": func(o *catalogue.Operator) { o.Seller.RegistrationNumber = "T123" },
		"seller.email":              func(o *catalogue.Operator) { o.Seller.Email = "support" },
		"terms.en":                  func(o *catalogue.Operator) { o.Terms.En = strings.Repeat("a", 50_001) },
		"dataCredits[0].ja":         func(o *catalogue.Operator) { o.DataCredits = []locale.Text{{Ja: "a\x00"}} },
	} {
		operator := testcatalogue.NewOperator()
		change(&operator)

		assert.FieldError(t, fixture.service.SaveOperator(t.Context(), operator), expectedField)
	}
}
