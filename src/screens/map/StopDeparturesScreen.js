import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function StopDeparturesScreen() {
  return (
    <Screen>
      <TabHeader title="StopDepartures" />
    </Screen>
  );
}
