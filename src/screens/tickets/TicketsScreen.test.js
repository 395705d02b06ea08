import { screen } from '@testing-library/react-native';

import { issuePaidOrder } from '../../../dev/fakeBackend/issuance';
import { pois } from '../../../dev/fakeBackend/pois';
import { createErrorResponse } from '../../../dev/fakeBackend/responses';
import { renderApp, setAirplaneMode } from '../../../test/renderApp';
import { createHolderFixture, delayNextResponse } from '../../../test/ticketActions';
import { pressButton, pressTab } from '../../../test/userActions';

async function renderTickets(fixture) {
  await renderApp(fixture);
  await pressTab('Tickets');
  return fixture;
}

test("an order's active passes share one card", async () => {
  await renderTickets(await createHolderFixture({ quantity: 2 }));

  expect(screen.getByRole('button', { name: /^Show pass/ })).toHaveAccessibleName(
    'Show pass, Izu Wide Pass, 2 travellers, Until tomorrow, 23:59',
  );
});

test('an upcoming ticket opens Ticket Display', async () => {
  await renderTickets(await createHolderFixture({ poi: pois.ticket, startDate: '2027-05-02' }));

  await pressButton(/^Shimoda Aquarium, Tomorrow · 1 ticket/);

  expect(screen.getByText('利用開始前 Not valid yet')).toBeOnTheScreen();
});

test('the Past segment lists only past items', async () => {
  const fixture = await createHolderFixture();
  issuePaidOrder(fixture.backend.state, fixture.user, { startDate: '2027-04-10' });
  await renderTickets(fixture);

  await pressTab('Past');

  expect(screen.getByRole('button', { name: /Izu Wide Pass/ })).toHaveAccessibleName(
    'Izu Wide Pass, 10 Apr – 11 Apr · 1 traveller, Expired',
  );
});

test('before the first sync ends, the list is loading and not empty', async () => {
  const fixture = await createHolderFixture();
  delayNextResponse(fixture, 'GET /passes');

  await renderTickets(fixture);

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  expect(screen.queryByText('No passes yet')).toBeNull();
});

test('a failed first sync can be retried', async () => {
  const fixture = await createHolderFixture();
  fixture.backend.overrideRoute('GET /passes', () => createErrorResponse(500, 'internal_error'));
  await renderTickets(fixture);
  fixture.backend.restoreRoute('GET /passes');

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: /^Show pass/ })).toBeOnTheScreen();
});

test('offline, the list shows when it was saved', async () => {
  const fixture = await renderTickets(await createHolderFixture());

  await setAirplaneMode(fixture, true);

  expect(screen.getByText("You're offline · Saved at 9:41")).toBeOnTheScreen();
});

test('an active pass is one tap from launch', async () => {
  await renderApp(await createHolderFixture());

  await pressButton('Show pass, Izu Wide Pass, Valid until tomorrow, 23:59');

  expect(screen.getByRole('img', { name: 'QR code' })).toBeOnTheScreen();
});
