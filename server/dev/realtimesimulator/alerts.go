package realtimesimulator

import (
	"strings"

	gtfsrt "github.com/MobilityData/gtfs-realtime-bindings/golang/gtfs"

	"kinme.app/server/internal/transit/gtfs"
)

// createAlerts returns one alert on the lines to Cape Irozaki, or none if feed has no such line.
func createAlerts(feed *gtfs.Feed) []*gtfsrt.FeedEntity {
	alert := &gtfsrt.Alert{
		Cause:      gtfsrt.Alert_CONSTRUCTION.Enum(),
		Effect:     gtfsrt.Alert_OTHER_EFFECT.Enum(),
		HeaderText: createTranslatedString("Roadworks near Cape Irozaki", "石廊崎付近で道路工事"),
		DescriptionText: createTranslatedString(
			"Traffic is down to one lane near the cape, so buses may run a few minutes late. This is a sample alert.",
			"岬の手前で片側交互通行のため、バスが数分遅れる場合があります。これはサンプルの運行情報です。",
		),
	}
	for _, route := range feed.Routes {
		if strings.Contains(route.LongName.Ja, "石廊崎") {
			alert.InformedEntity = append(alert.InformedEntity, &gtfsrt.EntitySelector{RouteId: new(route.ID)})
		}
	}
	if len(alert.InformedEntity) == 0 {
		return nil
	}
	return []*gtfsrt.FeedEntity{{Id: new("irozaki-roadworks"), Alert: alert}}
}

func createTranslatedString(english, japanese string) *gtfsrt.TranslatedString {
	return &gtfsrt.TranslatedString{Translation: []*gtfsrt.TranslatedString_Translation{
		{Language: new("en"), Text: &english},
		{Language: new("ja"), Text: &japanese},
	}}
}
