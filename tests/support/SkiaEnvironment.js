const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

let canvasKitPromise;

/** React Native's Jest environment plus the `CanvasKit` global that Skia's mock draws with. */
module.exports = class SkiaEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    canvasKitPromise ??= initializeCanvasKit();
    this.global.CanvasKit = await canvasKitPromise;
  }
};
