import { createPublicKey, verify } from 'node:crypto';

import decodeQrCode from 'jsqr';
import { PNG } from 'pngjs';

import { expect, test } from '../support/fixtures';
import {
  buyTickets,
  createBuyer,
  getQrCode,
  openOrder,
  readBandTransform,
} from '../support/ticketSteps';

const SIGNATURE_LENGTH = 64;

test.beforeEach(({ app }) => createBuyer(app));

async function scanScreen(app) {
  const { data, width, height } = PNG.sync.read(await app.page.screenshot());
  return decodeQrCode(data, width, height)?.data;
}

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 }, deviceScaleFactor: 2 });

  test("a screenshot's QR code verifies against the published key", async ({ app }) => {
    await openOrder(app, await app.buyPasses());
    const { items: keys } = await app.sendRequest('GET', '/ticket-keys');

    const token = Buffer.from((await scanScreen(app)).split('/verify/')[1], 'base64url');

    const payload = token.subarray(0, -SIGNATURE_LENGTH);
    const publicKey = createPublicKey({ key: keys[0], format: 'jwk' });
    expect(verify(null, payload, publicKey, token.subarray(-SIGNATURE_LENGTH))).toBe(true);
  });
});

test('paging shows the QR code of the next pass', async ({ app }) => {
  const order = await app.buyPasses({ quantity: 2 });
  await openOrder(app, order);

  await app.pressButton('Next traveller');

  await expect.poll(() => scanScreen(app)).toBe(order.passes[1].qrPayload);
});

test("a link to an order's last pass opens on that page", async ({ app }) => {
  const { passes } = await app.buyPasses({ quantity: 3 });

  await app.launch(`/passes/${passes[2].id}`);

  await expect.poll(() => scanScreen(app)).toBe(passes[2].qrPayload);
});

test('a refunded pass shows the amount and loses its QR code', async ({ app }) => {
  await openOrder(app, await app.buyPasses({ startDate: '2027-05-15' }));

  await app.pressButton('Refund');
  await app.pressButton('Refund ¥4,300');

  await expect(app.getText('¥4,300 refunded to your card')).toBeVisible();
  await expect(getQrCode(app)).toBeHidden();
});

test('a ticket used offline is recorded once the API is reachable', async ({ app, page }) => {
  await openOrder(app, await buyTickets(app));
  await app.goOffline();
  await app.pressButton('Use now');
  await app.pressButton('Use this ticket');
  await expect(app.getText('使用済み Used').first()).toBeVisible();

  await page.unrouteAll();

  await expect
    .poll(() => app.sendRequest('GET', '/tickets'))
    .toMatchObject({ items: [{ status: 'used' }] });
});

test.describe('with Reduce Motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('the band keeps moving after its first cycle', async ({ app, page }) => {
    await openOrder(app, await app.buyPasses());

    await page.waitForTimeout(1_500);

    await expect.poll(() => readBandTransform(app)).not.toBe(await readBandTransform(app));
  });

  test('a sheet opens', async ({ app }) => {
    await openOrder(app, await app.buyPasses());

    await app.pressButton('Details');

    await expect(app.getText('How to use it')).toBeInViewport();
  });
});
