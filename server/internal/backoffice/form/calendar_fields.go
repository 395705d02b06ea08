package form

import (
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/clock"
)

var rangeMarkReplacer = strings.NewReplacer("~", "-", "〜", "-")

// BindDate returns a field for a date, in which the zero Date is empty.
func BindDate(name string, target *clock.Date) *Field {
	return newField(name, WidgetDate, bindInput(name, target, parseDate, omitZero(clock.Date.String)))
}

// BindDates returns a field for a set of dates.
func BindDates(name string, target *[]clock.Date) *Field {
	parse := func(text string) ([]clock.Date, error) {
		dates, err := parseList(text, ",;、 \t\r\n", parseDate)
		slices.SortFunc(dates, clock.Date.DaysSince)
		return slices.Compact(dates), err
	}
	format := func(dates []clock.Date) string { return formatList(dates, clock.Date.String) }
	return newField(name, WidgetTextArea, bindInput(name, target, parse, format))
}

// BindTimeRange returns a field with an opening and a closing time.
func BindTimeRange(name string, opens, closes *clock.TimeOfDay) *Field {
	return newField(name, WidgetTime,
		bindInput(name+".opens", opens, parseTimeOfDay, clock.TimeOfDay.String).withLabel("opens"),
		bindInput(name+".closes", closes, parseTimeOfDay, clock.TimeOfDay.String).withLabel("closes"))
}

// BindWeeklyHours returns a field with the inputs NAME.monday to NAME.sunday. Each holds that
// weekday's periods, such as "9:00-12:00, 13:00-17:00".
func BindWeeklyHours(name string, target *[]catalogue.OpeningPeriod) *Field {
	field := newField(name, WidgetText)
	for dayIndex := range 7 {
		field.Inputs = append(field.Inputs, bindWeekday(name, (time.Monday+time.Weekday(dayIndex))%7, target))
	}
	return field
}

func bindWeekday(name string, weekday time.Weekday, target *[]catalogue.OpeningPeriod) *Input {
	isOnWeekday := func(period catalogue.OpeningPeriod) bool { return period.Weekday == weekday }
	parse := func(text string) ([]catalogue.OpeningPeriod, error) {
		periods, err := parseList(text, ",;、/\n", func(periodText string) (catalogue.OpeningPeriod, error) {
			return parsePeriod(weekday, periodText)
		})
		return append(slices.DeleteFunc(slices.Clone(*target), isOnWeekday), periods...), err
	}
	format := func(periods []catalogue.OpeningPeriod) string {
		var texts []string
		for _, period := range periods {
			if isOnWeekday(period) {
				texts = append(texts, fmt.Sprintf("%s-%s", period.Opens, period.Closes))
			}
		}
		slices.Sort(texts)
		return strings.Join(texts, ", ")
	}
	weekdayName := strings.ToLower(weekday.String())
	return bindInput(name+"."+weekdayName, target, parse, format).withLabel(weekdayName)
}

func parsePeriod(weekday time.Weekday, text string) (catalogue.OpeningPeriod, error) {
	opensText, closesText, _ := strings.Cut(rangeMarkReplacer.Replace(text), "-")
	opens, opensErr := parseTimeOfDay(opensText)
	closes, closesErr := parseTimeOfDay(closesText)
	return catalogue.OpeningPeriod{Weekday: weekday, Opens: opens, Closes: closes}, errors.Join(opensErr, closesErr)
}
