import { createSignedInFixture, renderApp } from './renderApp';
import { advanceTime, pressButton, pressTab } from './userActions';
import { issuePaidOrder } from '../dev/fakeBackend/issuance';
import { saveCard } from '../dev/fakeBackend/paymentProfile';

const RECOVERY_WAIT_MS = 4_000;

/** Returns a signed-in fixture whose user has a saved card. */
export async function createBuyerFixture(cardFields) {
  const fixture = await createSignedInFixture();
  saveCard(fixture.backend.state, fixture.user, cardFields);
  return fixture;
}

/**
 * Returns a buyer's fixture with one paid order, whose passes or tickets are `items`.
 *
 * @param {import('../dev/fakeBackend/issuance').Sale} [sale]
 */
export async function createHolderFixture(sale) {
  const fixture = await createBuyerFixture();
  const { passes, tickets } = issuePaidOrder(fixture.backend.state, fixture.user, sale);
  const items = [...passes, ...tickets];
  return { ...fixture, items, itemUrl: `kinme://passes/${items[0].id}` };
}

/** Starts the app on Ticket Display, with the first item of a paid order. */
export async function renderTicketDisplay(sale) {
  const fixture = await createHolderFixture(sale);
  return renderApp(fixture, { url: fixture.itemUrl });
}

/** Starts the app and chooses a pass in the catalogue. */
export async function renderCheckout(fixture, passName = /^Izu Wide Pass/) {
  await renderApp(fixture);
  await pressTab('Tickets');
  await pressButton('Buy a pass');
  await pressButton(passName);
  return fixture;
}

export const pressPay = () => pressButton(/^Pay ¥/);

export const waitForRecoveryAttempt = () => advanceTime(RECOVERY_WAIT_MS);

export function listIdempotencyKeys({ backend }) {
  return backend.listRequests('POST /orders').map(({ headers }) => headers.get('Idempotency-Key'));
}

/** The server handles the next request to `route`, and its response waits for the returned function. */
export function delayNextResponse({ backend }, route) {
  let resolveDelay;
  const delay = new Promise((resolve) => (resolveDelay = resolve));
  backend.overrideRoute(route, async (context, handleRequest) => {
    backend.restoreRoute(route);
    const response = structuredClone(handleRequest(context));
    await delay;
    return response;
  });
  return async function deliverResponse() {
    resolveDelay();
    await advanceTime();
  };
}

/** The server handles the next request to `route`, and the connection drops before its response. */
export function dropNextResponse({ backend }, route) {
  backend.overrideRoute(route, (context, handleRequest) => {
    backend.restoreRoute(route);
    handleRequest(context);
    throw new TypeError('Network request failed');
  });
}
