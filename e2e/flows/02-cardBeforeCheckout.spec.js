import { expect, test } from '../support/fixtures';
import { openCheckout, submitCardForm } from '../support/ticketSteps';

test('without a card, Payment Profile opens first and then returns to Checkout', async ({
  app,
}) => {
  await app.createSession();
  await openCheckout(app, 'east');
  await expect(app.getText('No card saved')).toBeVisible();

  await app.pressButton('Add card');
  await submitCardForm(app);

  await expect(app.getButton('Pay ¥3,700')).toBeEnabled();
  await expect(app.getText('Visa •••• 4242')).toBeVisible();
});
