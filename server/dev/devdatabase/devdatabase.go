// Package devdatabase creates and drops databases on the server that DEV_DATABASE_URL names.
package devdatabase

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
)

// An address without a host selects the local server's socket and the operating system's user.
const defaultURL = "postgres:///kinme_dev"

// Database is the address of one database on the development server.
type Database struct {
	address url.URL
}

// FromEnvironment returns the database at DEV_DATABASE_URL.
func FromEnvironment() (Database, error) {
	address, err := url.Parse(cmp.Or(os.Getenv("DEV_DATABASE_URL"), defaultURL))
	if err != nil || !strings.HasPrefix(address.Scheme, "postgres") || len(address.Path) < 2 {
		return Database{}, errors.New("DEV_DATABASE_URL must have the form postgres://USER:PASSWORD@HOST/DATABASE")
	}
	return Database{address: *address}, nil
}

// WithName returns the database called name on the same server.
func (d Database) WithName(name string) Database {
	d.address.Path = "/" + name
	return d
}

// Name returns the database's name.
func (d Database) Name() string { return strings.TrimPrefix(d.address.Path, "/") }

// URL returns the database's connection string.
func (d Database) URL() string { return d.address.String() }

// Exists reports whether the server has the database.
func (d Database) Exists(ctx context.Context) (exists bool, err error) {
	err = d.withMaintenanceConnection(ctx, func(connection *pgx.Conn) error {
		const query = "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)"
		return connection.QueryRow(ctx, query, d.Name()).Scan(&exists)
	})
	return exists, err
}

// Create creates an empty database unless it exists.
func (d Database) Create(ctx context.Context) error {
	if exists, err := d.Exists(ctx); err != nil || exists {
		return err
	}
	return d.CreateFromTemplate(ctx, d.WithName("template0"))
}

// CreateFromTemplate creates the database as a copy of template, which must have no connections.
func (d Database) CreateFromTemplate(ctx context.Context, template Database) error {
	return d.executeStatement(ctx, "CREATE DATABASE "+d.quoteName()+" TEMPLATE "+template.quoteName()+" ENCODING 'UTF8'")
}

// Rename gives the database the name of target.
func (d Database) Rename(ctx context.Context, target Database) error {
	return d.executeStatement(ctx, "ALTER DATABASE "+d.quoteName()+" RENAME TO "+target.quoteName())
}

// Drop drops the database if it exists.
func (d Database) Drop(ctx context.Context) error {
	return d.executeStatement(ctx, "DROP DATABASE IF EXISTS "+d.quoteName())
}

func (d Database) executeStatement(ctx context.Context, statement string) error {
	return d.withMaintenanceConnection(ctx, func(connection *pgx.Conn) error {
		_, err := connection.Exec(ctx, statement)
		return err
	})
}

func (d Database) quoteName() string { return pgx.Identifier{d.Name()}.Sanitize() }

func (d Database) withMaintenanceConnection(ctx context.Context, action func(*pgx.Conn) error) error {
	connection, err := pgx.Connect(ctx, d.WithName("postgres").URL())
	if err != nil {
		return fmt.Errorf(
			"cannot connect to PostgreSQL at %s; start it, or set DEV_DATABASE_URL to a role that may create databases: %w",
			d.address.Redacted(), err)
	}
	return errors.Join(action(connection), connection.Close(ctx))
}
