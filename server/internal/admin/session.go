package admin

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"kinme.app/server/internal/account"
	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/locale"
)

// SessionLifetime counts from the sign-in. Use does not extend it.
const SessionLifetime = 12 * time.Hour

var codeSubjectFormat = locale.Text{En: "%s is your Kinme back office code", Ja: "【Kinme 管理画面】ログインコード %s"}

// SendSignInCode issues a code for any address, but mails it only to an admin. The mail is sent in
// the background, so neither the result nor the response time shows who is an admin.
func (s *Service) SendSignInCode(ctx context.Context, request account.CodeRequest) error {
	return s.codes.IssueCode(ctx, request, func(ctx context.Context, recipient account.Recipient, code string) error {
		var isAdmin bool
		err := s.pool.QueryRow(ctx, "SELECT EXISTS (SELECT FROM admins WHERE email = $1)", recipient.Email).Scan(&isAdmin)
		if isAdmin {
			go s.mailCode(context.WithoutCancel(ctx), recipient, code)
		}
		return err
	})
}

func (s *Service) mailCode(ctx context.Context, recipient account.Recipient, code string) {
	message := account.NewCodeMessage(recipient, code)
	message.Subject = fmt.Sprintf(codeSubjectFormat.In(recipient.Language), code)
	if err := s.mail.Send(ctx, message); err != nil {
		s.logger.ErrorContext(ctx, "admin sign-in mail failed", "error", err)
	}
}

// SignIn exchanges a code for a session token, of which only a hash is stored.
func (s *Service) SignIn(ctx context.Context, attempt account.CodeAttempt) (string, error) {
	token := rand.Text()
	err := s.codes.RedeemCode(ctx, attempt, func(tx pgx.Tx, recipient account.Recipient) error {
		result, err := tx.Exec(ctx, `
			INSERT INTO admin_sessions (token_hash, admin_email, expires_at)
			SELECT $1, email, $2 FROM admins WHERE email = $3`,
			account.HashToken(token), s.clock.Now().Add(SessionLifetime), recipient.Email)
		if err == nil && result.RowsAffected() == 0 {
			return account.ErrCodeInvalid
		}
		return err
	})
	if err != nil {
		return "", err
	}
	return token, nil
}

// Authenticate returns the email of the admin whose session has token, or apperror.ErrUnauthorized.
func (s *Service) Authenticate(ctx context.Context, token string) (email string, err error) {
	const query = "SELECT admin_email FROM admin_sessions WHERE token_hash = $1 AND expires_at > $2"
	err = s.pool.QueryRow(ctx, query, account.HashToken(token), s.clock.Now()).Scan(&email)
	if errors.Is(err, pgx.ErrNoRows) {
		return "", apperror.ErrUnauthorized
	}
	return email, err
}

// RevokeSession deletes the session that has token.
func (s *Service) RevokeSession(ctx context.Context, token string) error {
	_, err := s.pool.Exec(ctx, "DELETE FROM admin_sessions WHERE token_hash = $1", account.HashToken(token))
	return err
}

// DeleteExpiredSessions deletes the sessions that Authenticate no longer accepts.
func (s *Service) DeleteExpiredSessions(ctx context.Context) error {
	_, err := s.pool.Exec(ctx, "DELETE FROM admin_sessions WHERE expires_at <= $1", s.clock.Now())
	return err
}
