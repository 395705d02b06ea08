import { expect } from '@playwright/test';

import { START_TIME } from '../../test/startTime';
import { test } from '../support/backOfficeScreenshotFixtures';

const DAY_MS = 24 * 60 * 60 * 1000;
/** Indexed by days before START_TIME, a Saturday, so that weekends sell most. */
const WEEKLY_QUANTITIES = [5, 3, 1, 2, 1, 2, 4];

/** Buys passes for the day after, and returns the OrderResult. */
async function buyPassesOnEarlierDay(app, dayCount, quantity) {
  const timeMs = Date.parse(START_TIME) - dayCount * DAY_MS;
  const startDate = new Date(timeMs + DAY_MS).toISOString().slice(0, 10);
  await app.server.setClock(new Date(timeMs).toISOString());
  return app.buyPasses({ area: dayCount % 3 === 0 ? 'wide' : 'east', startDate, quantity });
}

test.beforeEach(async ({ app }) => {
  await app.createSession();
  await app.saveTestCard();
});

test('a month of sales @content', async ({ app, office, capture, page }) => {
  for (let dayCount = 33; dayCount >= 0; dayCount--) {
    const { passes } = await buyPassesOnEarlierDay(app, dayCount, WEEKLY_QUANTITIES[dayCount % 7]);
    if (dayCount % 8 === 0) await app.sendRequest('POST', `/passes/${passes[0].id}/refund`);
  }
  await office.signIn();
  await capture('overview-content');

  await office.openPage('/reports');
  await capture('reports-content');

  await office.openPage('/orders');
  await capture('orders-content');

  await office.openFirstRow();
  await capture('order-content');

  await office.openPage('/orders');
  await page.getByRole('searchbox').fill('nobody@example.com');
  await office.pressButton('common.search');
  await capture('orders-no-match');
});

test('an unconfirmed payment', async ({ app, office, capture, server }) => {
  await server.setPaymentOutcome('timeout');
  const purchase = app.buyPasses();
  await expect.poll(() => app.sendRequest('GET', '/dev/payment/charges')).toHaveLength(1);
  // An earlier time keeps the settlement job from finding the order due.
  await server.setClock('2027-05-01T08:00:00+09:00');
  await purchase;
  await office.signIn();

  await office.openPage('/unresolved');
  await capture('unresolved-content');

  await office.openFirstRow();
  await capture('order-pending');
});
