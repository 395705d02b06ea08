package account_test

import (
	"context"
	"errors"
	"fmt"
	"net/netip"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"

	"kinme.app/server/internal/account"
	"kinme.app/server/internal/apperror"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
)

var (
	hotelAddress = netip.MustParseAddr("192.0.2.1")
	errDelivery  = errors.New("delivery failed")
)

type issuerFixture struct {
	*account.CodeIssuer
	ctx context.Context
}

func newIssuer(t *testing.T, server *apitest.Server, purpose string) issuerFixture {
	t.Helper()
	issuer, err := account.NewCodeIssuer(server.Pool, server.Clock, server.Config.AuthCodeKey, purpose)
	assert.NoError(t, err)
	return issuerFixture{CodeIssuer: issuer, ctx: t.Context()}
}

func (f issuerFixture) issueCode(email string, deliveryErr error) (issuedCode string, err error) {
	request := account.CodeRequest{Email: email, ClientAddress: hotelAddress}
	err = f.IssueCode(f.ctx, request, func(_ context.Context, _ account.Recipient, code string) error {
		issuedCode = code
		return deliveryErr
	})
	return issuedCode, err
}

func (f issuerFixture) redeemCode(email, code string) error {
	attempt := account.CodeAttempt{Email: email, Code: code, ClientAddress: hotelAddress}
	return f.RedeemCode(f.ctx, attempt, func(pgx.Tx, account.Recipient) error { return nil })
}

func TestCodeIsNotValidForAnotherPurpose(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code, err := newIssuer(t, server, "first").issueCode(email, nil)
	assert.NoError(t, err)

	err = newIssuer(t, server, "second").redeemCode(email, code)

	assert.ErrorIs(t, err, account.ErrCodeInvalid)
}

func TestFailedDeliveryDoesNotStartResendDelay(t *testing.T) {
	t.Parallel()
	issuer := newIssuer(t, apitest.NewServer(t), "test")
	_, err := issuer.issueCode(email, errDelivery)
	assert.ErrorIs(t, err, account.ErrMailUnavailable)

	_, err = issuer.issueCode(email, nil)

	assert.NoError(t, err)
}

func TestFailedDeliveryKeepsPreviousCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	issuer := newIssuer(t, server, "test")
	previousCode, err := issuer.issueCode(email, nil)
	assert.NoError(t, err)
	server.Clock.Advance(time.Minute)

	_, err = issuer.issueCode(email, errDelivery)

	assert.ErrorIs(t, err, account.ErrMailUnavailable)
	assert.NoError(t, issuer.redeemCode(email, previousCode))
}

func TestClientAddressGets1000CodesAnHour(t *testing.T) {
	t.Parallel()
	issuer := newIssuer(t, apitest.NewServer(t), "test")
	for index := range 1000 {
		_, err := issuer.issueCode(fmt.Sprintf("guest%d@example.com", index), nil)
		assert.NoError(t, err)
	}

	_, err := issuer.issueCode(email, nil)

	assert.ErrorIs(t, err, apperror.ErrRateLimited)
}

func TestClientAddressGets200FailedAttemptsAnHour(t *testing.T) {
	t.Parallel()
	issuer := newIssuer(t, apitest.NewServer(t), "test")
	for index := range 40 {
		guestEmail := fmt.Sprintf("guest%d@example.com", index)
		code, err := issuer.issueCode(guestEmail, nil)
		assert.NoError(t, err)
		for range 5 {
			assert.ErrorIs(t, issuer.redeemCode(guestEmail, getIncorrectCode(code)), account.ErrCodeInvalid)
		}
	}

	err := issuer.redeemCode(email, "000000")

	assert.ErrorIs(t, err, apperror.ErrRateLimited)
}
