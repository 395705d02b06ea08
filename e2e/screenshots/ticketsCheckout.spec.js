import { test } from '../support/screenshotFixtures';
import {
  createBuyer,
  findAquarium,
  getPayButton,
  getQrCode,
  loseConnection,
  openCheckout,
} from '../support/ticketSteps';

test('Checkout, signed out', async ({ app, capture }) => {
  await openCheckout(app, 'east');
  await app.getButton(app.t('signIn.sendCode')).waitFor();
  await app.goBack();
  await capture('checkout-signed-out');
});

test.describe('with a saved card', () => {
  test.beforeEach(({ app }) => createBuyer(app));

  test('Checkout and Purchase Success @content', async ({ app, capture }) => {
    await openCheckout(app);
    await app.pressButton(
      app.t('common.increase', { label: app.t('checkout.quantityLabel.pass') }),
    );
    await capture('checkout-content');
    await app.page.getByRole('radio', { name: app.t('common.tomorrow') }).click();
    await getPayButton(app).click();
    await app.getText(app.t('purchase.complete')).waitFor();
    await capture('purchase-success-content');
  });

  test('Checkout for an attraction @content', async ({ app, capture }) => {
    await app.launch(`/pois/${(await findAquarium(app)).id}`);
    await app.pressButton(app.t('poi.buyTicket'));
    await capture('checkout-attraction');
    await getPayButton(app).click();
    await getQrCode(app).waitFor();
    await capture('ticket-display-new-purchase');
  });

  test('Checkout with advice', async ({ app, server, capture }) => {
    await app.buyPasses({ area: 'east' });
    await server.setClock('2027-05-01T18:30:00+09:00');
    await openCheckout(app);
    await capture('checkout-late-and-overlapping');
    await server.setClock('2027-05-02T00:01:00+09:00');
    await app.page.evaluate(() => window.dispatchEvent(new Event('online')));
    await app.getText(app.t('checkout.datePassed')).waitFor();
    await capture('checkout-date-passed');
  });

  test('Checkout after a decline, and offline', async ({ app, server, capture }) => {
    await server.setPaymentOutcome('decline');
    await openCheckout(app);
    await getPayButton(app).click();
    await app.getButton(app.t('purchase.dismiss')).waitFor();
    await capture('checkout-declined');
    await app.pressButton(app.t('purchase.dismiss'));
    await loseConnection(app);
    await capture('checkout-offline');
    await app.page.unrouteAll();
    await app.page.evaluate(() => window.dispatchEvent(new Event('online')));
    await app.getText(app.t('offline.reconnected')).waitFor();
    await capture('checkout-reconnected');
  });

  test('Checkout with an unknown outcome', async ({ app, capture }) => {
    await app.stallRequests(/^\/orders$/);
    await openCheckout(app);
    await getPayButton(app).click();
    await capture('checkout-processing');
    await app.getText(app.t('purchase.checking')).waitFor();
    await capture('checkout-checking');
    await app.pressButton(app.t('purchase.goToTickets'));
    await capture('tickets-checking');
  });

  test('Checkout while its card loads', async ({ app, capture }) => {
    await app.stallRequests(/^\/payment-profile$/);
    await openCheckout(app);
    await capture('checkout-loading');
  });

  test('Checkout whose card failed to load', async ({ app, capture }) => {
    await app.failRequests(/^\/payment-profile$/);
    await openCheckout(app);
    await app.getButton(app.t('checkout.cardLoadFailed')).waitFor();
    await capture('checkout-error');
  });

  test('Checkout after a price change', async ({ app, capture }) => {
    const catalogue = await app.sendRequest('GET', '/catalogue');
    const products = catalogue.products.map((product) => ({ ...product, priceJpy: 4000 }));
    await app.routeRequests(/^\/catalogue$/, (route) =>
      route.fulfill({ json: { ...catalogue, products } }),
    );
    await openCheckout(app);
    await app.page.unrouteAll();
    await getPayButton(app).click();
    await app.getButton(app.t('checkout.pay', { amount: '¥4,300' })).waitFor();
    await capture('checkout-price-changed');
  });

  test('Checkout for a withdrawn pass', async ({ app, capture }) => {
    await openCheckout(app);
    const refusal = { status: 409, json: { code: 'not_on_sale', reason: 'injected refusal' } };
    await app.routeRequests(/^\/orders$/, (route) => route.fulfill(refusal));
    await app.routeRequests(/^\/catalogue$/, (route) =>
      route.fulfill({ json: { products: [], areas: [] } }),
    );
    await getPayButton(app).click();
    await capture('checkout-not-on-sale');
  });
});
