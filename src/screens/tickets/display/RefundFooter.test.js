import { screen } from '@testing-library/react-native';

import { pois } from '../../../../dev/fakeBackend/pois';
import { createErrorResponse } from '../../../../dev/fakeBackend/responses';
import { dropNextResponse, renderTicketDisplay } from '../../../../test/ticketActions';
import { pressButton } from '../../../../test/userActions';
import { DAY_MS } from '../../../utils/tokyoTime';

const REFUND_ROUTE = 'POST /passes/{id}/refund';

const renderUpcomingItem = (sale) => renderTicketDisplay({ startDate: '2027-05-02', ...sale });

async function confirmRefund() {
  await pressButton('Refund');
  await pressButton(/^Refund ¥/);
}

test('an upcoming pass shows its refund deadline', async () => {
  await renderUpcomingItem();

  expect(screen.getByText('Refundable until Sat 1 May, 23:59 Japan time.')).toBeOnTheScreen();
});

test('an active pass offers no refund', async () => {
  await renderTicketDisplay();

  expect(screen.queryByRole('button', { name: 'Refund' })).toBeNull();
});

test.each([
  ['pass', {}, '¥4,300 refunded to your card'],
  ['ticket', { poi: pois.ticket }, '¥2,400 refunded to your card'],
])('a refunded %s shows the amount and loses its QR code', async (_kind, sale, expected) => {
  await renderUpcomingItem(sale);

  await confirmRefund();

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(screen.queryByRole('img', { name: 'QR code' })).toBeNull();
});

test('refunding one pass leaves the other in its order', async () => {
  await renderUpcomingItem({ quantity: 2 });
  await confirmRefund();

  await pressButton('Next traveller');

  expect(screen.getByText('利用開始前 Not valid yet')).toBeOnTheScreen();
  expect(screen.getByText('1名')).toBeOnTheScreen();
});

test('a refund that the gateway has not confirmed is shown as on its way', async () => {
  const { backend } = await renderUpcomingItem();
  backend.state.paymentOutcome = 'unknown';

  await confirmRefund();

  expect(screen.getByText('Your ¥4,300 refund is on its way')).toBeOnTheScreen();
});

test('a refund past its deadline says that no money was refunded', async () => {
  const { backend } = await renderUpcomingItem();
  backend.clockOffsetMs = DAY_MS;

  await confirmRefund();

  expect(screen.getByText(/^The refund deadline has passed/)).toBeOnTheScreen();
  expect(screen.getByText('No money was refunded.')).toBeOnTheScreen();
});

test('a server error says that the outcome is unknown', async () => {
  const { backend } = await renderUpcomingItem();
  backend.overrideRoute(REFUND_ROUTE, () => createErrorResponse(500, 'internal_error'));

  await confirmRefund();

  expect(screen.getByText("We couldn't confirm the refund")).toBeOnTheScreen();
});

test('a refund whose response was dropped is shown once the sync finds it', async () => {
  const fixture = await renderUpcomingItem();
  dropNextResponse(fixture, REFUND_ROUTE);

  await confirmRefund();

  expect(screen.getByText('¥4,300 refunded to your card')).toBeOnTheScreen();
});
