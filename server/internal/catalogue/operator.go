package catalogue

import (
	"cmp"
	"context"
	"fmt"
	"regexp"
	"strings"

	"golang.org/x/text/width"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/postgres"
	"kinme.app/server/internal/validation"
)

var (
	registrationNumberPattern = regexp.MustCompile(`^T\d{13}$`)
	separatorRemover          = strings.NewReplacer(" ", "", "-", "")
)

// Seller is the issuer of invoices.
type Seller struct {
	Name locale.Text `json:"name"`
	// RegistrationNumber is the qualified invoice issuer's number, T and 13 digits, or empty.
	RegistrationNumber string      `json:"registrationNumber"`
	Address            locale.Text `json:"address"`
	Phone              string      `json:"phone" validate:"max=30,singleline"`
	Email              string      `json:"email" validate:"omitempty,max=254,email"`
}

// Operator is the seller's details and the legal texts. It is zero until the operator saves it.
type Operator struct {
	Seller        Seller `json:"seller"`
	Terms         locale.Text
	PrivacyNotice locale.Text
	// CommerceNotice is the notice required by the Specified Commercial Transactions Act.
	CommerceNotice locale.Text
	// DataCredits credits the sources of catalogue data. The feeds carry their own attributions.
	DataCredits []locale.Text `json:"dataCredits" validate:"max=30"`
}

// GetOperator returns the operator's details as entered.
func (s *Service) GetOperator(ctx context.Context) (Operator, error) {
	return postgres.QueryOne[Operator](ctx, s.pool,
		`SELECT seller, terms, privacy_notice, commerce_notice, data_credits FROM operator_settings`)
}

// ReadSeller returns the seller for an invoice, with its texts in both languages.
func ReadSeller(ctx context.Context, querier postgres.Querier) (Seller, error) {
	var seller Seller
	err := querier.QueryRow(ctx, `SELECT seller FROM operator_settings`).Scan(&seller)
	seller.Name, seller.Address = seller.Name.WithFallback(), seller.Address.WithFallback()
	return seller, err
}

// SaveOperator replaces the operator's details. Only the seller's name is required.
func (s *Service) SaveOperator(ctx context.Context, operator Operator) error {
	operator = operator.normalize()
	if err := operator.validate(); err != nil {
		return err
	}
	return s.changeRow(ctx, `
		UPDATE operator_settings
		SET seller = $1, terms = $2, privacy_notice = $3, commerce_notice = $4, data_credits = $5`,
		operator.Seller, operator.Terms, operator.PrivacyNotice, operator.CommerceNotice, operator.DataCredits)
}

func (o Operator) normalize() Operator {
	credits := []locale.Text{}
	for _, credit := range o.DataCredits {
		if credit = trimText(credit); !credit.IsZero() {
			credits = append(credits, credit)
		}
	}
	return Operator{
		Seller: Seller{
			Name:               trimText(o.Seller.Name),
			RegistrationNumber: strings.ToUpper(separatorRemover.Replace(width.Fold.String(o.Seller.RegistrationNumber))),
			Address:            trimText(o.Seller.Address),
			Phone:              strings.TrimSpace(width.Fold.String(o.Seller.Phone)),
			Email:              strings.TrimSpace(o.Seller.Email),
		},
		Terms:          trimText(o.Terms),
		PrivacyNotice:  trimText(o.PrivacyNotice),
		CommerceNotice: trimText(o.CommerceNotice),
		DataCredits:    credits,
	}
}

func (o Operator) validate() error {
	if number := o.Seller.RegistrationNumber; number != "" && !registrationNumberPattern.MatchString(number) {
		return apperror.NewFieldError("seller.registrationNumber", "must be T and 13 digits, got %.40q", number)
	}
	for index, credit := range o.DataCredits {
		if err := validateNested(fmt.Sprintf("dataCredits[%d]", index), paragraphText(credit)); err != nil {
			return err
		}
	}
	return cmp.Or(
		validateName("seller.name", o.Seller.Name),
		validateNested("seller.address", lineText(o.Seller.Address)),
		validation.ValidateStruct(o),
		validateNested("terms", documentText(o.Terms)),
		validateNested("privacyNotice", documentText(o.PrivacyNotice)),
		validateNested("commerceNotice", documentText(o.CommerceNotice)),
	)
}
