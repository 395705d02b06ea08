import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function RouteDetailScreen() {
  return (
    <Screen>
      <TabHeader title="RouteDetail" />
    </Screen>
  );
}
