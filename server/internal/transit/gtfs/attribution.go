package gtfs

import (
	"strings"

	"kinme.app/server/internal/locale"
)

// GetAttribution returns the names to credit, joined: those of attributions.txt, or else the
// publisher's, or else the agencies'.
func (f *Feed) GetAttribution() locale.Text {
	names := f.Attributions
	if len(names) == 0 {
		if !f.Publisher.IsZero() {
			return f.Publisher
		}
		for _, agency := range f.Agencies {
			names = append(names, agency.Name)
		}
	}
	var english, japanese []string
	for _, name := range names {
		english = append(english, name.En)
		japanese = append(japanese, name.Ja)
	}
	return locale.Text{En: strings.Join(english, ", "), Ja: strings.Join(japanese, "、")}
}
