package fakepayment

import (
	_ "embed"
	"html/template"
	"net/http"
	"strings"
	"time"

	"github.com/go-playground/validator/v10"
	"golang.org/x/text/width"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/locale"
)

//go:embed card_form.html
var cardFormSource string

var (
	cardFormTemplate = template.Must(template.New("card form").Parse(cardFormSource))
	fieldValidator   = validator.New()
	separatorRemover = strings.NewReplacer(" ", "", "-", "", "/", "")
)

type formField struct {
	Value     string
	IsInvalid bool
}

// formText is one text in the session's language and in the other language.
type formText struct {
	Primary, Secondary string
}

type cardFormPage struct {
	Language               locale.Language
	ReturnURL              string
	IsCompleted, IsExpired bool
	Number, Expiry, CVC    formField
}

// OrderText puts the session's language first.
func (p cardFormPage) OrderText(english, japanese string) formText {
	if p.Language == locale.Japanese {
		return formText{Primary: japanese, Secondary: english}
	}
	return formText{Primary: english, Secondary: japanese}
}

func (g *Gateway) serveCardForm(writer http.ResponseWriter, request *http.Request) {
	sessionID, now := request.PathValue("id"), g.options.Clock.Now()
	session, _ := g.findVaultSession(sessionID)
	page := cardFormPage{Language: session.Language, ReturnURL: session.ReturnURL}
	status := http.StatusOK
	switch {
	case session.vaultID != "":
		page.IsCompleted = true
	case !now.Before(session.expiresAt):
		page.IsExpired, status = true, http.StatusNotFound
	case request.Method == http.MethodPost:
		if card, isValid := page.readCard(request, now); isValid {
			g.CompleteVaultSession(sessionID, card)
			page.IsCompleted = true
		}
	}
	writer.Header().Set("Content-Type", "text/html; charset=utf-8")
	writer.Header().Set("Cache-Control", "no-store")
	writer.WriteHeader(status)
	_ = cardFormTemplate.Execute(writer, page) // A write fails only when the client is gone.
}

// readCard copies the submitted fields into the page and marks the invalid ones.
func (p *cardFormPage) readCard(request *http.Request, now time.Time) (card Card, isValid bool) {
	getDigits := func(name string) string {
		return separatorRemover.Replace(width.Fold.String(request.PostFormValue(name)))
	}
	numberErr := fieldValidator.Var(getDigits("number"), "number,credit_card")
	cvcErr := fieldValidator.Var(getDigits("cvc"), "number,min=3,max=4")
	lastMonth, expiryErr := time.ParseInLocation("0106", getDigits("expiry"), clock.Tokyo)
	isExpired := !now.Before(lastMonth.AddDate(0, 1, 0))

	p.Number = formField{Value: request.PostFormValue("number"), IsInvalid: numberErr != nil}
	p.Expiry = formField{Value: request.PostFormValue("expiry"), IsInvalid: expiryErr != nil || isExpired}
	p.CVC = formField{Value: request.PostFormValue("cvc"), IsInvalid: cvcErr != nil}
	card = Card{Number: getDigits("number"), ExpMonth: int(lastMonth.Month()), ExpYear: lastMonth.Year()}
	return card, !p.Number.IsInvalid && !p.Expiry.IsInvalid && !p.CVC.IsInvalid
}
