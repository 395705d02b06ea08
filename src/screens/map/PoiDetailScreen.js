import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function PoiDetailScreen() {
  return (
    <Screen>
      <TabHeader title="PoiDetail" />
    </Screen>
  );
}
