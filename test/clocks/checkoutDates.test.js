import { screen } from '@testing-library/react-native';

import { DAY_MS } from '../../src/utils/tokyoTime';
import { setAppState } from '../renderApp';
import { createBuyerFixture, pressPay, renderCheckout } from '../ticketActions';

async function renderCheckoutAt(timestamp, cardFields) {
  jest.setSystemTime(Date.parse(timestamp));
  return renderCheckout(await createBuyerFixture(cardFields));
}

test('at 14:00 on 30 April in Honolulu, start dates run from 1 to 31 May', async () => {
  await renderCheckoutAt('2027-04-30T14:00:00-10:00');

  const days = screen.getAllByRole('radio');

  expect(screen.getByText(/^Valid Sat 1 May to Sun 2 May/)).toBeOnTheScreen();
  expect(days).toHaveLength(31);
  expect(days[30]).toHaveAccessibleName('Mon 31 May');
});

test.each([
  ['2027-05-31T23:58:00+09:00', false],
  ['2027-06-01T00:00:00+09:00', true],
])('at %s, a card that expires 05/2027 disables Pay: %s', async (timestamp, disabled) => {
  await renderCheckoutAt(timestamp, { expMonth: 5, expYear: 2027 });

  expect(screen.getByRole('button', { name: 'Pay ¥4,300', disabled })).toBeOnTheScreen();
});

test('Pay at 00:01 refuses the date chosen at 23:58, and orders no other', async () => {
  const { backend } = await renderCheckoutAt('2027-05-01T23:58:00+09:00');

  jest.setSystemTime(Date.parse('2027-05-02T00:01:00+09:00'));
  await pressPay();

  expect(screen.getByText(/^That date has passed/)).toBeOnTheScreen();
  expect(backend.listRequests('POST /orders')).toEqual([]);
});

test('a date that passes while Checkout is open disables Pay', async () => {
  await renderCheckoutAt('2027-05-01T23:58:00+09:00');
  await setAppState('background');

  jest.setSystemTime(Date.parse('2027-05-02T00:01:00+09:00'));
  await setAppState('active');

  expect(screen.getByText(/^That date has passed/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay ¥4,300' })).toBeDisabled();
});

test('a date that has passed only on the server is refused without a charge', async () => {
  const { backend } = await renderCheckoutAt('2027-05-01T12:00:00+09:00');
  backend.clockOffsetMs = DAY_MS;

  await pressPay();

  expect(screen.getByText(/^That date is no longer available/)).toBeOnTheScreen();
  expect(backend.state.charges).toEqual([]);
});
