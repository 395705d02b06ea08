import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function PurchaseSuccessScreen() {
  return (
    <Screen>
      <TabHeader title="PurchaseSuccess" />
    </Screen>
  );
}
