const { testEnvironment } = require('@react-native/jest-preset');
const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const tsx = require('tsx/cjs/api');

const ReactNativeEnvironment = require(testEnvironment);

module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    // Skia's Jest mock draws with it.
    this.global.CanvasKit = await loadCanvasKit();
    // The server runs outside the sandbox, on Node's own globals and timers.
    this.global.startServer = () =>
      tsx
        .require('../../standIns/server', module.filename)
        .startTestServer('memory');
    // Without it, libraries take Jest for Chrome's debugger.
    this.global.nativeCallSyncHook = () => {};
    // Node has these and Hermes doesn't, so the entry's polyfills have to work.
    for (const name of ['crypto', 'TextDecoder', 'structuredClone']) {
      delete this.global[name];
    }
  }
};
