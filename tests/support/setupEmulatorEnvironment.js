const { emulators } = require('../../firebase.json');

process.env.METADATA_SERVER_DETECTION = 'none';
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${emulators.auth.host}:${emulators.auth.port}`;
process.env.FIRESTORE_EMULATOR_HOST = `${emulators.firestore.host}:${emulators.firestore.port}`;

// Defined by networkEnvironment.js, for the tests that render React Native.
for (const [name, value] of Object.entries(globalThis.nodeNetworkGlobals ?? {})) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}
