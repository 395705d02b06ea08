import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createErrorResponse } from '../../../dev/fakeBackend/responses';
import { createSignedInFixture, renderApp, setAirplaneMode } from '../../../test/renderApp';
import { createBuyerFixture } from '../../../test/ticketActions';
import { advanceTime, pressButton, pressTab } from '../../../test/userActions';
import { REQUEST_TIMEOUT_MS } from '../../config/api';

const OLD_CARD = { cardBrand: 'JCB', last4: '0505' };
const OLD_CARD_NAME = 'JCB •••• 0505';

async function renderPaymentProfile(fixture) {
  await renderApp(fixture);
  await pressTab('Account');
  await pressButton(/^Payment method/);
  return fixture;
}

async function renderReplacementForm(cardFormOutcome = 'confirm') {
  const fixture = await renderPaymentProfile(await createBuyerFixture(OLD_CARD));
  fixture.backend.state.cardFormOutcome = cardFormOutcome;
  await pressButton('Replace card');
  return fixture;
}

test('an added card shows its brand, last four digits and expiry', async () => {
  await renderPaymentProfile(await createSignedInFixture());

  await pressButton('Add card');
  await pressButton('Save card');

  expect(screen.getByText('Visa •••• 4242')).toBeOnTheScreen();
  expect(screen.getByText('Expires 08/29')).toBeOnTheScreen();
});

test('a card that the gateway does not confirm leaves the old card', async () => {
  await renderReplacementForm('reject');

  await pressButton('Save card');

  expect(screen.getByText(/^Your card wasn't confirmed/)).toBeOnTheScreen();
  expect(screen.getByText(OLD_CARD_NAME)).toBeOnTheScreen();
});

test('Back closes the form and keeps the old card', async () => {
  await renderReplacementForm();

  await pressButton('Back');

  expect(screen.getByText(OLD_CARD_NAME)).toBeOnTheScreen();
});

test("Android's back button closes only the form", async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderReplacementForm();
  const listeners = addEventListener.mock.calls.map(([, listener]) => listener);

  act(() => void listeners.findLast((listener) => listener()));
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Replace card' })).toBeOnTheScreen();
});

test('a form that failed to load can be loaded again', async () => {
  const { backend } = await renderReplacementForm('loadError');
  backend.state.cardFormOutcome = 'confirm';

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Save card' })).toBeOnTheScreen();
});

test('a form that never loads times out', async () => {
  await renderReplacementForm('loadTimeout');

  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(screen.getByText("The form didn't load")).toBeOnTheScreen();
});

test('a failed save is repeated without entering the card again', async () => {
  const { backend } = await renderReplacementForm();
  backend.overrideRoute('PUT /payment-profile', () => createErrorResponse(500, 'internal_error'));
  await pressButton('Save card');
  backend.restoreRoute('PUT /payment-profile');

  await pressButton('Finish saving card');

  expect(screen.getByText('Visa •••• 4242')).toBeOnTheScreen();
});

test('an expired card is flagged', async () => {
  await renderPaymentProfile(await createBuyerFixture({ expMonth: 4, expYear: 2027 }));

  expect(screen.getByText('Expired 04/27')).toBeOnTheScreen();
});

test('a confirmed deletion removes the card', async () => {
  const { backend } = await renderPaymentProfile(await createBuyerFixture());

  await pressButton('Delete card');
  await pressButton('Delete this card');

  expect(screen.getByText('No card saved')).toBeOnTheScreen();
  expect(backend.state.cardByUserId).toEqual({});
});

test('offline, the card cannot be changed', async () => {
  const fixture = await renderPaymentProfile(await createBuyerFixture());

  await setAirplaneMode(fixture, true);

  expect(screen.getByRole('button', { name: 'Replace card' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Delete card' })).toBeDisabled();
});
