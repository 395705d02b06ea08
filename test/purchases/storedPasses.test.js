import { screen } from '@testing-library/react-native';

import { issuePaidOrder } from '../../dev/fakeBackend/issuance';
import { createErrorResponse } from '../../dev/fakeBackend/responses';
import { signIn, signOut } from '../accountActions';
import { renderApp, restartApp, setAirplaneMode } from '../renderApp';
import {
  createBuyerFixture,
  createHolderFixture,
  delayNextResponse,
  pressPay,
  renderCheckout,
} from '../ticketActions';
import { pressButton, pressTab } from '../userActions';

const renderStoredPass = async () => renderApp(await createHolderFixture());

async function expectPassToOpen() {
  await pressTab('Tickets');
  await pressButton(/^Show pass/);
  expect(screen.getByRole('img', { name: 'QR code' })).toBeOnTheScreen();
}

test('a pass opens after a cold start in airplane mode with an expired token', async () => {
  const fixture = await renderStoredPass();
  fixture.backend.state.userIdByToken = {};
  await restartApp(fixture);
  await setAirplaneMode(fixture, true);

  await restartApp(fixture);

  await expectPassToOpen();
});

test.each([
  ['200 with HTML', () => new Response('<html>Hotel Wi-Fi</html>')],
  ['200 with no body', () => new Response('')],
  ['401', () => createErrorResponse(401, 'unauthorized')],
  ['500', () => createErrorResponse(500, 'internal_error')],
])('a stored pass is intact after GET /passes answers %s', async (_response, handleRequest) => {
  const fixture = await renderStoredPass();
  fixture.backend.overrideRoute('GET /passes', handleRequest);

  await restartApp(fixture);

  await expectPassToOpen();
});

test('a pass opens when secure storage throws', async () => {
  const fixture = await renderStoredPass();
  fixture.device.secureStorage.getItem = () => Promise.reject(new Error('the keystore is locked'));

  await restartApp(fixture);

  await expectPassToOpen();
  expect(console.warn).toHaveBeenCalledWith('secure storage failed:', expect.any(Error));
  console.warn.mockClear();
});

test('a pass opens offline when every cached query is corrupt', async () => {
  const fixture = await renderCheckout(await createHolderFixture());
  const { values } = fixture.device.storage;
  const queryKeys = [...values.keys()].filter((key) => key.startsWith('kinme.query'));
  expect(queryKeys).toContainEqual(expect.stringContaining('pois'));
  queryKeys.forEach((key) => values.set(key, '{"state":'));
  await setAirplaneMode(fixture, true);

  await restartApp(fixture);

  await expectPassToOpen();
});

test('a token that survives an uninstall leaves the new install signed out', async () => {
  const fixture = await createHolderFixture();
  fixture.device.storage.values.clear();

  await renderApp(fixture);
  await pressTab('Tickets');

  expect(screen.getByRole('button', { name: 'Already have a pass? Sign in' })).toBeOnTheScreen();
  expect(fixture.device.secureStorage.values.size).toBe(0);
});

test('a slow GET /passes that lands after a purchase loses neither the new pass nor an old one', async () => {
  const fixture = await createBuyerFixture();
  issuePaidOrder(fixture.backend.state, fixture.user, { startDate: '2027-05-15' });
  const deliverResponse = delayNextResponse(fixture, 'GET /passes');
  await renderCheckout(fixture);
  await pressPay();
  await pressButton('Done');

  await deliverResponse();

  expect(screen.getByRole('button', { name: /^Show pass/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /15 May – 16 May/ })).toBeOnTheScreen();
});

test('a slow GET /passes that lands after an account switch is discarded', async () => {
  const fixture = await createHolderFixture();
  const deliverResponse = delayNextResponse(fixture, 'GET /passes');
  await renderApp(fixture);
  await signOut();
  await signIn(fixture, 'other@example.com');
  await pressTab('Tickets');

  await deliverResponse();

  expect(screen.getByText('No passes yet')).toBeOnTheScreen();
});
