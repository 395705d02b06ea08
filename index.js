import { registerRootComponent } from 'expo';

import App from './App';
import { API_URL } from './src/config/api';
import { deviceModules } from './src/device';

const dependencies = { ...deviceModules, apiUrl: API_URL };

registerRootComponent(function ProductionApp() {
  return <App dependencies={dependencies} />;
});
