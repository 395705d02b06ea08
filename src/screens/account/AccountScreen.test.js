import { screen } from '@testing-library/react-native';

import { issuePaidOrder } from '../../../dev/fakeBackend/issuance';
import { addShuttleBooking } from '../../../dev/fakeBackend/shuttles';
import { signOut } from '../../../test/accountActions';
import {
  createFixture,
  createSignedInFixture,
  renderApp,
  restartApp,
  setAirplaneMode,
} from '../../../test/renderApp';
import { pressButton, pressControl, pressTab } from '../../../test/userActions';

async function switchToJapanese() {
  await pressTab('Account');
  await pressButton(/^Language/);
  await pressControl('radio', '日本語');
}

async function renderAppWithPurchases() {
  const fixture = await createSignedInFixture();
  issuePaidOrder(fixture.backend.state, fixture.user);
  addShuttleBooking(fixture.backend.state, fixture.user);
  return renderApp(fixture);
}

test("a new install follows the phone's language", async () => {
  const fixture = createFixture();
  fixture.device.deviceLanguage = 'ja';

  await renderApp(fixture);

  expect(screen.getByRole('tab', { name: 'アカウント' })).toBeOnTheScreen();
});

test("a guest's language choice survives a restart", async () => {
  const fixture = await renderApp();
  await switchToJapanese();

  await restartApp(fixture);

  expect(screen.getByRole('tab', { name: 'アカウント' })).toBeOnTheScreen();
});

test('a language chosen offline reaches the server after reconnecting', async () => {
  const fixture = await renderApp(await createSignedInFixture());
  await setAirplaneMode(fixture, true);
  await switchToJapanese();

  await setAirplaneMode(fixture, false);

  expect(fixture.backend.state.users[0].language).toBe('ja');
});

test('sign-out revokes the token', async () => {
  const { backend } = await renderAppWithPurchases();

  await signOut();

  expect(backend.state.userIdByToken).toEqual({});
});

test("sign-out leaves nothing of the user in the phone's storage", async () => {
  const { device, user } = await renderAppWithPurchases();

  await signOut();

  expect([...device.storage.values].join()).not.toContain(user.id);
  expect(device.secureStorage.values.size).toBe(0);
  expect(device.invoiceFiles.fileNames.size).toBe(0);
});

test('offline, sign-out warns that passes need a connection to come back', async () => {
  await setAirplaneMode(await renderAppWithPurchases(), true);
  await pressTab('Account');

  await pressButton('Sign out');

  expect(screen.getByText(/need a connection to sign in again/)).toBeOnTheScreen();
});

test("the legal pages show the operator's text", async () => {
  await renderApp();
  await pressTab('Account');
  await pressButton('Terms and data credits');

  await pressButton('Terms of use');

  expect(screen.getByText('A pass is valid for two days.')).toBeOnTheScreen();
});
