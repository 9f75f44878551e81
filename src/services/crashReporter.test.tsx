import { NativeModules } from 'react-native';

const DSN = 'https://publickey@sentry.invalid/1';

const PERSONAL_DATA = {
  latitude: 42.31174,
  longitude: -83.07402,
  note: 'Visited my sister in Detroit',
  email: 'driver@example.com',
  documentContents: 'JVBERi0xLjcKJeLjz9MK',
};

// The JavaScript SDK runs unchanged. Only the native module, which sends the envelopes, is mocked.
const nativeSentry = {
  initNativeSdk: jest.fn(async () => true),
  captureEnvelope: jest.fn(async () => true),
  fetchNativeRelease: async () => ({ id: 'com.example.app', version: '1.0.0', build: '1' }),
  fetchNativeSdkInfo: async () => null,
  fetchModules: async () => null,
  fetchNativeDeviceContexts: async () => ({
    contexts: { device: { model: 'Pixel 8', name: PERSONAL_DATA.email } },
    breadcrumbs: [{ message: PERSONAL_DATA.note }],
  }),
  addBreadcrumb: jest.fn(),
  disableNativeFramesTracking: jest.fn(),
  setContext: jest.fn(),
  setExtra: jest.fn(),
  setUser: jest.fn(),
};
NativeModules.RNSentry = nativeSentry;
// A release build does not ask Metro to symbolicate stack traces.
globalThis.__DEV__ = false;

// The SDK looks up its native module when it is loaded.
const Sentry = jest.requireActual('@sentry/react-native');
const { createSentryCrashReporter } = jest.requireActual('./crashReporter');

async function getSentEnvelopes() {
  await Sentry.flush();
  return nativeSentry.captureEnvelope.mock.calls.map(([base64]) => atob(base64));
}

jest.useRealTimers();
afterEach(() => jest.clearAllMocks());

test('without a DSN, logs the error and does not start Sentry', () => {
  const logError = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const error = new Error('Render failed');

  createSentryCrashReporter(undefined).reportError(error);

  expect(logError).toHaveBeenCalledWith(error);
  expect(nativeSentry.initNativeSdk).not.toHaveBeenCalled();
});

describe('with a DSN', () => {
  let crashReporter;
  beforeEach(() => {
    crashReporter = createSentryCrashReporter(DSN);
  });

  test('an event has the error type, the stack trace and the phone model', async () => {
    crashReporter.reportError(new RangeError('Invalid index'));

    const [envelope] = await getSentEnvelopes();
    const event = JSON.parse(envelope.trim().split('\n').at(-1));
    expect(event.exception.values[0].type).toBe('RangeError');
    expect(event.exception.values[0].stacktrace.frames).not.toHaveLength(0);
    expect(event.contexts.device).toEqual({ model: 'Pixel 8' });
  });

  test('no event carries coordinates, notes, email or document contents', async () => {
    const json = JSON.stringify(PERSONAL_DATA);
    Sentry.setUser({ email: PERSONAL_DATA.email });
    Sentry.setExtra('record', PERSONAL_DATA);
    Sentry.setContext('record', PERSONAL_DATA);

    crashReporter.reportError(new Error(`Invalid record ${json}`, { cause: new Error(json) }));
    crashReporter.reportError(PERSONAL_DATA);
    crashReporter.reportError(json);

    const envelopes = await getSentEnvelopes();
    expect(envelopes).toHaveLength(3);
    for (const value of Object.values(PERSONAL_DATA)) {
      expect(envelopes.join()).not.toContain(String(value));
    }
  });

  test('no breadcrumb is recorded in JavaScript or by the native SDK', () => {
    Sentry.addBreadcrumb({ message: PERSONAL_DATA.note, data: PERSONAL_DATA });

    expect(nativeSentry.addBreadcrumb).not.toHaveBeenCalled();
    expect(nativeSentry.initNativeSdk).toHaveBeenCalledWith(
      expect.objectContaining({ maxBreadcrumbs: 0 }),
    );
  });

  test('a failed delivery does not stop later reports', async () => {
    nativeSentry.captureEnvelope.mockRejectedValueOnce(new Error('Network request failed'));

    crashReporter.reportError(new RangeError('First'));
    crashReporter.reportError(new TypeError('Second'));

    expect(await getSentEnvelopes()).toHaveLength(2);
  });
});
