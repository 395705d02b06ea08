import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function PassCatalogueScreen() {
  return (
    <Screen>
      <TabHeader title="PassCatalogue" />
    </Screen>
  );
}
