// Package pages renders the API's HTML pages. Each shows Japanese and English together, loads
// nothing else, and holds no personal data.
package pages

import (
	"bytes"
	"crypto/sha256"
	_ "embed"
	"encoding/base64"
	"html/template"

	"kinme.app/server/internal/locale"
)

var (
	//go:embed page.html
	pageSource string
	//go:embed page.css
	styleSheet string

	styleSheetHash = sha256.Sum256([]byte(styleSheet))
	pageTemplate   = template.Must(template.New("page").Funcs(template.FuncMap{
		"getStyleSheet": func() template.CSS { return template.CSS(styleSheet) },
	}).Parse(pageSource))
)

// ContentSecurityPolicy allows the pages' inline style sheet and nothing else.
var ContentSecurityPolicy = "default-src 'none'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'; " +
	"style-src 'sha256-" + base64.StdEncoding.EncodeToString(styleSheetHash[:]) + "'"

// severity selects a banner's colour and icon.
type severity string

const (
	severitySuccess severity = "success"
	severityWarning severity = "warning"
	severityDanger  severity = "danger"
	severityInfo    severity = "info"
)

type banner struct {
	Severity severity
	Title    locale.Text
}

type field struct {
	Label, Value locale.Text
}

type page struct {
	Banner  banner
	Message locale.Text
	Heading locale.Text
	Fields  []field
}

// RenderCardFormReturn renders the page at which the gateway's card form ends.
func RenderCardFormReturn() ([]byte, error) {
	return renderPage(page{
		Banner: banner{severityInfo, locale.Text{Ja: "アプリにお戻りください", En: "Return to the app"}},
		Message: locale.Text{
			Ja: "この画面を閉じて、Kinmeアプリでカードの登録結果をご確認ください。",
			En: "Close this page. The Kinme app shows whether your card was saved.",
		},
	})
}

func renderPage(content page) ([]byte, error) {
	var body bytes.Buffer
	err := pageTemplate.Execute(&body, content)
	return body.Bytes(), err
}
