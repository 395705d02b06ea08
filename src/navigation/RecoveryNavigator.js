import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';

import { containerProps, useStackScreenOptions } from './navigationOptions';
import { RecoveryScreen } from '../screens/shared/RecoveryScreen';
import { TicketDisplayScreen } from '../screens/tickets/TicketDisplayScreen';

const Stack = createStackNavigator();

/** Replaces RootNavigator after a render error. It holds just enough to show a pass. */
export function RecoveryNavigator({ onRestart }) {
  const screenOptions = useStackScreenOptions();
  return (
    <NavigationContainer {...containerProps}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Recovery">
          {(props) => <RecoveryScreen {...props} onRestart={onRestart} />}
        </Stack.Screen>
        <Stack.Screen name="TicketDisplay" component={TicketDisplayScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
