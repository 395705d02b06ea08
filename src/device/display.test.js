import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';

import { display } from './display';

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(async () => 0.4),
  setBrightnessAsync: jest.fn(async () => {}),
  restoreSystemBrightnessAsync: jest.fn(async () => {}),
}));

test('brightness is restored even if it is switched off before it has been raised', async () => {
  display.setFullBrightness(true);
  display.setFullBrightness(false);
  await jest.runAllTimersAsync();

  expect({
    levels: Brightness.setBrightnessAsync.mock.calls.flat(),
    systemRestoreCount: Brightness.restoreSystemBrightnessAsync.mock.calls.length,
  }).toEqual(
    Platform.select({
      ios: { levels: [1, 0.4], systemRestoreCount: 0 },
      android: { levels: [1], systemRestoreCount: 1 },
    }),
  );
});
