package account

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/mail"
	"kinme.app/server/internal/postgres"
)

var (
	codeSubjectFormat = locale.Text{En: "%s is your Kinme sign-in code", Ja: "【Kinme】ログインコード %s"}
	codeTextFormat    = locale.Text{
		En: "Your Kinme sign-in code is:\n\n%s\n\nIt works once and expires in %.0f minutes.\n" +
			"If you didn't ask for it, you can ignore this email.\n",
		Ja: "Kinmeのログインコードをお知らせします。\n\n%s\n\nこのコードは1回限り、%.0f分間有効です。\n" +
			"お心当たりのない場合は、このメールを破棄してください。\n",
	}
)

// SendSignInCode mails a code in request.Language. Without one, it uses the user's stored language.
func (s *Service) SendSignInCode(ctx context.Context, request CodeRequest) error {
	email, err := ParseEmail(request.Email)
	if err != nil {
		return err
	}
	if request.Language == "" {
		user, err := s.FindUserByEmail(ctx, email)
		if err != nil && !errors.Is(err, apperror.ErrNotFound) {
			return err
		}
		request.Language = user.Language
	}
	return s.codes.IssueCode(ctx, request, func(ctx context.Context, recipient Recipient, code string) error {
		return s.mail.Send(ctx, NewCodeMessage(recipient, code))
	})
}

// NewCodeMessage returns the mail that tells recipient the code.
func NewCodeMessage(recipient Recipient, code string) mail.Message {
	return mail.Message{
		To:      recipient.Email,
		Subject: fmt.Sprintf(codeSubjectFormat.In(recipient.Language), code),
		Text:    fmt.Sprintf(codeTextFormat.In(recipient.Language), code, codeLifetime.Minutes()),
	}
}

// SignIn exchanges a code for a session. The first sign-in with an address creates its user.
func (s *Service) SignIn(ctx context.Context, attempt CodeAttempt) (Session, error) {
	var session Session
	err := s.codes.RedeemCode(ctx, attempt, func(tx pgx.Tx, recipient Recipient) (err error) {
		now := s.clock.Now()
		localPart := recipient.Email[:strings.LastIndex(recipient.Email, "@")]
		// The update changes nothing, and makes RETURNING yield an existing user.
		session.User, err = postgres.QueryOne[User](ctx, tx, `
			INSERT INTO users (id, email, display_name, language, created_at)
			VALUES ($1, $2, left($3, 60), $4, $5)
			ON CONFLICT (email) DO UPDATE SET language = users.language
			RETURNING `+userColumns, uuid.New(), recipient.Email, localPart, recipient.Language, now)
		if err != nil {
			return err
		}
		session.Token, err = insertSession(ctx, tx, session.User.ID, now)
		return err
	})
	return session, err
}
