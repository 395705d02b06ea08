import { AxeBuilder } from '@axe-core/playwright';
import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { startDevServer } from './devServer';
import { startPreviewServer } from './previewServer';
import { START_TIME } from '../../test/startTime';

export { expect };

/** Each test gets its own Go server and database at START_TIME, and fails on a console error. */
export const test = baseTest.extend({
  language: ['en', { option: true }],
  /** Settings for the dev server, such as `{ DEV_SEED: 'false' }`. */
  serverEnvironment: [{}, { option: true }],

  locale: ({ language }, provide) => provide(language === 'ja' ? 'ja-JP' : 'en-GB'),
  baseURL: ({ previewUrl }, provide) => provide(previewUrl),

  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provide) => {
      const previewServer = await startPreviewServer();
      await provide(previewServer.url);
      previewServer.stop();
    },
    { scope: 'worker' },
  ],

  async server({ serverEnvironment }, provide) {
    const server = await startDevServer(serverEnvironment);
    await server.setClock(START_TIME);
    await provide(server);
    await server.stop();
  },

  async app({ server, page, language }, provide) {
    const consoleErrors = collectConsoleErrors(page);
    await page.addInitScript((apiUrl) => (globalThis.KINME_API_URL = apiUrl), server.url);
    await provide(new AppDriver(page, server, language));
    expect(consoleErrors).toEqual([]);
  },
});

function collectConsoleErrors(page) {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.stack));
  page.on('console', (message) => {
    // Chromium itself logs each refused or aborted request, which tests cause on purpose.
    const isNetworkLog = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isNetworkLog) errors.push(message.text());
  });
  return errors;
}

/** Fails the test, at its end, if axe-core finds a serious or critical violation on the page. */
export async function expectAccessiblePage(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
  expect.soft(descriptions).toEqual([]);
}
