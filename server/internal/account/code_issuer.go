package account

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"net/netip"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/keyedhash"
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/mail"
	"kinme.app/server/internal/ratelimit"
	"kinme.app/server/internal/validation"
)

// ErrMailUnavailable reports that a code could not be delivered.
var ErrMailUnavailable = apperror.New(apperror.CodeMailUnavailable, "the mail server did not accept the message")

// CodeIssuer issues and redeems one-time codes. Its codes and rate limits are in PostgreSQL, so
// they hold across replicas.
type CodeIssuer struct {
	pool   *pgxpool.Pool
	clock  clock.Clock
	hasher keyedhash.Hasher
}

// CodeRequest asks for a code. Language defaults to English.
type CodeRequest struct {
	Email         string
	Language      locale.Language `json:"language" validate:"omitempty,oneof=en ja"`
	ClientAddress netip.Addr
}

// Recipient is the normalized address for which a code was issued, and the language of its mail.
type Recipient struct {
	Email    string
	Language locale.Language
}

// NewCodeIssuer returns an issuer that hashes with authCodeKey, the value of AUTH_CODE_KEY.
// Issuers with different purposes share no code and no rate limit.
func NewCodeIssuer(pool *pgxpool.Pool, clock clock.Clock, authCodeKey, purpose string) (*CodeIssuer, error) {
	hasher, err := keyedhash.New(authCodeKey, purpose)
	if err != nil {
		return nil, err
	}
	return &CodeIssuer{pool: pool, clock: clock, hasher: hasher}, nil
}

// IssueCode passes a new code to deliver, and then stores it in place of the recipient's previous
// one. If deliver fails, the previous code stays valid, and the request counts only against the
// client address's limit.
func (i *CodeIssuer) IssueCode(
	ctx context.Context, request CodeRequest, deliver func(ctx context.Context, recipient Recipient, code string) error,
) error {
	email, err := ParseEmail(request.Email)
	if err := cmp.Or(err, validation.ValidateStruct(request)); err != nil {
		return err
	}
	code, err := generateCode()
	if err != nil {
		return err
	}
	// A client that disconnects must not leave a resend delay without a working code.
	ctx = context.WithoutCancel(ctx)
	now := i.clock.Now()
	clientBucket := clientCodeLimit.GetClientBucket(i.hasher, request.ClientAddress)
	resendBucket, emailBucket := resendLimit.GetBucket(i.hasher, email), emailCodeLimit.GetBucket(i.hasher, email)
	err = pgx.BeginFunc(ctx, i.pool, func(tx pgx.Tx) error {
		return ratelimit.AdmitEvent(ctx, tx, now, clientBucket, resendBucket, emailBucket)
	})
	if err != nil {
		return err
	}

	recipient := Recipient{Email: email, Language: cmp.Or(request.Language, locale.English)}
	if err := deliver(ctx, recipient, code); err != nil {
		return errors.Join(convertDeliveryError(err), ratelimit.RemoveEvent(ctx, i.pool, now, resendBucket, emailBucket))
	}
	_, err = i.pool.Exec(ctx, `
		INSERT INTO one_time_codes (email_hash, code_hash, language, failed_attempt_count, expires_at)
		VALUES ($1, $2, $3, 0, $4)
		ON CONFLICT (email_hash) DO UPDATE SET code_hash = $2, language = $3, failed_attempt_count = 0, expires_at = $4`,
		i.hasher.ComputeHash("email", email), i.hasher.ComputeHash("code", email, code),
		recipient.Language, now.Add(codeLifetime))
	return err
}

func convertDeliveryError(err error) error {
	if errors.Is(err, mail.ErrRecipientRefused) {
		return apperror.NewFieldError("email", "must be an address that receives mail")
	}
	return errors.Join(ErrMailUnavailable, err)
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	return fmt.Sprintf("%06d", number), err
}
