import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';

import { linkConfig } from './links';
import { containerProps, useStackScreenOptions } from './navigationOptions';
import { TabNavigator } from './TabNavigator';
import { useDependencies } from '../context/DependenciesContext';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { EditNameScreen } from '../screens/account/EditNameScreen';
import { FeedbackScreen } from '../screens/account/FeedbackScreen';
import { InvoiceDetailScreen } from '../screens/account/InvoiceDetailScreen';
import { InvoicesScreen } from '../screens/account/InvoicesScreen';
import { LegalScreen } from '../screens/account/LegalScreen';
import { LegalTextScreen } from '../screens/account/LegalTextScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { PoiDetailScreen } from '../screens/map/PoiDetailScreen';
import { StopDeparturesScreen } from '../screens/map/StopDeparturesScreen';
import { ChooseOnMapScreen } from '../screens/plan/ChooseOnMapScreen';
import { PlaceSearchScreen } from '../screens/plan/PlaceSearchScreen';
import { RouteDetailScreen } from '../screens/plan/RouteDetailScreen';
import { RouteResultsScreen } from '../screens/plan/RouteResultsScreen';
import { ShuttleBookingDetailScreen } from '../screens/shuttle/ShuttleBookingDetailScreen';
import { ShuttleBookingScreen } from '../screens/shuttle/ShuttleBookingScreen';
import { CheckoutScreen } from '../screens/tickets/CheckoutScreen';
import { PassCatalogueScreen } from '../screens/tickets/PassCatalogueScreen';
import { PaymentProfileScreen } from '../screens/tickets/PaymentProfileScreen';
import { PurchaseSuccessScreen } from '../screens/tickets/PurchaseSuccessScreen';
import { TicketDisplayScreen } from '../screens/tickets/TicketDisplayScreen';

/** @type {ReturnType<typeof createStackNavigator<import('./routeParams').RootStackParams>>} */
const Stack = createStackNavigator();

export function RootNavigator() {
  const { linking: platformLinking } = useDependencies();
  const screenOptions = useStackScreenOptions();
  const linking = useMemo(() => ({ ...platformLinking, config: linkConfig }), [platformLinking]);

  return (
    <NavigationContainer {...containerProps} linking={linking}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="PlaceSearch" component={PlaceSearchScreen} />
        <Stack.Screen name="ChooseOnMap" component={ChooseOnMapScreen} />
        <Stack.Screen name="RouteResults" component={RouteResultsScreen} />
        <Stack.Screen name="RouteDetail" component={RouteDetailScreen} />
        <Stack.Screen name="StopDepartures" component={StopDeparturesScreen} />
        <Stack.Screen name="PoiDetail" component={PoiDetailScreen} />
        <Stack.Screen name="PassCatalogue" component={PassCatalogueScreen} />
        <Stack.Screen name="Checkout" component={CheckoutScreen} />
        <Stack.Screen name="PaymentProfile" component={PaymentProfileScreen} />
        <Stack.Screen name="PurchaseSuccess" component={PurchaseSuccessScreen} />
        <Stack.Screen name="TicketDisplay" component={TicketDisplayScreen} />
        <Stack.Screen name="ShuttleBooking" component={ShuttleBookingScreen} />
        <Stack.Screen name="ShuttleBookingDetail" component={ShuttleBookingDetailScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="EditName" component={EditNameScreen} />
        <Stack.Screen name="Invoices" component={InvoicesScreen} />
        <Stack.Screen name="InvoiceDetail" component={InvoiceDetailScreen} />
        <Stack.Screen name="Feedback" component={FeedbackScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
        <Stack.Screen name="LegalText" component={LegalTextScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
