import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function TicketDisplayScreen() {
  return (
    <Screen>
      <TabHeader title="TicketDisplay" />
    </Screen>
  );
}
