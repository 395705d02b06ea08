import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function LegalScreen() {
  return (
    <Screen>
      <TabHeader title="Legal" />
    </Screen>
  );
}
