import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function MapScreen() {
  return (
    <Screen>
      <TabHeader title="Map" />
    </Screen>
  );
}
