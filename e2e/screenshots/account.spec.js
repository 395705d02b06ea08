import { openAccountRow, requestCode } from '../support/accountSteps';
import { test } from '../support/screenshotFixtures';
import { createBooking } from '../support/shuttleSteps';

test('account @content', async ({ app, capture }) => {
  await app.createSession();
  await app.saveTestCard();
  await app.launch();
  await app.openTab('account');
  await app.getText('4242').waitFor();
  await capture('account-content');
  await app.pressButton(app.session.user.displayName);
  await capture('edit-name-content');
  await app.getField(app.t('name.label')).fill('');
  await app.pressButton(app.t('common.save'));
  await capture('edit-name-error');
});

test('account as a guest', async ({ app, capture }) => {
  await app.launch();
  await app.openTab('account');
  await capture('account-signed-out');
  await app.pressButton(app.t('account.language'));
  await capture('account-language');
});

test('account with an expired session, then offline', async ({ app, capture }) => {
  await app.createSession();
  await app.sendRequest('DELETE', '/auth/session');
  await app.launch();
  await app.openTab('account');
  await app.getText(app.t('account.sessionExpired')).waitFor();
  await capture('account-expired');
  await app.goOffline();
  await openAccountRow(app, 'signOut.action');
  await capture('account-offline-sign-out');
});

test('sign in @content', async ({ app, capture }) => {
  await openAccountRow(app, 'account.signInOrUp');
  await capture('sign-in-email');
  const code = await requestCode(app);
  const codeField = app.getField(app.t('signIn.codeLabel'));
  await codeField.fill('481');
  await capture('sign-in-code');
  await codeField.fill(code === '481207' ? '481208' : '481207');
  await app.getText(app.t('errors.code_invalid')).waitFor();
  await capture('sign-in-error');
  await codeField.fill(code);
  await app.getText(app.t('signIn.nameTitle')).waitFor();
  await capture('sign-in-name');
});

test('sign in while slow, then offline', async ({ app, capture }) => {
  await app.stallRequests(/^\/auth/);
  await openAccountRow(app, 'account.signInOrUp');
  await app.getField(app.t('signIn.emailLabel')).fill('traveller@example.com');
  await app.pressButton(app.t('signIn.sendCode'));
  await capture('sign-in-loading');
  await app.goOffline();
  await openAccountRow(app, 'account.signInOrUp');
  await capture('sign-in-offline');
});

test('feedback @content', async ({ app, capture }) => {
  await openAccountRow(app, 'feedback.title');
  await capture('feedback-content');
  await app.pressButton(app.t('feedback.send'));
  await capture('feedback-error');
  await app.getField(app.t('feedback.message')).fill('Is the ferry to Hatsushima covered?');
  await app.goBack();
  await capture('feedback-discard');
  await app.pressButton(app.t('feedback.keepWriting'));
  await app.pressButton(app.t('feedback.send'));
  await app.getText(app.t('feedback.sentTitle')).waitFor();
  await capture('feedback-sent');
});

test('legal pages @content', async ({ app, capture }) => {
  await openAccountRow(app, 'legal.title');
  await app.getButton(app.t('legal.commerceNotice')).waitFor();
  await capture('legal-content');
  await app.pressButton(app.t('legal.commerceNotice'));
  await capture('legal-text-content');
});

test('legal pages and feedback without the server', async ({ app, capture }) => {
  await app.stallRequests(/^\/operator/);
  await openAccountRow(app, 'legal.title');
  await capture('legal-loading');
  await app.failRequests(/^\/operator/);
  await openAccountRow(app, 'legal.title');
  await capture('legal-error');
  await app.goOffline();
  await openAccountRow(app, 'legal.title');
  await capture('legal-offline');
  await openAccountRow(app, 'feedback.title');
  await capture('feedback-offline');
});

test('delete account @content', async ({ app, capture, server }) => {
  await app.createSession();
  await app.saveTestCard();
  await app.buyPasses();
  await createBooking(app, { requestedTime: '2027-05-04T11:05:00+09:00' });
  await openAccountRow(app, 'deleteAccount.title');
  await app.getText(app.t('deleteAccount.refusedTitle')).waitFor();
  await capture('delete-account-refused');
  await server.setClock('2027-05-03T09:41:00+09:00');
  await openAccountRow(app, 'deleteAccount.title');
  await capture('delete-account-content');
  await app.pressButton(app.t('deleteAccount.action'));
  await capture('delete-account-confirm');
  await app.pressButton(app.t('deleteAccount.confirm'));
  await app.getText(app.t('deleteAccount.deletedTitle')).waitFor();
  await capture('delete-account-deleted');
});
