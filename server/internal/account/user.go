package account

import (
	"context"
	"errors"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/postgres"
	"kinme.app/server/internal/validation"
)

const userColumns = "id, email, display_name, has_chosen_name, language, created_at"

// User is a visitor's account.
type User struct {
	ID          uuid.UUID
	Email       string
	DisplayName string
	// HasChosenName is false while DisplayName is still the local part of Email.
	HasChosenName bool
	Language      locale.Language
	CreatedAt     time.Time
}

// UserUpdate holds the fields to change. A nil field keeps its value.
type UserUpdate struct {
	DisplayName *string          `json:"displayName" validate:"omitnil,min=1,max=60,singleline"`
	Language    *locale.Language `json:"language"    validate:"omitnil,oneof=en ja"`
}

// LockUser locks the user's row until tx ends, which serialises that user's purchases, bookings and
// account deletion. It returns apperror.ErrUnauthorized if the account has been deleted.
func LockUser(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	result, err := tx.Exec(ctx, "SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE", userID)
	if err == nil && result.RowsAffected() == 0 {
		return apperror.ErrUnauthorized
	}
	return err
}

// GetUser returns any user for the operator, or apperror.ErrNotFound.
func (s *Service) GetUser(ctx context.Context, id uuid.UUID) (User, error) {
	return postgres.QueryOne[User](ctx, s.pool, "SELECT "+userColumns+" FROM users WHERE id = $1", id)
}

// FindUserByEmail returns the user with that address, or apperror.ErrNotFound.
func (s *Service) FindUserByEmail(ctx context.Context, email string) (User, error) {
	const query = "SELECT " + userColumns + " FROM users WHERE email = $1"
	return postgres.QueryOne[User](ctx, s.pool, query, NormalizeEmail(email))
}

// UpdateUser changes the user's name or language.
func (s *Service) UpdateUser(ctx context.Context, userID uuid.UUID, update UserUpdate) (User, error) {
	if update.DisplayName != nil {
		update.DisplayName = new(normalizeName(*update.DisplayName))
	}
	if err := validation.ValidateStruct(update); err != nil {
		return User{}, err
	}
	user, err := postgres.QueryOne[User](ctx, s.pool, `
		UPDATE users
		SET display_name = coalesce($2, display_name),
			has_chosen_name = has_chosen_name OR $2 IS NOT NULL,
			language = coalesce($3, language)
		WHERE id = $1
		RETURNING `+userColumns, userID, update.DisplayName, update.Language)
	if errors.Is(err, apperror.ErrNotFound) {
		return User{}, apperror.ErrUnauthorized
	}
	return user, err
}

// normalizeName trims name, and returns "" for one without a visible character.
func normalizeName(name string) string {
	if strings.TrimSpace(removeFormatCharacters(name)) == "" {
		return ""
	}
	return strings.TrimSpace(name)
}

// DeleteUser runs every DeletionStep and deletes the user with its sessions, all or nothing.
func (s *Service) DeleteUser(ctx context.Context, userID uuid.UUID) error {
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		// Unlike LockUser's lock, this one also blocks inserts that reference the user, so no row
		// can appear after the step that would have cleared it.
		if _, err := tx.Exec(ctx, "SELECT FROM users WHERE id = $1 FOR UPDATE", userID); err != nil {
			return err
		}
		for _, runStep := range s.deletionSteps {
			if err := runStep(ctx, tx, userID); err != nil {
				return err
			}
		}
		_, err := tx.Exec(ctx, "DELETE FROM users WHERE id = $1", userID)
		return err
	})
}
