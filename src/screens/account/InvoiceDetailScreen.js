import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function InvoiceDetailScreen() {
  return (
    <Screen>
      <TabHeader title="InvoiceDetail" />
    </Screen>
  );
}
