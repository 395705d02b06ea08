import { expect, test } from '../support/fixtures';
import { createBuyer, openCheckout, openTickets } from '../support/ticketSteps';

test('a lost gateway reply and a killed app end in one charge and a pass', async ({
  app,
  server,
}) => {
  const listCharges = () => app.sendRequest('GET', '/dev/payment/charges');
  await createBuyer(app);
  await server.setPaymentOutcome('timeout');
  await openCheckout(app);
  await app.pressButton('Pay ¥4,300');
  await expect.poll(listCharges).toHaveLength(1);

  await openTickets(app);

  await expect(app.getText('¥4,300 was charged to your card')).toBeVisible({ timeout: 60_000 });
  await expect(app.getButton('Show pass')).toBeVisible();
  expect(await listCharges()).toMatchObject([{ amountJpy: 4300, status: 'approved' }]);
});
