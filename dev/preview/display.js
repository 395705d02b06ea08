/** A browser has none of these settings. */
export const display = {
  setFullBrightness() {},
  setKeepAwake() {},
  setCaptureBlocked() {},
};
