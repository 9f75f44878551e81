const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Exposes Node's network classes, which jest-expo replaces with mocks that send nothing. */
module.exports = class NetworkEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeNetworkGlobals = { fetch, Headers, Request, Response, AbortController };
  }
};
