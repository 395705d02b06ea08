package account

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"net/netip"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/crypto/blake2b"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/config"
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/validation"
)

const codeLifetime = 10 * time.Minute

// ErrMailUnavailable reports that a code could not be delivered.
var ErrMailUnavailable = apperror.New(apperror.CodeMailUnavailable, "the mail server did not accept the message")

// CodeIssuer issues and redeems one-time codes. Its codes and rate limits are in PostgreSQL, so
// they hold across replicas.
type CodeIssuer struct {
	pool    *pgxpool.Pool
	clock   clock.Clock
	key     []byte
	purpose string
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
	key, err := config.DecodeKey("AUTH_CODE_KEY", authCodeKey)
	if err != nil {
		return nil, err
	}
	return &CodeIssuer{pool: pool, clock: clock, key: key, purpose: purpose}, nil
}

// IssueCode passes a new code to deliver, and then stores it in place of the recipient's previous
// one. If deliver fails, it returns ErrMailUnavailable, the previous code stays valid, and the
// request counts only against the client address's limit.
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
	emailBuckets := []bucket{i.getBucket(resendLimit, email), i.getBucket(emailCodeLimit, email)}
	clientBucket := i.getBucket(clientCodeLimit, getClientNetwork(request.ClientAddress))
	err = pgx.BeginFunc(ctx, i.pool, func(tx pgx.Tx) error {
		buckets := append([]bucket{clientBucket}, emailBuckets...)
		if err := checkBuckets(ctx, tx, now, buckets); err != nil {
			return err
		}
		return insertEvents(ctx, tx, now, buckets)
	})
	if err != nil {
		return err
	}

	recipient := Recipient{Email: email, Language: cmp.Or(request.Language, locale.English)}
	if err := deliver(ctx, recipient, code); err != nil {
		return errors.Join(ErrMailUnavailable, err, deleteEvents(ctx, i.pool, now, emailBuckets))
	}
	_, err = i.pool.Exec(ctx, `
		INSERT INTO one_time_codes (email_hash, code_hash, language, failed_attempt_count, expires_at)
		VALUES ($1, $2, $3, 0, $4)
		ON CONFLICT (email_hash) DO UPDATE SET code_hash = $2, language = $3, failed_attempt_count = 0, expires_at = $4`,
		i.computeHash("email", email), i.computeHash("code", email, code), recipient.Language, now.Add(codeLifetime))
	return err
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	return fmt.Sprintf("%06d", number), err
}

// computeHash returns a keyed hash of the issuer's purpose and values. Without the key, a copy of
// the database cannot be searched for a code or an address.
func (i *CodeIssuer) computeHash(values ...string) []byte {
	hash, _ := blake2b.New256(i.key) // New256 fails only for a key longer than 64 bytes.
	fmt.Fprintf(hash, "%q%q", i.purpose, values)
	return hash.Sum(nil)
}
