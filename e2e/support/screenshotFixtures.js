import { test as flowTest, expect, expectAccessiblePage } from './fixtures';

export { expect };

const STANDARD_WIDTH = 390;
const ANIMATION_DURATION_MS = 700;

/** A test with `@content` in its title also runs on the small viewport. */
export const test = flowTest.extend({
  /** Writes screenshots/LANGUAGE/NAME.png, where NAME is SCREEN-STATE, and runs axe-core. */
  async capture({ app, page, viewport }, provide) {
    const isSmall = viewport.width < STANDARD_WIDTH;
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: isSmall ? { top: 20 } : { top: 47, bottom: 34 },
    });

    await provide(async (name, options) => {
      // Sheets and maps animate in JavaScript, which Playwright cannot fast-forward.
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      const suffix = isSmall ? `-${viewport.width}` : '';
      await page.screenshot({
        path: `screenshots/${app.language}/${name}${suffix}.png`,
        ...options,
      });
      await expectAccessiblePage(page);
    });
  },
});
