import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function ShuttleBookingScreen() {
  return (
    <Screen>
      <TabHeader title="ShuttleBooking" />
    </Screen>
  );
}
