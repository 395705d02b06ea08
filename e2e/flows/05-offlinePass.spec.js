import { expect, test } from '../support/fixtures';
import { createBuyer, getQrCode, openTickets, readBandTransform } from '../support/ticketSteps';

test('in airplane mode a cached pass shows its QR code and the moving band', async ({ app }) => {
  await createBuyer(app);
  await app.buyPasses();
  await openTickets(app);
  await app.getButton('Show pass').waitFor();
  await app.goOffline();

  await openTickets(app);
  await app.pressButton('Show pass');

  await expect(getQrCode(app)).toBeVisible();
  await expect.poll(() => readBandTransform(app)).not.toBe(await readBandTransform(app));
});
