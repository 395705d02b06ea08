import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function LegalTextScreen() {
  return (
    <Screen>
      <TabHeader title="LegalText" />
    </Screen>
  );
}
