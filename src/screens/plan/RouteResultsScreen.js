import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function RouteResultsScreen() {
  return (
    <Screen>
      <TabHeader title="RouteResults" />
    </Screen>
  );
}
