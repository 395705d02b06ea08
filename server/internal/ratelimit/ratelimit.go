// Package ratelimit counts events in PostgreSQL, so a limit holds across replicas.
package ratelimit

import (
	"context"
	"encoding/binary"
	"errors"
	"net/netip"
	"time"

	"github.com/jackc/pgx/v5"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/keyedhash"
	"kinme.app/server/internal/postgres"
)

// ipv6NetworkBits is the length of the prefix that one subscriber controls.
const ipv6NetworkBits = 64

// Limit allows MaxCount events in any period of length Window.
type Limit struct {
	Name     string
	MaxCount int
	Window   time.Duration
}

// Bucket counts one subject's events against one limit.
type Bucket struct {
	limit Limit
	hash  []byte
}

// GetBucket returns the bucket of subject, which is stored only as a hash.
func (l Limit) GetBucket(hasher keyedhash.Hasher, subject string) Bucket {
	return Bucket{limit: l, hash: hasher.ComputeHash(l.Name, subject)}
}

// GetClientBucket returns the bucket of an IPv4 address, or of an IPv6 address's /64 network.
func (l Limit) GetClientBucket(hasher keyedhash.Hasher, address netip.Addr) Bucket {
	if address.Is6() {
		address = netip.PrefixFrom(address, ipv6NetworkBits).Masked().Addr()
	}
	return l.GetBucket(hasher, address.String())
}

// CheckBuckets locks buckets until tx ends. If any is full, it returns apperror.ErrRateLimited with
// the time at which all have capacity. To prevent deadlock, list limits in a fixed order.
func CheckBuckets(ctx context.Context, tx pgx.Tx, now time.Time, buckets ...Bucket) error {
	var refusal error
	var latestRetryAt time.Time
	for _, bucket := range buckets {
		lockID := int64(binary.BigEndian.Uint64(bucket.hash))
		if _, err := tx.Exec(ctx, "SELECT pg_advisory_xact_lock($1)", lockID); err != nil {
			return err
		}
		var retryAt time.Time
		err := tx.QueryRow(ctx, `
			SELECT expires_at FROM rate_limit_events WHERE bucket = $1 AND expires_at > $2
			ORDER BY expires_at DESC OFFSET $3 LIMIT 1`, bucket.hash, now, bucket.limit.MaxCount-1).Scan(&retryAt)
		if err != nil && !errors.Is(err, pgx.ErrNoRows) {
			return err
		}
		if retryAt.After(latestRetryAt) {
			latestRetryAt = retryAt
			refusal = apperror.ErrRateLimited.WithRetryAt(retryAt).
				WithReason("%s must be at most %d", bucket.limit.Name, bucket.limit.MaxCount)
		}
	}
	return refusal
}

// AdmitEvent adds an event to each bucket, unless CheckBuckets refuses it.
func AdmitEvent(ctx context.Context, tx pgx.Tx, now time.Time, buckets ...Bucket) error {
	if err := CheckBuckets(ctx, tx, now, buckets...); err != nil {
		return err
	}
	return AddEvent(ctx, tx, now, buckets...)
}

// AddEvent adds an event to each bucket.
func AddEvent(ctx context.Context, querier postgres.Querier, now time.Time, buckets ...Bucket) error {
	const statement = "INSERT INTO rate_limit_events (bucket, expires_at) VALUES ($1, $2)"
	return executePerBucket(ctx, querier, statement, now, buckets)
}

// RemoveEvent removes from each bucket the event that was added at addedAt.
func RemoveEvent(ctx context.Context, querier postgres.Querier, addedAt time.Time, buckets ...Bucket) error {
	const statement = "DELETE FROM rate_limit_events WHERE bucket = $1 AND expires_at = $2"
	return executePerBucket(ctx, querier, statement, addedAt, buckets)
}

// DeleteExpiredEvents deletes the events that no limit counts any more.
func DeleteExpiredEvents(ctx context.Context, querier postgres.Querier, now time.Time) error {
	_, err := querier.Exec(ctx, "DELETE FROM rate_limit_events WHERE expires_at <= $1", now)
	return err
}

func executePerBucket(
	ctx context.Context, querier postgres.Querier, statement string, eventTime time.Time, buckets []Bucket,
) error {
	for _, bucket := range buckets {
		if _, err := querier.Exec(ctx, statement, bucket.hash, eventTime.Add(bucket.limit.Window)); err != nil {
			return err
		}
	}
	return nil
}
