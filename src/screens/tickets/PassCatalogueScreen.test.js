import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../dev/fakeBackend/responses';
import { createFixture, renderApp, restartApp, setAirplaneMode } from '../../../test/renderApp';
import { pressButton, pressControl, pressTab } from '../../../test/userActions';

async function openCatalogue() {
  await pressTab('Tickets');
  await pressButton('Browse passes');
}

test('choosing a variant shows its prices', async () => {
  await renderApp();
  await openCatalogue();

  await pressControl('radio', 'Bus only');

  expect(
    screen.getByRole('button', { name: /^Izu East Pass, Bus only.*¥2,200/ }),
  ).toBeOnTheScreen();
  expect(screen.queryByText('¥3,700')).toBeNull();
});

test('an empty catalogue says that no passes are on sale', async () => {
  const fixture = createFixture();
  fixture.backend.state.products = [];
  await renderApp(fixture);

  await openCatalogue();

  expect(screen.getByText('No passes on sale')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const fixture = createFixture();
  fixture.backend.overrideRoute('GET /catalogue', () => createErrorResponse(500, 'internal_error'));
  await renderApp(fixture);
  await openCatalogue();
  fixture.backend.restoreRoute('GET /catalogue');

  await pressButton('Try again');

  expect(screen.getByText('¥3,700')).toBeOnTheScreen();
});

test('the last catalogue is readable offline after a restart', async () => {
  const fixture = await renderApp();
  await openCatalogue();
  await setAirplaneMode(fixture, true);
  await restartApp(fixture);

  await openCatalogue();

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByText('¥3,700')).toBeOnTheScreen();
});
