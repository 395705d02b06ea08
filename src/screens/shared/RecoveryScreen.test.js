import { screen } from '@testing-library/react-native';

import { issuePaidOrder } from '../../../dev/fakeBackend/issuance';
import { createSignedInFixture, renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

async function renderAppWithBrokenMap() {
  const fixture = await createSignedInFixture();
  issuePaidOrder(fixture.backend.state, fixture.user);
  fixture.device.MapView = jest.fn(() => {
    throw new Error('injected render error');
  });
  await renderApp(fixture);
  console.error.mockClear();
  return fixture;
}

test('a pass opens from the recovery screen', async () => {
  await renderAppWithBrokenMap();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressButton(/Izu Wide Pass/);

  expect(screen.getByText('Show to staff')).toBeOnTheScreen();
});

test('a restart returns to the app', async () => {
  const { device } = await renderAppWithBrokenMap();
  device.MapView.mockImplementation(() => null);

  await pressButton('Restart Kinme');

  expect(screen.getByRole('tab', { name: 'Plan' })).toBeOnTheScreen();
});
