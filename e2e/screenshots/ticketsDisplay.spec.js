import { test } from '../support/screenshotFixtures';
import { buyTickets, createBuyer, openOrder } from '../support/ticketSteps';

test.beforeEach(({ app }) => createBuyer(app));

test('an active pass @content', async ({ app, capture }) => {
  await openOrder(app, await app.buyPasses({ quantity: 2 }));
  await capture('ticket-display-active');
  await app.pressButton(app.t('ticketDisplay.details'));
  await capture('ticket-display-details');
});

test('an East pass, offline and after its expiry', async ({ app, server, capture }) => {
  const order = await app.buyPasses({ area: 'east' });
  await openOrder(app, order);
  await app.goOffline();
  await openOrder(app, order);
  await capture('ticket-display-offline');
  await app.page.unrouteAll();
  await server.setClock('2027-05-03T09:41:00+09:00');
  await openOrder(app, order);
  await capture('ticket-display-expired');
});

test('an upcoming pass and its refund @content', async ({ app, capture }) => {
  await openOrder(app, await app.buyPasses({ area: 'east', startDate: '2027-05-15' }));
  await capture('ticket-display-upcoming');
  await app.pressButton(app.t('refund.start'));
  await capture('ticket-display-refund');
  await app.pressButton(app.t('refund.confirm', { amount: '¥3,700' }));
  await app.getText(app.t('refund.completed.message')).waitFor();
  await capture('ticket-display-refunded');
});

test('a refund that the gateway has not confirmed', async ({ app, capture }) => {
  const order = await app.buyPasses({ startDate: '2027-05-15' });
  await openOrder(app, order);
  const pass = { ...order.passes[0], status: 'refunded' };
  await app.routeRequests(/refund$/, (route) => route.fulfill({ status: 202, json: { pass } }));
  await app.pressButton(app.t('refund.start'));
  await app.pressButton('¥');
  await app.getText(app.t('refund.pending.message')).waitFor();
  await capture('ticket-display-refund-pending');
});

test('a refund with an unknown outcome', async ({ app, capture }) => {
  await openOrder(app, await buyTickets(app, { startDate: '2027-05-02', quantity: 2 }));
  await app.failRequests(/refund$/);
  await app.pressButton(app.t('refund.start'));
  await app.pressButton('¥');
  await app.getText(app.t('refund.unknown.title')).waitFor();
  await capture('ticket-display-refund-error');
});

test('an attraction ticket and its use @content', async ({ app, capture }) => {
  await openOrder(app, await buyTickets(app, { quantity: 4 }));
  await capture('ticket-display-attraction');
  await app.pressButton(app.t('redemption.start'));
  await capture('ticket-display-use');
  await app.pressButton(app.t('redemption.useAll', { ticketCount: 4 }));
  await capture('ticket-display-used');
});

test('a pass that is not on the phone', async ({ app, capture }) => {
  await app.launch('/passes/unknown');
  await app.getText(app.t('ticketDisplay.missingTitle')).waitFor();
  await capture('ticket-display-missing');
});
