import { screen } from '@testing-library/react-native';

import { createBuyerFixture, pressPay, renderCheckout } from '../ticketActions';

test('a declined payment fails the order, says so, and issues no pass or invoice', async () => {
  const { backend } = await renderCheckout(await createBuyerFixture());
  backend.state.paymentOutcome = 'decline';

  await pressPay();

  expect(screen.getByText(/^Your card was declined/)).toBeOnTheScreen();
  expect(screen.getByText('Nothing was charged for Izu Wide Pass.')).toBeOnTheScreen();
  expect(backend.state).toMatchObject({ orders: [{ status: 'failed' }], passes: [], invoices: [] });
});
