import { VISITOR_EMAIL } from './AppDriver';

/** Enters an address on the open Sign In screen, and returns the code that the server mailed. */
export async function requestCode(app, email = VISITOR_EMAIL) {
  await app.getField(app.t('signIn.emailLabel')).fill(email);
  await app.pressButton(app.t('signIn.sendCode'));
  await app.getField(app.t('signIn.codeLabel')).waitFor();
  return app.server.readMailedCode(email);
}

/** Signs a new user up on the open Sign In screen. */
export async function completeSignIn(app) {
  const code = await requestCode(app);
  await app.getField(app.t('signIn.codeLabel')).fill(code);
  await app.getField(app.t('name.label')).fill('Sample Traveller');
  await app.pressButton(app.t('signIn.continue'));
}

/** Launches the app and opens the Account row whose label has the translation key `labelKey`. */
export async function openAccountRow(app, labelKey) {
  await app.launch();
  await app.openTab('account');
  await app.pressButton(app.t(labelKey));
}
