import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function ChooseOnMapScreen() {
  return (
    <Screen>
      <TabHeader title="ChooseOnMap" />
    </Screen>
  );
}
