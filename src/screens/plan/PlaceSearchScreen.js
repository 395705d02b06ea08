import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function PlaceSearchScreen() {
  return (
    <Screen>
      <TabHeader title="PlaceSearch" />
    </Screen>
  );
}
