import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function SignInScreen() {
  return (
    <Screen>
      <TabHeader title="SignIn" />
    </Screen>
  );
}
