import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabBar } from './TabBar';
import { AccountScreen } from '../screens/account/AccountScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { PlanScreen } from '../screens/plan/PlanScreen';
import { TicketsScreen } from '../screens/tickets/TicketsScreen';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Plan" component={PlanScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Tickets" component={TicketsScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
