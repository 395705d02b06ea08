package pages

import (
	"fmt"
	"slices"
	"time"

	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/ticket"
)

// shortIDByteCount is how many of an id's last bytes tell the items of one party apart.
const shortIDByteCount = 4

var (
	bannerByStatus = map[ticket.Status]banner{
		ticket.StatusActive:   {severitySuccess, locale.Text{Ja: "有効", En: "Active"}},
		ticket.StatusUpcoming: {severityWarning, locale.Text{Ja: "利用開始前", En: "Not valid yet"}},
		ticket.StatusUsed:     {severityWarning, locale.Text{Ja: "使用済み", En: "Used"}},
		ticket.StatusExpired:  {severityDanger, locale.Text{Ja: "期限切れ", En: "Expired"}},
		ticket.StatusRefunded: {severityDanger, locale.Text{Ja: "払い戻し済み", En: "Refunded"}},
	}
	nameByAreaID = map[catalogue.AreaID]locale.Text{
		catalogue.AreaEast: {Ja: "東伊豆", En: "East Izu"},
		catalogue.AreaWide: {Ja: "伊豆全域", En: "All of Izu"},
	}
)

// RenderVerification renders the status of item at now, for staff who scan its QR code.
func RenderVerification(item ticket.Item, now time.Time) ([]byte, error) {
	content := page{Banner: bannerByStatus[item.GetStatus(now)], Heading: item.Name}
	if item.Kind == ticket.KindPass {
		content.addField("エリア", "Area", nameByAreaID[item.AreaID])
		content.addField("乗り物", "Transport", describeModes(item.Modes))
		content.addField("開始日", "First day", locale.FormatDate(item.FirstDate))
		content.addField("最終日", "Last day", locale.FormatDate(item.LastDate))
	} else {
		content.addField("入場日", "Visit date", locale.FormatDate(item.FirstDate))
	}
	if item.UsedAt != nil {
		content.addField("使用日時", "Time of use", formatTime(*item.UsedAt))
	}
	shortID := fmt.Sprintf("%X", item.ID[len(item.ID)-shortIDByteCount:])
	content.addField("券番号", "Number", locale.Text{Ja: shortID, En: shortID})
	content.addField("確認日時", "Checked at", formatTime(now))
	return renderPage(content)
}

// RenderUnknownToken renders the page for a token that is malformed, forged or unknown.
func RenderUnknownToken() ([]byte, error) {
	return renderPage(page{
		Banner: banner{severityDanger, locale.Text{Ja: "無効なコード", En: "Code not recognised"}},
		Message: locale.Text{
			Ja: "該当するパス・チケットがありません。アプリをオンラインで開き直してから、もう一度読み取ってください。",
			En: "No pass or ticket has this code. Reopen the app with a connection, then scan it again.",
		},
	})
}

func (p *page) addField(japaneseLabel, englishLabel string, value locale.Text) {
	p.Fields = append(p.Fields, field{Label: locale.Text{Ja: japaneseLabel, En: englishLabel}, Value: value})
}

func describeModes(modes []routing.Mode) locale.Text {
	switch {
	case !slices.Contains(modes, routing.ModeBus):
		return locale.Text{Ja: "電車のみ", En: "Train only"}
	case !slices.Contains(modes, routing.ModeTrain):
		return locale.Text{Ja: "バスのみ", En: "Bus only"}
	default:
		return locale.Text{Ja: "電車・バス", En: "Train and bus"}
	}
}

func formatTime(instant time.Time) locale.Text {
	instant = instant.In(clock.Tokyo)
	return locale.Text{Ja: instant.Format("1月2日 15:04"), En: instant.Format("2 Jan, 15:04") + " Japan time"}
}
