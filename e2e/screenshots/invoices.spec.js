import { START_TIME } from '../../test/startTime';
import { openAccountRow } from '../support/accountSteps';
import { test } from '../support/screenshotFixtures';

test.beforeEach(({ app }) => app.createSession());

test('invoices @content', async ({ app, capture, server }) => {
  await app.saveTestCard();
  await server.setClock('2027-04-20T10:00:00+09:00');
  const { passes } = await app.buyPasses({ area: 'east' });
  await server.setClock('2027-04-22T10:00:00+09:00');
  await app.sendRequest('POST', `/passes/${passes[0].id}/refund`);
  await server.setClock(START_TIME);
  const aquarium = await app.findPlace('Shimoda Aquarium');
  await app.sendRequest('POST', '/orders', {
    poiId: aquarium.id,
    startDate: '2027-05-02',
    quantity: 2,
    expectedTotalJpy: 4800,
  });
  await app.buyPasses({ quantity: 2 });

  await openAccountRow(app, 'invoices.title');
  await app.getButton('¥8,600').waitFor();
  await capture('invoices-content');
  await app.pressButton('¥8,600');
  await capture('invoice-detail-content');
  await app.goOffline();
  await openAccountRow(app, 'invoices.title');
  await capture('invoices-offline');
  await app.pressButton('−¥3,700');
  await capture('invoice-detail-credit-note-offline');
});

test('invoices without content', async ({ app, capture, page }) => {
  await app.stallRequests(/^\/invoices/);
  await openAccountRow(app, 'invoices.title');
  await capture('invoices-loading');
  await app.failRequests(/^\/invoices/);
  await openAccountRow(app, 'invoices.title');
  await capture('invoices-error');
  await page.unrouteAll();
  await app.pressButton(app.t('common.retry'));
  await app.getText(app.t('invoices.emptyTitle')).waitFor();
  await capture('invoices-empty');
});
