import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function EditNameScreen() {
  return (
    <Screen>
      <TabHeader title="EditName" />
    </Screen>
  );
}
