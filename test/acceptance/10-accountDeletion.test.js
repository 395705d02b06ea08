import { screen } from '@testing-library/react-native';

import { issuePaidOrder } from '../../dev/fakeBackend/issuance';
import { createSignedInFixture, renderApp } from '../renderApp';
import { pressButton, pressTab } from '../userActions';

test('check 10: an active pass refuses account deletion with an explanation', async () => {
  const fixture = await createSignedInFixture();
  issuePaidOrder(fixture.backend.state, fixture.user);
  await renderApp(fixture);
  await pressTab('Account');

  await pressButton('Delete account');

  expect(screen.getByText(/You have an active or upcoming pass.*from Mon 3 May/)).toBeOnTheScreen();
  expect(fixture.backend.state.users).toHaveLength(1);
});
