package journey

import (
	"context"
	"slices"

	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/locale"
)

// GetOperator returns the operator's details. Its DataCredits are the feeds' attributions followed
// by the operator's own credits, each once and in both languages.
func (s *Service) GetOperator(ctx context.Context) (catalogue.Operator, error) {
	operator, err := s.catalogue.GetOperator(ctx)
	var credits []locale.Text
	addCredit := func(credit locale.Text) {
		if credit = credit.WithFallback(); !credit.IsZero() && !slices.Contains(credits, credit) {
			credits = append(credits, credit)
		}
	}
	for _, feed := range s.routing.ListFeedStatuses() {
		addCredit(feed.Attribution)
	}
	for _, credit := range operator.DataCredits {
		addCredit(credit)
	}
	operator.DataCredits = credits
	return operator, err
}
