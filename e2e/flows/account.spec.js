import fs from 'node:fs/promises';

import { openAccountRow } from '../support/accountSteps';
import { expect, test } from '../support/fixtures';
import { createBuyer } from '../support/ticketSteps';

test.beforeEach(async ({ app }) => {
  await createBuyer(app);
  await app.buyPasses();
});

test('an account is deleted once its pass has expired', async ({ app, server }) => {
  await server.setClock('2027-05-03T00:00:00+09:00');
  await openAccountRow(app, 'deleteAccount.title');

  await app.pressButton('Delete my account');
  await app.pressButton('Delete permanently');

  await expect(app.getText('Account deleted')).toBeVisible();
  await expect(app.sendRequest('GET', '/account')).rejects.toThrow('unauthorized');
});

test("an invoice's PDF is shared with the API unreachable", async ({ app, page }) => {
  await app.launch();
  await expect
    .poll(() => page.evaluate(async () => Boolean(await caches.match('/Kinme-2027-000001.pdf'))))
    .toBe(true);
  await app.goOffline();
  await openAccountRow(app, 'invoices.title');
  await app.pressButton('Izu Wide Pass');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressButton('Share PDF'),
  ]);

  expect(await fs.readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
});
