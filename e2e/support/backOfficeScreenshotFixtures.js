import { BackOfficeDriver, LAPTOP_VIEWPORT } from './BackOfficeDriver';
import { test as flowTest, expect, expectAccessiblePage } from './fixtures';

const STANDARD_WIDTH = 390;
const MAX_HEIGHT = 2400;

export const test = flowTest.extend({
  office: ({ app }, provide) => provide(new BackOfficeDriver(app)),

  /** Writes back-office-NAME.png at a laptop's size, and back-office-NAME-WIDTH.png at the phone's. */
  async capture({ page, viewport, language }, provide) {
    async function captureAtSize(size, fileName) {
      await page.setViewportSize(size);
      await page.waitForLoadState();
      const [pageWidth, pageHeight] = await page
        .locator('html')
        .evaluate((root) => [root.scrollWidth, root.scrollHeight]);
      // With `fullPage`, the sidebar and the Save bar would end where the viewport does.
      await page.setViewportSize({ width: size.width, height: Math.min(pageHeight, MAX_HEIGHT) });
      const path = `screenshots/${language}/back-office-${fileName}.png`;
      await page.screenshot({ path, scale: 'css' });
      expect.soft(pageWidth, `width of ${fileName}`).toBeLessThanOrEqual(size.width);
      await expectAccessiblePage(page);
    }

    await provide(async (name, { isLaptopOnly = false } = {}) => {
      if (viewport.width === STANDARD_WIDTH) await captureAtSize(LAPTOP_VIEWPORT, name);
      if (!isLaptopOnly) await captureAtSize(viewport, `${name}-${viewport.width}`);
    });
  },
});
