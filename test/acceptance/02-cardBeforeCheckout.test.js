import { screen } from '@testing-library/react-native';

import { createSignedInFixture } from '../renderApp';
import { renderCheckout } from '../ticketActions';
import { pressButton } from '../userActions';

test('without a card, Payment Profile opens first and then returns to Checkout', async () => {
  await renderCheckout(await createSignedInFixture(), /^Izu East Pass/);
  expect(screen.getByRole('heading', { name: 'Payment method' })).toBeOnTheScreen();

  await pressButton('Add card');
  await pressButton('Save card');

  expect(screen.getByRole('heading', { name: 'Checkout' })).toBeOnTheScreen();
  expect(screen.getByText('Visa •••• 4242')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay ¥3,700' })).toBeEnabled();
});
