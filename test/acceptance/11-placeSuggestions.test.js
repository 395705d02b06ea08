import { screen } from '@testing-library/react-native';

import { enterSearchText } from '../planActions';
import { renderApp } from '../renderApp';
import { pressButton } from '../userActions';

test('typing a destination shows suggestions with the provider attribution under them', async () => {
  await renderApp();

  await pressButton(/^To,/);
  await enterSearchText('shimo');

  const [station, busStop, poi, lastLine] = screen.getAllByText(/Shimoda|^Places ·/);
  expect(station).toHaveTextContent('Izukyu-Shimoda');
  expect(busStop).toHaveTextContent('Shimoda Station');
  expect(poi).toHaveTextContent('Shimoda Aquarium');
  expect(lastLine).toHaveTextContent('Places · Kinme sample timetable for Izu');
});
