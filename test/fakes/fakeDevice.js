import { randomUUID } from 'node:crypto';

import { TextInput } from 'react-native';

import { createFakeCardFormView } from './fakeCardFormView';
import { createFakeDisplay } from './fakeDisplay';
import { FakeMapView } from './FakeMapView';
import { createFakeNotifications } from './fakeNotifications';
import { createFakeStorage } from './fakeStorage';

export const IZU_KOGEN_POSITION = { lat: 34.8773, lng: 139.1082 };

/** Fakes for `deviceModules` in src/device. Their state outlives a restart of the app. */
export function createFakeDevice(backend) {
  return {
    appVersion: '1.0.0',
    deviceLanguage: 'en',
    createUuid: randomUUID,
    fetch: backend.fetch,
    hideSplashScreen: jest.fn(),
    openSettings: jest.fn(),
    openUrl: jest.fn(async () => {}),
    linking: { prefixes: ['kinme://'], getInitialURL: () => null },
    storage: createFakeStorage(),
    secureStorage: createFakeStorage(),
    display: createFakeDisplay(),
    haptics: { notifySuccess: jest.fn(), notifyError: jest.fn() },
    invoiceFiles: createFakeInvoiceFiles(backend),
    location: {
      hasPermission: jest.fn(async () => false),
      requestPermission: jest.fn(async () => true),
      getPosition: jest.fn(async () => IZU_KOGEN_POSITION),
    },
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    CardFormView: createFakeCardFormView(backend),
    MapView: FakeMapView,
    TimePicker: FakeTimePicker,
  };
}

function createFakeNetwork() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitChange: (isConnected) => listeners.forEach((listener) => listener(isConnected)),
  };
}

function createFakeInvoiceFiles(backend) {
  const fileNames = new Set();
  return {
    fileNames,
    hasPdf: async (fileName) => fileNames.has(fileName),
    async downloadPdf(fileName, url, headers) {
      const response = await backend.fetch(new Request(url, { headers }));
      if (!response.ok) throw new Error(`the download has status ${response.status}`);
      fileNames.add(fileName);
    },
    sharePdf: jest.fn(async () => {}),
    deleteAll: async () => fileNames.clear(),
  };
}

function FakeTimePicker({ label, timeOfDay, onChange }) {
  return <TextInput aria-label={label} value={timeOfDay} onChangeText={onChange} />;
}
