import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function InvoicesScreen() {
  return (
    <Screen>
      <TabHeader title="Invoices" />
    </Screen>
  );
}
