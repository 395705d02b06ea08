// Package feedback stores the messages that visitors and guests send to the operator.
package feedback

import (
	"cmp"
	"context"
	"net/netip"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"kinme.app/server/internal/account"
	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/keyedhash"
	"kinme.app/server/internal/postgres"
	"kinme.app/server/internal/ratelimit"
	"kinme.app/server/internal/validation"
)

const feedbackColumns = "id, user_id, category, message, reply_email, created_at, is_resolved"

var clientLimit = ratelimit.Limit{Name: "messages per client address per hour", MaxCount: 60, Window: time.Hour}

// Category is "question", "bug" or "idea".
type Category string

// Feedback is one stored message.
type Feedback struct {
	ID uuid.UUID
	// UserID is zero for a guest.
	UserID   uuid.UUID
	Category Category
	Message  string
	// ReplyEmail is empty if a guest gave no address.
	ReplyEmail string
	CreatedAt  time.Time
	IsResolved bool
}

// Request is a new message. ReplyEmail defaults to the sender's own address.
type Request struct {
	Category      Category `json:"category"   validate:"oneof=question bug idea"`
	Message       string   `json:"message"    validate:"min=10,max=2000,multiline"`
	ReplyEmail    string   `json:"replyEmail" validate:"omitempty,max=254,singleline,email"`
	ClientAddress netip.Addr
}

// Service stores and lists feedback.
type Service struct {
	pool   *pgxpool.Pool
	clock  clock.Clock
	hasher keyedhash.Hasher
}

// NewService returns a Service whose rate limit hashes client addresses with hasher.
func NewService(pool *pgxpool.Pool, clock clock.Clock, hasher keyedhash.Hasher) *Service {
	return &Service{pool: pool, clock: clock, hasher: hasher}
}

// CreateFeedback stores a message from sender, which is the zero User for a guest.
func (s *Service) CreateFeedback(ctx context.Context, sender account.User, request Request) (Feedback, error) {
	request.Message = strings.TrimSpace(request.Message)
	request.ReplyEmail = cmp.Or(account.NormalizeEmail(request.ReplyEmail), sender.Email)
	if err := validation.ValidateStruct(request); err != nil {
		return Feedback{}, err
	}
	now := s.clock.Now()
	userID := uuid.NullUUID{UUID: sender.ID, Valid: sender.ID != uuid.Nil}
	var stored Feedback
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		err := ratelimit.AdmitEvent(ctx, tx, now, clientLimit.GetClientBucket(s.hasher, request.ClientAddress))
		if err != nil {
			return err
		}
		stored, err = postgres.QueryOne[Feedback](ctx, tx,
			"INSERT INTO feedback ("+feedbackColumns+") VALUES ($1, $2, $3, $4, $5, $6, false) RETURNING "+feedbackColumns,
			uuid.Must(uuid.NewV7()), userID, request.Category, request.Message, request.ReplyEmail, now)
		return err
	})
	if postgres.ViolatesConstraint(err, "feedback_user_id_fkey") {
		return Feedback{}, apperror.ErrUnauthorized
	}
	return stored, err
}

// DeleteUserFeedback is an account.DeletionStep. It also deletes what the user sent as a guest with
// the account's address for replies.
func DeleteUserFeedback(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	_, err := tx.Exec(ctx,
		"DELETE FROM feedback WHERE user_id = $1 OR reply_email = (SELECT email FROM users WHERE id = $1)", userID)
	return err
}
