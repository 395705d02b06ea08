import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

const TAG = 'ticketDisplay';

let previousBrightness;

async function raiseBrightness() {
  previousBrightness = await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(1);
}

// Android overrides the brightness of the app's window only; iOS changes the system's setting.
function restoreBrightness() {
  return Platform.OS === 'android'
    ? Brightness.restoreSystemBrightnessAsync()
    : Brightness.setBrightnessAsync(previousBrightness);
}

/** Returns a setter whose changes run in order. A failure never keeps a pass from showing. */
function createSetter(enable, disable) {
  let lastChange = Promise.resolve();
  return (isEnabled) => {
    lastChange = lastChange
      .then(isEnabled ? enable : disable)
      .catch((error) => console.warn('a display setting failed:', error));
  };
}

export const display = {
  setFullBrightness: createSetter(raiseBrightness, restoreBrightness),
  setKeepAwake: createSetter(
    () => activateKeepAwakeAsync(TAG),
    () => deactivateKeepAwake(TAG),
  ),
  setCaptureBlocked: createSetter(
    () => preventScreenCaptureAsync(TAG),
    () => allowScreenCaptureAsync(TAG),
  ),
};
