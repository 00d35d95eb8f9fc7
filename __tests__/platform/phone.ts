/**
 * Starts a fresh JavaScript world as the given phone, with these native
 * modules. Require the adapter afterwards: libraries read both on import.
 */
export function bootPhone(os, nativeModules = {}) {
  jest.resetModules();
  const reactNative = require("react-native");
  reactNative.Platform.OS = os;
  Object.assign(reactNative.NativeModules, nativeModules);
  return reactNative;
}

/** What NativeEventEmitter asks of a native module. */
export const EMITS_EVENTS = { addListener() {}, removeListeners() {} };

/** Lets every pending promise callback run. */
export function settle() {
  return new Promise(jest.requireActual("node:timers").setImmediate);
}
