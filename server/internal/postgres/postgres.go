// Package postgres connects to the database and migrates its schema.
package postgres

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"kinme.app/server/internal/apperror"
)

const connectTimeout = 10 * time.Second

// Querier is a pool or a transaction.
type Querier interface {
	Exec(ctx context.Context, sql string, args ...any) (pgconn.CommandTag, error)
	Query(ctx context.Context, sql string, args ...any) (pgx.Rows, error)
	QueryRow(ctx context.Context, sql string, args ...any) pgx.Row
}

// Connect opens a pool on databaseURL and checks that the server answers.
func Connect(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	pool, err := pgxpool.New(ctx, databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse the PostgreSQL address: %w", err)
	}
	pingCtx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	if err := pool.Ping(pingCtx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	return pool, nil
}

// QueryRows scans every row into a T, matching columns to fields by name.
func QueryRows[T any](ctx context.Context, querier Querier, sql string, args ...any) ([]T, error) {
	rows, err := querier.Query(ctx, sql, args...)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, pgx.RowToStructByName[T])
}

// QueryOne scans the first row into a T. It returns apperror.ErrNotFound if there is no row.
func QueryOne[T any](ctx context.Context, querier Querier, sql string, args ...any) (T, error) {
	var zero T
	rows, err := QueryRows[T](ctx, querier, sql, args...)
	if err != nil {
		return zero, err
	}
	if len(rows) == 0 {
		return zero, apperror.ErrNotFound
	}
	return rows[0], nil
}

// ViolatesConstraint reports whether err is PostgreSQL's refusal on the named constraint.
func ViolatesConstraint(err error, constraintName string) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.ConstraintName == constraintName
}
