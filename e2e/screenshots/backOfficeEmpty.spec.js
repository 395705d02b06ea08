import { test } from '../support/backOfficeScreenshotFixtures';

const SECTION_GROUPS = {
  sales: ['orders', 'unresolved', 'reports'],
  catalogue: ['products', 'areas', 'pois', 'stations'],
  shuttle: ['schedule', 'vehicles', 'zone'],
  service: ['feedback', 'notices', 'seller', 'audit'],
};

test.use({ serverEnvironment: { DEV_SEED: 'false' } });

test('signing in to a new installation @content', async ({ office, capture }) => {
  await office.openPage();
  await capture('sign-in-email');

  const code = await office.requestCode();
  await capture('sign-in-code');

  await office.submitCode('12345');
  await capture('sign-in-invalid');

  await office.submitCode(code);
  await capture('overview-empty');

  await office.pressButton('nav.menu');
  await capture('menu-open');

  await office.openPage('/unknown');
  await capture('error-not-found');
});

for (const [group, sections] of Object.entries(SECTION_GROUPS)) {
  test(`empty ${group} pages`, async ({ office, capture }) => {
    await office.signIn();

    for (const section of sections) {
      await office.openPage(`/${section}`);
      await capture(`${section}-empty`);
    }
  });
}

test('a form submitted after the session has ended', async ({ office, capture, context }) => {
  await office.signIn();
  await office.openPage('/vehicles/new');
  await context.clearCookies();

  await office.pressButton('form.save');

  await capture('error-signed-out');
});
