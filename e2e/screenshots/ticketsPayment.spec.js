import { openAccountRow } from '../support/accountSteps';
import { test } from '../support/screenshotFixtures';
import { getCardForm, loseConnection, openCheckout, submitCardForm } from '../support/ticketSteps';

const PROFILE_PATH = /^\/payment-profile$/;

test.beforeEach(({ app }) => app.createSession());

test('Payment Profile @content', async ({ app, capture }) => {
  await openAccountRow(app, 'paymentProfile.title');
  await capture('payment-profile-empty');
  await app.pressButton(app.t('paymentProfile.add'));
  await getCardForm(app).waitFor();
  await capture('payment-profile-form');
  await submitCardForm(app);
  await app.getText(app.t('paymentProfile.saved')).waitFor();
  await capture('payment-profile-content');
  await app.pressButton(app.t('paymentProfile.delete'));
  await capture('payment-profile-delete');
});

test('Payment Profile with an expired card', async ({ app, capture }) => {
  const json = { ...(await app.saveTestCard()), expMonth: 4, expYear: 2027 };
  await app.routeRequests(PROFILE_PATH, (route) => route.fulfill({ json }));
  await openCheckout(app);
  await capture('checkout-card-expired');
  await app.pressButton(app.t('checkout.changeCard'));
  await capture('payment-profile-expired');
});

test('Payment Profile, offline', async ({ app, capture }) => {
  await app.saveTestCard();
  await openAccountRow(app, 'paymentProfile.title');
  await app.getButton(app.t('paymentProfile.replace')).waitFor();
  await loseConnection(app);
  await capture('payment-profile-offline');
});

test('Payment Profile when the card does not load', async ({ app, capture }) => {
  await app.stallRequests(PROFILE_PATH);
  await openAccountRow(app, 'paymentProfile.title');
  await capture('payment-profile-loading');
  await app.failRequests(PROFILE_PATH);
  await openAccountRow(app, 'paymentProfile.title');
  await capture('payment-profile-error');
  await app.page.unrouteAll();
  await app.sendRequest('DELETE', '/auth/session');
  await app.pressButton(app.t('common.retry'));
  await capture('payment-profile-signed-out');
});

test('Payment Profile when the form does not load', async ({ app, capture }) => {
  await openAccountRow(app, 'paymentProfile.title');
  await app.stallRequests(/^\/dev\//);
  await app.pressButton(app.t('paymentProfile.add'));
  await app.getText(app.t('paymentProfile.formFailedTitle')).waitFor({ timeout: 40_000 });
  await capture('payment-profile-form-error');
});
