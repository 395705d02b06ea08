import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function FeedbackScreen() {
  return (
    <Screen>
      <TabHeader title="Feedback" />
    </Screen>
  );
}
