package faultrun

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"math/rand/v2"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"kinme.app/server/test/fakepayment"
)

const (
	clientCount = 16
	retryDelay  = 20 * time.Millisecond
)

// client is one user's app. It runs one operation at a time, and remembers what it was told.
type client struct {
	cluster *cluster
	token   string

	statusByOrderKey map[string]int
	refundablePaths  []string
	refundCount      int
	heldBookingIDs   []uuid.UUID
	bookingCount     int
}

type call struct {
	method, path, idempotencyKey string
	body, result                 any
}

// createClients signs the users in. Every charge to the first user's card is declined.
func createClients(t *testing.T, cluster *cluster) []*client {
	t.Helper()
	clients := make([]*client, clientCount)
	for index := range clients {
		buyer := cluster.fixture.CreateBuyer(t, fmt.Sprintf("buyer%d@example.com", index))
		if index == 0 {
			card := cluster.gateway.NewTestCard()
			card.Number = fakepayment.DeclinedCardNumber
			buyer.SaveCard(t, card)
		}
		clients[index] = &client{cluster: cluster, token: buyer.Token, statusByOrderKey: map[string]int{}}
	}
	return clients
}

// sendUntilAnswered repeats request on a random server after a lost connection or a 5xx status, as
// the app does. Any refusal other than a decline is an error.
func (c *client) sendUntilAnswered(ctx context.Context, request call) (status int, err error) {
	for ; ctx.Err() == nil; time.Sleep(retryDelay) {
		baseURL := c.cluster.processes[rand.IntN(len(c.cluster.processes))].baseURL.Load()
		if baseURL == nil {
			continue
		}
		status, err = c.sendRequest(ctx, *baseURL, request)
		switch {
		case err != nil || status >= http.StatusInternalServerError:
			c.cluster.retryCount.Add(1)
		case status >= http.StatusBadRequest && status != http.StatusPaymentRequired:
			return status, fmt.Errorf("%s %s: unexpected status %d", request.method, request.path, status)
		default:
			return status, nil
		}
	}
	return 0, fmt.Errorf("%s %s: last status %d: %w", request.method, request.path, status, ctx.Err())
}

func (c *client) sendRequest(ctx context.Context, baseURL string, request call) (status int, err error) {
	body, err := json.Marshal(request.body)
	if err != nil {
		return 0, err
	}
	httpRequest, err := http.NewRequestWithContext(ctx, request.method, baseURL+request.path, bytes.NewReader(body))
	if err != nil {
		return 0, err
	}
	httpRequest.Header = http.Header{"Authorization": {"Bearer " + c.token}, "Idempotency-Key": {request.idempotencyKey}}
	response, err := http.DefaultClient.Do(httpRequest)
	if err != nil {
		return 0, err
	}
	defer response.Body.Close()
	if request.result == nil {
		return response.StatusCode, nil
	}
	return response.StatusCode, json.NewDecoder(response.Body).Decode(request.result)
}
