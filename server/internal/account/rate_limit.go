package account

import (
	"context"
	"encoding/binary"
	"errors"
	"net/netip"
	"time"

	"github.com/jackc/pgx/v5"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/postgres"
)

// ipv6NetworkBits is the prefix length that one subscriber controls.
const ipv6NetworkBits = 64

// rateLimit allows maxCount events in any period of length window.
type rateLimit struct {
	name     string
	maxCount int
	window   time.Duration
}

// The limits per client address are loose because all guests of a hotel share one.
var (
	resendLimit        = rateLimit{"codes per email per minute", 1, time.Minute}
	emailCodeLimit     = rateLimit{"codes per email per day", 10, 24 * time.Hour}
	emailAttemptLimit  = rateLimit{"failed attempts per email per day", 20, 24 * time.Hour}
	clientCodeLimit    = rateLimit{"codes per client address per hour", 1000, time.Hour}
	clientAttemptLimit = rateLimit{"failed attempts per client address per hour", 200, time.Hour}
)

// bucket counts the events of one email or client address against one limit.
type bucket struct {
	rateLimit
	hash []byte
}

func (i *CodeIssuer) getBucket(limit rateLimit, subject string) bucket {
	return bucket{rateLimit: limit, hash: i.computeHash(limit.name, subject)}
}

func getClientNetwork(address netip.Addr) string {
	if address.Is6() {
		return netip.PrefixFrom(address, ipv6NetworkBits).Masked().String()
	}
	return address.String()
}

// checkBuckets locks buckets until tx ends. If any is full, it returns apperror.ErrRateLimited with
// the time at which all have room. Callers list the client's bucket first, which prevents deadlock.
func checkBuckets(ctx context.Context, tx pgx.Tx, now time.Time, buckets []bucket) error {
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
			ORDER BY expires_at DESC OFFSET $3 LIMIT 1`, bucket.hash, now, bucket.maxCount-1).Scan(&retryAt)
		if err != nil && !errors.Is(err, pgx.ErrNoRows) {
			return err
		}
		if retryAt.After(latestRetryAt) {
			latestRetryAt = retryAt
			refusal = apperror.ErrRateLimited.WithRetryAt(retryAt).
				WithReason("%s must be at most %d", bucket.name, bucket.maxCount)
		}
	}
	return refusal
}

func insertEvents(ctx context.Context, querier postgres.Querier, now time.Time, buckets []bucket) error {
	return executePerBucket(ctx, querier, "INSERT INTO rate_limit_events (bucket, expires_at) VALUES ($1, $2)", now, buckets)
}

// deleteEvents undoes the insertEvents call that had the same now and buckets.
func deleteEvents(ctx context.Context, querier postgres.Querier, now time.Time, buckets []bucket) error {
	return executePerBucket(ctx, querier, "DELETE FROM rate_limit_events WHERE bucket = $1 AND expires_at = $2", now, buckets)
}

func executePerBucket(
	ctx context.Context, querier postgres.Querier, statement string, now time.Time, buckets []bucket,
) error {
	for _, bucket := range buckets {
		if _, err := querier.Exec(ctx, statement, bucket.hash, now.Add(bucket.window)); err != nil {
			return err
		}
	}
	return nil
}
