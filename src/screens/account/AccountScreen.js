import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function AccountScreen() {
  return (
    <Screen>
      <TabHeader title="Account" />
    </Screen>
  );
}
