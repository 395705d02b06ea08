package account

import (
	"cmp"
	"context"
	"crypto/subtle"
	"errors"
	"net/netip"
	"regexp"
	"strings"

	"github.com/jackc/pgx/v5"
	"golang.org/x/text/width"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/postgres"
	"kinme.app/server/internal/ratelimit"
)

// ErrCodeInvalid does not say why a code was refused.
var ErrCodeInvalid = apperror.New(apperror.CodeCodeInvalid, "the code is incorrect, expired or already used")

var codePattern = regexp.MustCompile(`^\d{6}$`)

// CodeAttempt is a code as the user typed it. Its digits may be full-width, and spaces are ignored.
type CodeAttempt struct {
	Email         string
	Code          string
	ClientAddress netip.Addr
}

type codeRow struct {
	CodeHash []byte
	Language locale.Language
}

// RedeemCode deletes a matching code and calls onRedeem in the same transaction, so the code stays
// valid if onRedeem fails. It returns ErrCodeInvalid for any other code.
func (i *CodeIssuer) RedeemCode(
	ctx context.Context, attempt CodeAttempt, onRedeem func(tx pgx.Tx, recipient Recipient) error,
) error {
	email, err := ParseEmail(attempt.Email)
	if err != nil {
		return err
	}
	code := strings.Join(strings.Fields(width.Fold.String(attempt.Code)), "")
	if !codePattern.MatchString(code) {
		return ErrCodeInvalid.WithReason("code must be 6 digits")
	}
	// A failed attempt must be counted even if the client disconnects.
	ctx = context.WithoutCancel(ctx)
	now := i.clock.Now()
	emailHash := i.hasher.ComputeHash("email", email)
	buckets := []ratelimit.Bucket{
		clientAttemptLimit.GetClientBucket(i.hasher, attempt.ClientAddress),
		emailAttemptLimit.GetBucket(i.hasher, email),
	}

	// A mismatch is reported after the commit, because an error would roll its count back.
	var mismatchErr error
	err = pgx.BeginFunc(ctx, i.pool, func(tx pgx.Tx) error {
		if err := ratelimit.CheckBuckets(ctx, tx, now, buckets...); err != nil {
			return err
		}
		stored, err := postgres.QueryOne[codeRow](ctx, tx, `
			UPDATE one_time_codes SET failed_attempt_count = failed_attempt_count + 1
			WHERE email_hash = $1 AND expires_at > $2 AND failed_attempt_count < $3
			RETURNING code_hash, language`, emailHash, now, maxAttemptsPerCode)
		if errors.Is(err, apperror.ErrNotFound) {
			return ErrCodeInvalid
		}
		if err != nil {
			return err
		}
		if subtle.ConstantTimeCompare(stored.CodeHash, i.hasher.ComputeHash("code", email, code)) != 1 {
			mismatchErr = ErrCodeInvalid
			return ratelimit.AddEvent(ctx, tx, now, buckets...)
		}
		if _, err := tx.Exec(ctx, "DELETE FROM one_time_codes WHERE email_hash = $1", emailHash); err != nil {
			return err
		}
		return onRedeem(tx, Recipient{Email: email, Language: stored.Language})
	})
	return cmp.Or(err, mismatchErr)
}
