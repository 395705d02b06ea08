import { completeSignIn } from '../support/accountSteps';
import { expect, test } from '../support/fixtures';
import { getItineraryCards, planTrip } from '../support/planSteps';
import { choosePass, getQrCode, submitCardForm } from '../support/ticketSteps';

test('a new visitor plans a trip, buys a pass that covers it, and shows it offline', async ({
  app,
}) => {
  await test.step('plan Atami to Izukyu-Shimoda', async () => {
    await app.launch();
    await planTrip(app, 'Atami', 'Izukyu-Shimoda');
    await expect(getItineraryCards(app).first()).toBeVisible();
    await expect(getItineraryCards(app, 'Covered by your pass')).toHaveCount(0);
    await app.goBack();
  });

  await test.step('sign in, save a card and buy a Wide pass', async () => {
    await app.openTab('tickets');
    await app.pressButton('Browse passes');
    await choosePass(app, 'wide');
    await completeSignIn(app);
    await app.pressButton('Add card');
    await submitCardForm(app);
    await app.pressButton('Pay ¥4,300');
    await expect(getQrCode(app)).toBeVisible();
    await app.goBack();
  });

  await test.step('see the trip covered', async () => {
    await app.openTab('plan');
    await app.pressButton('Find routes');
    await expect(getItineraryCards(app, 'Covered by your pass').first()).toBeVisible();
  });

  await test.step('reopen the pass with the API unreachable', async () => {
    await app.goOffline();
    await app.launch();
    await app.pressButton('Show pass');
    await expect(app.getText('有効 Active')).toBeVisible();
    await expect(getQrCode(app)).toBeVisible();
  });
});
