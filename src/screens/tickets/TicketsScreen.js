import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function TicketsScreen() {
  return (
    <Screen>
      <TabHeader title="Tickets" />
    </Screen>
  );
}
