package faultrun

import (
	"net/http"
	"testing"

	"kinme.app/server/internal/postgres"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/fakepayment"
)

// orderAmounts is one order's money, by each record of it in the database.
type orderAmounts struct {
	PaidJPY, ItemsJPY, InvoicedJPY int
	VoidedItemsJPY, CreditedJPY    int
}

type orderRow struct {
	orderAmounts
	ID, IdempotencyKey string
}

func queryRows[T any](t *testing.T, cluster *cluster, sql string) []T {
	t.Helper()
	rows, err := postgres.QueryRows[T](t.Context(), cluster.fixture.Pool, sql)
	assert.NoError(t, err)
	return rows
}

func listOrders(t *testing.T, cluster *cluster) []orderRow {
	t.Helper()
	return queryRows[orderRow](t, cluster, `
		SELECT id::text, idempotency_key, CASE status WHEN 'failed' THEN 0 ELSE quantity * price_jpy END AS paid_jpy,
			items.*, documents.*
		FROM orders, LATERAL (
			SELECT coalesce(sum(price_jpy), 0) AS items_jpy,
				coalesce(sum(price_jpy) FILTER (WHERE refunded_at IS NOT NULL), 0) AS voided_items_jpy
			FROM issued_items WHERE order_id = orders.id
		) AS items, LATERAL (
			SELECT coalesce(sum(total_jpy) FILTER (WHERE kind = 'invoice'), 0) AS invoiced_jpy,
				coalesce(-sum(total_jpy) FILTER (WHERE kind = 'credit_note'), 0) AS credited_jpy
			FROM invoices WHERE order_id = orders.id
		) AS documents`)
}

// assertLedgerMatchesOrders finds a repeated charge, a charge without its items or invoice, an item
// without a charge, and a refund that differs from the voided items or the credit notes.
func assertLedgerMatchesOrders(t *testing.T, cluster *cluster) {
	t.Helper()
	expected := map[string]orderAmounts{}
	for _, charge := range cluster.gateway.ListCharges() {
		assert.Equal(t, charge.RequestCount, 1)
		if charge.Status == fakepayment.StatusApproved {
			expected[charge.OrderID] = orderAmounts{
				PaidJPY: charge.AmountJPY, ItemsJPY: charge.AmountJPY, InvoicedJPY: charge.AmountJPY,
				VoidedItemsJPY: charge.RefundedJPY, CreditedJPY: charge.RefundedJPY,
			}
		}
	}
	actual := map[string]orderAmounts{}
	for _, order := range listOrders(t, cluster) {
		if order.orderAmounts != (orderAmounts{}) {
			actual[order.ID] = order.orderAmounts
		}
	}
	assert.Equal(t, actual, expected)
}

// assertResponsesMatchDatabase finds a retry that made a second row, an acknowledged operation that
// is lost, and a definite answer that later changed.
func assertResponsesMatchDatabase(t *testing.T, cluster *cluster, clients []*client) {
	t.Helper()
	isPaidByKey := map[string]bool{}
	for _, order := range listOrders(t, cluster) {
		isPaidByKey[order.IdempotencyKey] = order.PaidJPY > 0
	}
	type rowCounts struct{ OrderCount, RefundCount, BookingCount int }
	var expected rowCounts
	for _, client := range clients {
		expected.OrderCount += len(client.statusByOrderKey)
		expected.RefundCount += client.refundCount
		expected.BookingCount += client.bookingCount
		for key, status := range client.statusByOrderKey {
			if status != http.StatusAccepted && isPaidByKey[key] != (status == http.StatusCreated) {
				t.Errorf("the order with key %s answered %d, but paid = %t", key, status, isPaidByKey[key])
			}
		}
	}
	actual := queryRows[rowCounts](t, cluster, `
		SELECT (SELECT count(*) FROM orders) AS order_count, (SELECT count(*) FROM refunds) AS refund_count,
			(SELECT count(*) FROM shuttle_bookings) AS booking_count`)
	assert.Equal(t, actual[0], expected)
}

func assertNoInvoiceNumberGap(t *testing.T, cluster *cluster) {
	t.Helper()
	yearsWithGap := queryRows[struct{ Year string }](t, cluster, `
		SELECT split_part(number, '-', 1) AS year FROM invoices
		GROUP BY 1 HAVING max(split_part(number, '-', 2)::integer) <> count(DISTINCT number)`)
	assert.Equal(t, yearsWithGap, nil)
}

// assertNoOverbooking counts the passengers on board after each confirmed pickup.
func assertNoOverbooking(t *testing.T, cluster *cluster) {
	t.Helper()
	overbookedPickups := queryRows[struct{ ID string }](t, cluster, `
		SELECT booking.id::text
		FROM shuttle_bookings AS booking JOIN shuttle_vehicles AS vehicle ON vehicle.id = booking.vehicle_id
		WHERE booking.status = 'confirmed' AND vehicle.seat_count < (
			SELECT sum(passenger_count) FROM shuttle_bookings
			WHERE status = 'confirmed' AND vehicle_id = vehicle.id
				AND pickup_time <= booking.pickup_time AND dropoff_time > booking.pickup_time
		)`)
	assert.Equal(t, overbookedPickups, nil)
}

func logSummary(t *testing.T, cluster *cluster) {
	t.Helper()
	t.Logf("seed %d: %d kills, %d cut connections, %d dropped gateway requests, %d dropped replies, %d retries",
		*seed, cluster.killCount, cluster.cutConnectionCount,
		cluster.gateway.droppedRequestCount.Load(), cluster.gateway.droppedReplyCount.Load(), cluster.retryCount.Load())
	for _, row := range queryRows[struct{ Line string }](t, cluster, `
		SELECT format('%s orders %s', count(*), status) AS line FROM orders GROUP BY status
		UNION ALL SELECT format('%s items issued', count(*)) FROM issued_items
		UNION ALL SELECT format('%s of kind %s, totalling ¥%s', count(*), kind, sum(total_jpy)) FROM invoices GROUP BY kind
		UNION ALL SELECT format('%s bookings %s', count(*), status) FROM shuttle_bookings GROUP BY status`) {
		t.Log(row.Line)
	}
}
