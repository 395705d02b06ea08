import { expect, test } from '../support/fixtures';
import { createBuyer, openCheckout } from '../support/ticketSteps';

test('a Wide pass bought for today is active until tomorrow ends, and has an invoice', async ({
  app,
}) => {
  await createBuyer(app);
  await openCheckout(app, 'wide');

  await app.pressButton('Pay ¥4,300');

  await expect(app.getText('有効 Active')).toBeVisible();
  await expect(app.getText('2 May, 23:59:59')).toBeVisible();
  await app.goBack();
  await app.openTab('account');
  await app.pressButton('Invoices');
  await expect(app.getButton(/Izu Wide Pass.*¥4,300/)).toBeVisible();
});
