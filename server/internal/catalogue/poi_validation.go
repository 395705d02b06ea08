package catalogue

import (
	"cmp"
	"slices"
	"strings"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/validation"
)

// Validate returns the error with which SavePOI would refuse p. It names the first invalid field.
func (p POI) Validate() error {
	p = p.normalize()
	return cmp.Or(
		validateName("name", p.Name),
		validateNested("locality", lineText(p.Locality)),
		validateCategory(p.Category),
		validation.ValidateStruct(p),
		validateNested("description", paragraphText(p.Description)),
		validateNested("hours", paragraphText(p.Hours)),
		validateWeeklyHours(p.WeeklyHours),
		p.validateOffer(),
	)
}

// normalize returns p with trimmed texts and sorted, non-nil lists.
func (p POI) normalize() POI {
	p.Name, p.Locality = trimText(p.Name), trimText(p.Locality)
	p.Description, p.Hours = trimText(p.Description), trimText(p.Hours)
	p.Reading = strings.TrimSpace(p.Reading)

	p.WeeklyHours = append([]OpeningPeriod{}, p.WeeklyHours...)
	slices.SortFunc(p.WeeklyHours, func(a, b OpeningPeriod) int {
		return cmp.Or(cmp.Compare(a.Weekday, b.Weekday), cmp.Compare(a.Opens, b.Opens))
	})
	p.ClosedDates = append([]clock.Date{}, p.ClosedDates...)
	slices.SortFunc(p.ClosedDates, clock.Date.DaysSince)
	p.ClosedDates = slices.Compact(p.ClosedDates)

	if p.Discount != nil {
		p.Discount = &Discount{
			Code: strings.TrimSpace(p.Discount.Code), Text: trimText(p.Discount.Text), ValidUntil: p.Discount.ValidUntil,
		}
	}
	return p
}

func validateCategory(category POICategory) error {
	if !slices.Contains(POICategories, category) {
		return apperror.NewFieldError("category", "must be one of %v, got %.40q", POICategories, category)
	}
	return nil
}

func validateWeeklyHours(sortedPeriods []OpeningPeriod) error {
	for index, period := range sortedPeriods {
		if period.Closes <= period.Opens {
			return apperror.NewFieldError("weeklyHours", "must close after opening, got %s to %s on %s",
				period.Opens, period.Closes, period.Weekday)
		}
		if index == 0 {
			continue
		}
		if previous := sortedPeriods[index-1]; previous.Weekday == period.Weekday && previous.Closes > period.Opens {
			return apperror.NewFieldError("weeklyHours", "must not overlap, but two periods on %s do", period.Weekday)
		}
	}
	return nil
}

func (p POI) validateOffer() error {
	switch {
	case p.Kind == POIKindTicket && p.TicketPriceJPY == 0:
		return apperror.NewFieldError("ticketPriceJpy", "is required for kind ticket")
	case p.Kind != POIKindTicket && p.TicketPriceJPY != 0:
		return apperror.NewFieldError("ticketPriceJpy", "must be empty for kind %s", p.Kind)
	case p.Kind == POIKindDiscount && p.Discount == nil:
		return apperror.NewFieldError("discount.code", "is required for kind discount")
	case p.Kind != POIKindDiscount && p.Discount != nil:
		return apperror.NewFieldError("discount.code", "must be empty for kind %s", p.Kind)
	case p.Discount != nil:
		return validateName("discount.text", p.Discount.Text)
	default:
		return nil
	}
}
