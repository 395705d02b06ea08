import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function CheckoutScreen() {
  return (
    <Screen>
      <TabHeader title="Checkout" />
    </Screen>
  );
}
