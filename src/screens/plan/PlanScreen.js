import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function PlanScreen() {
  return (
    <Screen>
      <TabHeader title="Plan" />
    </Screen>
  );
}
