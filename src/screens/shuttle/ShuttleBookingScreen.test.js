import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../dev/fakeBackend/responses';
import { completeSignIn } from '../../../test/accountActions';
import {
  createFixture,
  createSignedInFixture,
  renderApp,
  setAirplaneMode,
} from '../../../test/renderApp';
import { fillShuttleForm } from '../../../test/shuttleActions';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  pressTab,
} from '../../../test/userActions';

async function openFilledForm() {
  const fixture = await renderApp(await createSignedInFixture());
  await fillShuttleForm();
  return fixture;
}

test('during service hours a ride is requested for now, without a time', async () => {
  jest.setSystemTime(Date.parse('2027-05-01T11:00:00+09:00'));
  const { backend } = await openFilledForm();

  await pressButton('Request shuttle');

  expect(backend.listRequests('POST /shuttles')[0].body).not.toHaveProperty('requestedTime');
});

test('a later ride is requested in Japan time', async () => {
  const { backend } = await openFilledForm();
  await pressControl('radio', 'Tomorrow');
  await enterText('Pickup time', '14:30');

  await pressButton('Request shuttle');

  expect(backend.listRequests('POST /shuttles')[0].body.requestedTime).toBe(
    '2027-05-02T05:30:00.000Z',
  );
});

test('a guest signs in and returns to the filled form', async () => {
  const fixture = await renderApp();
  await fillShuttleForm();
  await pressButton('Increase Passengers');
  await pressButton('Request shuttle');

  await completeSignIn(fixture);
  await pressButton('Request shuttle');

  expect(screen.getByText('Free ride · 2 passengers')).toBeOnTheScreen();
});

test('a request that is repeated after a lost reply makes one booking', async () => {
  const { backend } = await openFilledForm();
  backend.overrideRoute('POST /shuttles', (context, handleByDefault) => {
    handleByDefault(context);
    return new Promise(() => {});
  });
  await pressButton('Request shuttle');
  await advanceTime(16_000);
  backend.restoreRoute('POST /shuttles');

  await pressButton('Request shuttle');

  expect(screen.getByText('Confirmed')).toBeOnTheScreen();
  expect(backend.state.shuttleBookings).toHaveLength(1);
});

test('offline, booking is disabled and says why', async () => {
  await setAirplaneMode(await openFilledForm(), true);

  expect(screen.getByRole('button', { name: 'Request shuttle' })).toBeDisabled();
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('the screen says so when the operator runs no shuttle', async () => {
  const fixture = createFixture();
  fixture.backend.overrideRoute('GET /shuttle-service', () =>
    createErrorResponse(404, 'not_found'),
  );
  await renderApp(fixture);
  await pressTab('Tickets');
  await pressTab('Shuttles');

  await pressButton('Book a shuttle');

  expect(screen.getByText('No shuttle right now')).toBeOnTheScreen();
});
