import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function DeleteAccountScreen() {
  return (
    <Screen>
      <TabHeader title="DeleteAccount" />
    </Screen>
  );
}
