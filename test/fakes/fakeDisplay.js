export function createFakeDisplay() {
  const settings = { isFullBrightness: false, isKeptAwake: false, isCaptureBlocked: false };
  const createSetter = (name) => (isEnabled) => {
    settings[name] = isEnabled;
  };
  return {
    settings,
    setFullBrightness: createSetter('isFullBrightness'),
    setKeepAwake: createSetter('isKeptAwake'),
    setCaptureBlocked: createSetter('isCaptureBlocked'),
  };
}
