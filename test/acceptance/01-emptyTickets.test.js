import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { pressTab } from '../userActions';

test('a new install shows "No passes yet" with a "Browse passes" button', async () => {
  await renderApp();

  await pressTab('Tickets');

  expect(screen.getByText('No passes yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Browse passes' })).toBeEnabled();
});
