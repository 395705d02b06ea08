import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function PaymentProfileScreen() {
  return (
    <Screen>
      <TabHeader title="PaymentProfile" />
    </Screen>
  );
}
