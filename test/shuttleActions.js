import { selectPlace } from './planActions';
import { pressButton, pressTab } from './userActions';

/** Opens Shuttle Booking from the Tickets tab and chooses both places. */
export async function fillShuttleForm(
  pickupName = 'Izukyu-Shimoda',
  dropoffName = 'Shimoda Aquarium',
) {
  await pressTab('Tickets');
  await pressTab('Shuttles');
  await pressButton('Book a shuttle');
  await pressButton(/^Pickup,/);
  await selectPlace(pickupName);
  await pressButton(/^Drop-off,/);
  await selectPlace(dropoffName);
}
