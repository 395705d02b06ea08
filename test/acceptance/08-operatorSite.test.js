import { mobilityStations } from '../../dev/fakeBackend/mobilityStations';
import { openMap } from '../mapActions';
import { pressButton } from '../userActions';

test('"Open operator site" opens a bike station\'s stored URL in the system browser', async () => {
  const { device } = await openMap();

  await pressButton('Shuzenji West Exit, Bike rental');
  await pressButton('Open operator site');

  expect(device.openUrl).toHaveBeenCalledWith(mobilityStations.bike.websiteUrl);
});
