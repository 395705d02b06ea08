import { screen } from '@testing-library/react-native';

import { pois } from '../../../../dev/fakeBackend/pois';
import { createErrorResponse } from '../../../../dev/fakeBackend/responses';
import { signIn, signOut } from '../../../../test/accountActions';
import { restartApp, setAirplaneMode } from '../../../../test/renderApp';
import { renderTicketDisplay } from '../../../../test/ticketActions';
import { pressButton } from '../../../../test/userActions';

const renderTicket = (sale) => renderTicketDisplay({ poi: pois.ticket, ...sale });

async function confirmUse(label = 'Use this ticket') {
  await pressButton('Use now');
  await pressButton(label);
}

test('a used ticket shows the time of use in place of its QR code', async () => {
  await renderTicket();

  await confirmUse();

  expect(screen.getByText('使用済み Used')).toBeOnTheScreen();
  expect(screen.getByText('5/1 9:41')).toBeOnTheScreen();
  expect(screen.queryByRole('img', { name: 'QR code' })).toBeNull();
});

test.each([
  ['Use this ticket', ['used', 'valid']],
  ['Use all 2 tickets', ['used', 'used']],
])('"%s" leaves the server with %j', async (label, expected) => {
  const { items } = await renderTicket({ quantity: 2 });

  await confirmUse(label);

  expect(items.map(({ status }) => status)).toEqual(expected);
});

test('a used ticket counts only the travellers who entered with it', async () => {
  await renderTicket({ quantity: 3 });
  await confirmUse();
  await pressButton('Next traveller');

  await confirmUse('Use all 2 tickets');

  expect(screen.getByText('2名')).toBeOnTheScreen();
});

test('a ticket cannot be used before its visit date', async () => {
  await renderTicket({ startDate: '2027-05-02' });

  expect(screen.queryByRole('button', { name: 'Use now' })).toBeNull();
});

test('an offline use reaches the server when the connection returns', async () => {
  const fixture = await renderTicket();
  await setAirplaneMode(fixture, true);
  await confirmUse();

  await setAirplaneMode(fixture, false);

  expect(fixture.items[0].status).toBe('used');
});

test('a sync never turns a used ticket back to valid', async () => {
  const fixture = await renderTicket();
  fixture.backend.overrideRoute('POST /tickets/{id}/use', () =>
    createErrorResponse(500, 'internal_error'),
  );
  await confirmUse();

  await restartApp(fixture, { url: fixture.itemUrl });

  expect(screen.getByText('使用済み Used')).toBeOnTheScreen();
});

test('a use before an offline sign-out is sent at the next sign-in', async () => {
  const fixture = await renderTicket();
  await setAirplaneMode(fixture, true);
  await confirmUse();
  await pressButton('Back');
  await signOut();
  await setAirplaneMode(fixture, false);

  await signIn(fixture);

  expect(fixture.items[0].status).toBe('used');
});
