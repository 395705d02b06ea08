import { screen } from '@testing-library/react-native';

import { createBuyerFixture, renderCheckout } from '../ticketActions';
import { pressButton, pressTab } from '../userActions';

test('a Wide pass bought for today is active until tomorrow ends, and has an invoice', async () => {
  await renderCheckout(await createBuyerFixture(), /^Izu Wide Pass/);

  await pressButton('Pay ¥4,300');
  await pressButton('Show pass');

  expect(screen.getByText('有効 Active')).toBeOnTheScreen();
  expect(screen.getByText('2 May, 23:59:59')).toBeOnTheScreen();
  await pressButton('Back');
  await pressTab('Account');
  await pressButton('Invoices');
  expect(screen.getByRole('button', { name: /Izu Wide Pass.*¥4,300/ })).toBeOnTheScreen();
});
