package faultrun

import (
	"context"
	"math/rand/v2"
	"net/http"
	"time"

	"github.com/google/uuid"

	"kinme.app/server/api"
	"kinme.app/server/internal/clock"
	"kinme.app/server/test/testshuttle"
)

const maxHeldBookings = 2

// runOperation makes a purchase, a refund or a booking.
func (c *client) runOperation(ctx context.Context, random *rand.Rand) error {
	switch percentile := random.IntN(100); {
	case percentile < 25:
		return c.bookRide(ctx, random)
	case percentile < 50 && len(c.refundablePaths) > 0:
		return c.refundItem(ctx)
	default:
		return c.buyItems(ctx, random)
	}
}

// getTravelDate returns a date that stays in the future if the run crosses midnight.
func (c *client) getTravelDate() clock.Date {
	return clock.DateOf(c.cluster.fixture.Clock.Now()).AddDays(2)
}

func (c *client) buyItems(ctx context.Context, random *rand.Rand) error {
	fixture := c.cluster.fixture
	body := api.OrderRequest{StartDate: c.getTravelDate(), Quantity: 1 + random.IntN(5)}
	if random.IntN(4) == 0 {
		body.PoiID, body.ExpectedTotalJpy = &fixture.POI.ID, body.Quantity*fixture.POI.TicketPriceJPY
	} else {
		body.ProductID, body.ExpectedTotalJpy = &fixture.Product.ID, body.Quantity*fixture.Product.PriceJPY
	}
	var result api.OrderResult
	request := call{
		method: http.MethodPost, path: "/orders", idempotencyKey: uuid.NewString(), body: body, result: &result,
	}
	status, err := c.sendUntilAnswered(ctx, request)
	c.statusByOrderKey[request.idempotencyKey] = status
	for _, pass := range result.Passes {
		c.refundablePaths = append(c.refundablePaths, "/passes/"+pass.ID.String())
	}
	for _, ticket := range result.Tickets {
		c.refundablePaths = append(c.refundablePaths, "/tickets/"+ticket.ID.String())
	}
	return err
}

func (c *client) refundItem(ctx context.Context) error {
	_, err := c.sendUntilAnswered(ctx, call{method: http.MethodPost, path: c.refundablePaths[0] + "/refund"})
	c.refundablePaths = c.refundablePaths[1:]
	c.refundCount++
	return err
}

// bookRide requests a ride within two hours that all clients compete for. A user at the booking
// limit first cancels the oldest booking.
func (c *client) bookRide(ctx context.Context, random *rand.Rand) error {
	if len(c.heldBookingIDs) == maxHeldBookings {
		cancellation := call{method: http.MethodDelete, path: "/shuttles/" + c.heldBookingIDs[0].String()}
		// A booking that was rejected answers 409.
		if status, err := c.sendUntilAnswered(ctx, cancellation); err != nil && status != http.StatusConflict {
			return err
		}
		c.heldBookingIDs = c.heldBookingIDs[1:]
	}
	body := map[string]any{
		"pickup":        testshuttle.Station,
		"dropoff":       testshuttle.Aquarium,
		"passengers":    1 + random.IntN(3),
		"requestedTime": c.getTravelDate().Start().Add(10*time.Hour + time.Duration(random.IntN(120))*time.Minute),
	}
	var booking api.ShuttleBooking
	_, err := c.sendUntilAnswered(ctx, call{
		method: http.MethodPost, path: "/shuttles", idempotencyKey: uuid.NewString(), body: body, result: &booking,
	})
	c.heldBookingIDs = append(c.heldBookingIDs, booking.ID)
	c.bookingCount++
	return err
}
