package realtime

import (
	"cmp"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"strings"

	gtfsrt "github.com/MobilityData/gtfs-realtime-bindings/golang/gtfs"

	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/routing"
)

const maxAlertTextLength = 4000

// titleByEffect names an alert that has no header_text.
var titleByEffect = map[gtfsrt.Alert_Effect]locale.Text{
	gtfsrt.Alert_NO_SERVICE:         {En: "Service suspended", Ja: "運休"},
	gtfsrt.Alert_REDUCED_SERVICE:    {En: "Reduced service", Ja: "減便"},
	gtfsrt.Alert_SIGNIFICANT_DELAYS: {En: "Delays", Ja: "遅延"},
	gtfsrt.Alert_DETOUR:             {En: "Detour", Ja: "迂回運行"},
	gtfsrt.Alert_STOP_MOVED:         {En: "Stop moved", Ja: "のりば変更"},
}

var defaultAlertTitle = locale.Text{En: "Service notice", Ja: "運行情報"}

// convertAlert derives the id from the texts, so that identical alerts merge, and every replica
// gives an alert the same id.
func convertAlert(source *gtfsrt.Alert) routing.Alert {
	alert := routing.Alert{
		Title:       cmp.Or(convertText(source.GetHeaderText()), titleByEffect[source.GetEffect()], defaultAlertTitle),
		Description: convertText(source.GetDescriptionText()),
	}
	hash := sha256.Sum256(fmt.Appendf(nil, "%q %q", alert.Title, alert.Description))
	alert.ID = "feed-" + hex.EncodeToString(hash[:8])
	if address := convertText(source.GetUrl()).En; isHTTPURL(address) {
		alert.URL = address
	}
	for _, period := range source.GetActivePeriod() {
		alert.ActivePeriods = append(alert.ActivePeriods,
			routing.AlertPeriod{Start: convertTimestamp(period.GetStart()), End: convertTimestamp(period.GetEnd())})
	}
	return alert
}

// convertText takes a translation without a language as the feed's own, which is Japanese.
func convertText(source *gtfsrt.TranslatedString) locale.Text {
	var text locale.Text
	var untagged string
	for _, translation := range source.GetTranslation() {
		value := strings.ToValidUTF8(strings.TrimSpace(translation.GetText()), "\uFFFD")
		value = fmt.Sprintf("%.*s", maxAlertTextLength, value)
		switch language, _, _ := strings.Cut(strings.ToLower(translation.GetLanguage()), "-"); language {
		case "en":
			text.En = cmp.Or(text.En, value)
		case "ja", "jp":
			text.Ja = cmp.Or(text.Ja, value)
		case "":
			untagged = cmp.Or(untagged, value)
		}
	}
	return locale.Text{En: text.En, Ja: cmp.Or(text.Ja, untagged)}.WithFallback()
}
