const { defineConfig } = require('@playwright/test');

const { findChromium } = require('./e2e/support/findChromium');

const STANDARD_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

function createScreenshotProjects(language) {
  const project = { testDir: 'e2e/screenshots', use: { language, deviceScaleFactor: 2 } };
  return [
    { ...project, name: `screenshots-${language}` },
    {
      ...project,
      name: `screenshots-${language}-small`,
      grep: /@content/,
      use: { ...project.use, viewport: SMALL_VIEWPORT },
    },
  ];
}

module.exports = defineConfig({
  globalSetup: './e2e/support/buildDevServer.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: STANDARD_VIEWPORT,
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    ...['en', 'ja'].flatMap(createScreenshotProjects),
  ],
});
