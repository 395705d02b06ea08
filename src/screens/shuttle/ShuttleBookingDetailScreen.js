import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function ShuttleBookingDetailScreen() {
  return (
    <Screen>
      <TabHeader title="ShuttleBookingDetail" />
    </Screen>
  );
}
