import { expect, test } from '../support/fixtures';
import { createBuyer, openCheckout } from '../support/ticketSteps';

test('a declined payment shows an error and issues no pass or invoice', async ({ app, server }) => {
  await createBuyer(app);
  await server.setPaymentOutcome('decline');
  await openCheckout(app);

  await app.pressButton('Pay ¥4,300');

  await expect(app.getText('Your card was declined')).toBeVisible();
  const [{ orderId }] = await app.sendRequest('GET', '/dev/payment/charges');
  const { order } = await app.sendRequest('GET', `/orders/${orderId}`);
  expect(order.status).toBe('failed');
  expect(await app.sendRequest('GET', '/passes')).toEqual({ items: [] });
  expect(await app.sendRequest('GET', '/invoices')).toEqual({ items: [] });
});
