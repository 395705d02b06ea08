import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../dev/fakeBackend/responses';
import { REQUEST_TIMEOUT_MS } from '../../src/config/api';
import { completeSignIn, signIn, signOut } from '../accountActions';
import { restartApp } from '../renderApp';
import {
  createBuyerFixture,
  delayNextResponse,
  dropNextResponse,
  listIdempotencyKeys,
  pressPay,
  renderCheckout,
  waitForRecoveryAttempt,
} from '../ticketActions';
import { advanceTime, pressButton, pressTab } from '../userActions';

const countDistinctKeys = (fixture) => new Set(listIdempotencyKeys(fixture)).size;

async function renderPendingPayment() {
  const fixture = await renderCheckout(await createBuyerFixture());
  fixture.backend.state.paymentOutcome = 'unknown';
  await pressPay();
  return fixture;
}

test('a double tap on Pay sends one order', async () => {
  const fixture = await renderCheckout(await createBuyerFixture());
  const payButton = screen.getByRole('button', { name: 'Pay ¥4,300' });

  fireEvent.press(payButton);
  fireEvent.press(payButton);
  await advanceTime();

  expect(listIdempotencyKeys(fixture)).toHaveLength(1);
});

test('the idempotency key is in storage before the order is sent', async () => {
  const fixture = await renderCheckout(await createBuyerFixture());
  let storedCheckout;
  fixture.backend.overrideRoute('POST /orders', (context, handleRequest) => {
    storedCheckout = fixture.device.storage.values.get('kinme.checkout');
    return handleRequest(context);
  });

  await pressPay();

  expect(storedCheckout).toContain(listIdempotencyKeys(fixture)[0]);
});

test('no order is sent when the idempotency key cannot be stored', async () => {
  const fixture = await renderCheckout(await createBuyerFixture());
  fixture.device.storage.setItem = () => Promise.reject(new Error('the disk is full'));

  await pressPay();

  expect(screen.getByText(/^This phone couldn't save the order/)).toBeOnTheScreen();
  expect(listIdempotencyKeys(fixture)).toEqual([]);
  expect(console.warn).toHaveBeenCalledWith('checkout storage failed:', expect.any(Error));
  console.warn.mockClear();
});

test('an unknown outcome replaces Pay with "Checking your payment"', async () => {
  await renderPendingPayment();

  expect(screen.getByText('Checking your payment')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Pay/ })).toBeNull();
});

test('an unknown outcome shows "Checking your payment" on the Tickets tab', async () => {
  await renderPendingPayment();

  await pressButton('Go to Tickets');

  expect(screen.getByText('Checking your payment')).toBeOnTheScreen();
  expect(screen.queryByText('No passes yet')).toBeNull();
});

test.each([
  ['approve', 'Payment complete'],
  ['decline', 'Nothing was charged for Izu Wide Pass.'],
])('a pending order that ends in %s shows "%s" by itself', async (outcome, expected) => {
  const fixture = await renderPendingPayment();
  await waitForRecoveryAttempt();

  fixture.backend.state.paymentOutcome = outcome;
  await advanceTime(2_000);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(countDistinctKeys(fixture)).toBe(1);
});

test('a dropped response is recovered with one charge', async () => {
  const fixture = await renderCheckout(await createBuyerFixture());
  dropNextResponse(fixture, 'POST /orders');

  await pressPay();

  expect(screen.getByText('Payment complete')).toBeOnTheScreen();
  expect(fixture.backend.state.charges).toHaveLength(1);
});

test('a request that times out is recovered with one charge', async () => {
  const fixture = await renderCheckout(await createBuyerFixture());
  delayNextResponse(fixture, 'POST /orders');
  await pressPay();

  await advanceTime(REQUEST_TIMEOUT_MS);
  await advanceTime();

  expect(screen.getByText('Payment complete')).toBeOnTheScreen();
  expect(fixture.backend.state.charges).toHaveLength(1);
});

test('an app killed before the approval arrives shows the pass after one charge', async () => {
  const fixture = await renderCheckout(await createBuyerFixture());
  delayNextResponse(fixture, 'POST /orders');
  await pressPay();

  await restartApp(fixture);
  await pressTab('Tickets');

  expect(screen.getByText('¥4,300 was charged to your card for Izu Wide Pass.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Show pass/ })).toBeOnTheScreen();
  expect(fixture.backend.state.charges).toHaveLength(1);
});

test.each([
  ['a server error', () => createErrorResponse(500, 'internal_error')],
  ['a rate limit', () => createErrorResponse(429, 'rate_limited')],
  ['a Wi-Fi sign-in page', () => new Response('<html>Sign in</html>')],
])('%s during recovery leaves the payment unresolved', async (_cause, handleRequest) => {
  const { backend } = await renderPendingPayment();
  backend.overrideRoute('POST /orders', handleRequest);

  await waitForRecoveryAttempt();

  expect(screen.getByText('Checking your payment')).toBeOnTheScreen();
});

test('recovery resumes with the same key after an expired session signs in again', async () => {
  const fixture = await renderPendingPayment();
  fixture.backend.state.userIdByToken = {};
  await waitForRecoveryAttempt();
  fixture.backend.state.paymentOutcome = 'approve';

  await completeSignIn(fixture);

  expect(await screen.findByText('Payment complete')).toBeOnTheScreen();
  expect(countDistinctKeys(fixture)).toBe(1);
});

test("another user's sign-in does not resume a pending purchase", async () => {
  const fixture = await renderPendingPayment();
  await pressButton('Go to Tickets');
  await signOut();

  await signIn(fixture, 'other@example.com');
  await waitForRecoveryAttempt();

  const senderIds = fixture.backend.listRequests('POST /orders').map(({ user }) => user.id);
  expect(new Set(senderIds)).toEqual(new Set([fixture.user.id]));
});

test('paying again after a decline and a new card makes one failed and one paid order', async () => {
  const { backend } = await renderCheckout(await createBuyerFixture({ last4: '0002' }));
  backend.state.paymentOutcome = 'decline';
  await pressPay();
  backend.state.paymentOutcome = 'approve';

  await pressButton('Change card');
  await pressButton('Replace card');
  await pressButton('Save card');
  await pressPay();

  expect(backend.state.orders.map(({ status }) => status)).toEqual(['failed', 'paid']);
});
