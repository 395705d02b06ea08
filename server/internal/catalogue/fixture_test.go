package catalogue_test

import (
	"context"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"kinme.app/server/internal/catalogue"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/fakeclock"
	"kinme.app/server/test/testcatalogue"
	"kinme.app/server/test/testdb"
)

type catalogueFixture struct {
	service *catalogue.Service
	pool    *pgxpool.Pool
	clock   *fakeclock.Clock
}

func newFixture(t *testing.T) catalogueFixture {
	t.Helper()
	pool, fakeClock := testdb.New(t), fakeclock.New(t, "2027-05-01T09:41:00+09:00")
	service := catalogue.NewService(pool, fakeClock)
	testcatalogue.SaveSeller(t, service)
	return catalogueFixture{service: service, pool: pool, clock: fakeClock}
}

func (f catalogueFixture) beginTransaction(t *testing.T) pgx.Tx {
	t.Helper()
	tx, err := f.pool.Begin(t.Context())
	assert.NoError(t, err)
	t.Cleanup(func() { _ = tx.Rollback(context.WithoutCancel(t.Context())) })
	return tx
}
