package fakepayment

import (
	"crypto/rand"
	"net/http"
	"strings"
	"time"

	"kinme.app/server/internal/locale"
)

const (
	// TestCardNumber is the card that the dev server documents.
	TestCardNumber = "4242424242424242"
	// DeclinedCardNumber can be saved, and every charge to it is declined.
	DeclinedCardNumber = "4000000000000002"

	declinedVaultPrefix = "vault_declined_"
	formLifetime        = time.Hour
)

// Card is what a cardholder enters in the form.
type Card struct {
	Number   string
	ExpMonth int
	ExpYear  int
}

type vaultSession struct {
	ReturnURL string          `json:"returnUrl" validate:"http_url"`
	Language  locale.Language `json:"language"  validate:"oneof=en ja"`

	expiresAt time.Time
	// vaultID and card are set when the form is completed.
	vaultID string
	card    Card
}

// NewTestCard returns the test card, which expires in December three years from now.
func (g *Gateway) NewTestCard() Card {
	return Card{Number: TestCardNumber, ExpMonth: 12, ExpYear: g.options.Clock.Now().Year() + 3}
}

// CompleteVaultSession stores card as if the cardholder had submitted the session's form.
func (g *Gateway) CompleteVaultSession(sessionID string, card Card) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	session, exists := g.sessionsByID[sessionID]
	if !exists || session.vaultID != "" {
		return
	}
	session.card, session.vaultID = card, "vault_"+rand.Text()
	if card.Number == DeclinedCardNumber {
		session.vaultID = declinedVaultPrefix + rand.Text()
	}
	g.sessionsByID[sessionID] = session
}

// ListStoredCards returns the cards whose vaults have not been deleted, in no order.
func (g *Gateway) ListStoredCards() []Card {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	var cards []Card
	for _, session := range g.sessionsByID {
		if session.vaultID != "" && !g.deletedVaultIDs[session.vaultID] {
			cards = append(cards, session.card)
		}
	}
	return cards
}

// isChargeable accepts an unknown vaultID, so a saved card survives a restart of the dev server.
// The caller holds the mutex.
func (g *Gateway) isChargeable(vaultID string) bool {
	return !g.deletedVaultIDs[vaultID] && !strings.HasPrefix(vaultID, declinedVaultPrefix)
}

func (g *Gateway) findVaultSession(sessionID string) (vaultSession, bool) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	session, exists := g.sessionsByID[sessionID]
	return session, exists
}

func (g *Gateway) createVaultSession(writer http.ResponseWriter, request *http.Request) {
	session := vaultSession{expiresAt: g.options.Clock.Now().Add(formLifetime)}
	if !decodeBody(writer, request, &session) {
		return
	}
	sessionID := "vs_" + rand.Text()
	g.mutex.Lock()
	g.sessionsByID[sessionID] = session
	g.mutex.Unlock()
	writeJSON(writer, map[string]any{"id": sessionID, "formUrl": g.options.BaseURL + "/forms/" + sessionID})
}

func (g *Gateway) getVaultSession(writer http.ResponseWriter, request *http.Request) {
	session, exists := g.findVaultSession(request.PathValue("id"))
	switch {
	case !exists:
		http.NotFound(writer, request)
	case session.vaultID == "":
		writeJSON(writer, map[string]any{"status": "pending"})
	default:
		number := session.card.Number
		writeJSON(writer, map[string]any{
			"status":    "completed",
			"vaultId":   session.vaultID,
			"cardBrand": getCardBrand(number),
			"last4":     number[len(number)-4:],
			"expMonth":  session.card.ExpMonth,
			"expYear":   session.card.ExpYear,
		})
	}
}

func (g *Gateway) deleteVault(writer http.ResponseWriter, request *http.Request) {
	g.mutex.Lock()
	g.deletedVaultIDs[request.PathValue("id")] = true
	g.mutex.Unlock()
	writer.WriteHeader(http.StatusNoContent)
}

func getCardBrand(number string) string {
	switch {
	case strings.HasPrefix(number, "4"):
		return "Visa"
	case strings.HasPrefix(number, "35"):
		return "JCB"
	case strings.HasPrefix(number, "3"):
		return "American Express"
	default:
		return "Mastercard"
	}
}
