import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import App from '../App';
import { API_URL } from '../src/config/api';

const DEV_SERVER_PORT = 8080;

// The dev server runs on the same machine as the bundler.
const bundlerHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

const dependencies = {
  ...(Platform.OS === 'web'
    ? require('./preview').previewModules
    : require('../src/device').deviceModules),
  // Playwright starts a server for each test and sets KINME_API_URL before the page loads.
  apiUrl: globalThis.KINME_API_URL ?? API_URL ?? `http://${bundlerHost}:${DEV_SERVER_PORT}`,
};

registerRootComponent(function DevelopmentApp() {
  return <App dependencies={dependencies} />;
});
