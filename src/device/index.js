import AsyncStorage from '@react-native-async-storage/async-storage';
import { fetch } from 'expo/fetch';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as Linking from 'expo-linking';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';

import { CardFormView } from './CardFormView';
import { display } from './display';
import { haptics } from './haptics';
import { invoiceFiles } from './invoiceFiles';
import { location } from './location';
import { MapView } from './MapView';
import { network } from './network';
import { notifications } from './notifications';
import { secureStorage } from './secureStorage';
import { TimePicker } from './TimePicker';

SplashScreen.preventAutoHideAsync();

/** The phone's real modules. The rest of the app reaches them through useDependencies. */
export const deviceModules = {
  appVersion: Constants.expoConfig.version,
  deviceLanguage: getLocales()[0].languageCode,
  createUuid: randomUUID,
  fetch,
  hideSplashScreen: SplashScreen.hide,
  openSettings: Linking.openSettings,
  openUrl: Linking.openURL,
  /** The platform's part of React Navigation's `linking` option. */
  linking: { prefixes: ['kinme://'] },
  storage: AsyncStorage,
  display,
  haptics,
  invoiceFiles,
  location,
  network,
  notifications,
  secureStorage,
  CardFormView,
  MapView,
  TimePicker,
};
