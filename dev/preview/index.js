import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { enableScreens } from 'react-native-screens';

import { CardFormView } from './CardFormView';
import { display } from './display';
import { invoiceFiles } from './invoiceFiles';
import { location } from './location';
import { MapView } from './MapView';
import { network } from './network';
import { notifications } from './notifications';
import { TimePicker } from './TimePicker';

// Hides inactive tabs from the keyboard, as they are hidden on a phone.
enableScreens();

function doNothing() {}

/** Browser stand-ins for `deviceModules` in src/device. */
export const previewModules = {
  appVersion: Constants.expoConfig.version,
  deviceLanguage: navigator.language.split('-')[0],
  createUuid: () => crypto.randomUUID(),
  fetch: (request) => window.fetch(request),
  hideSplashScreen: doNothing,
  openSettings: doNothing,
  openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
  // A path such as /pois/ID opens like a kinme:// link, but navigation leaves the address at /.
  linking: { prefixes: [], getPathFromState: () => '/' },
  storage: AsyncStorage,
  secureStorage: AsyncStorage,
  haptics: { notifySuccess: doNothing, notifyError: doNothing },
  display,
  invoiceFiles,
  location,
  network,
  notifications,
  CardFormView,
  MapView,
  TimePicker,
};
