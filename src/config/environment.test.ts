import { readEnvironment } from './environment';

const FIREBASE_SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
};

function setSettings(settings) {
  for (const name of Object.keys(process.env)) {
    if (name.startsWith('EXPO_PUBLIC_')) delete process.env[name];
  }
  Object.assign(process.env, settings);
}

test('reads the Firebase settings', () => {
  setSettings(FIREBASE_SETTINGS);

  expect(readEnvironment().firebase).toEqual({ apiKey: 'key', projectId: 'project', appId: 'app' });
});

test('names every missing or blank Firebase setting', () => {
  setSettings({ EXPO_PUBLIC_FIREBASE_API_KEY: ' ', EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project' });

  expect(readEnvironment).toThrow(
    'Missing or invalid settings: EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_FIREBASE_APP_ID.',
  );
});

test('treats a blank optional setting as absent', () => {
  setSettings({ ...FIREBASE_SETTINGS, EXPO_PUBLIC_SENTRY_DSN: '' });

  expect(readEnvironment().sentryDsn).toBeUndefined();
});

test('accepts a Sentry DSN', () => {
  const dsn = 'https://0123abcd@o1.ingest.example.com/42';
  setSettings({ ...FIREBASE_SETTINGS, EXPO_PUBLIC_SENTRY_DSN: dsn });

  expect(readEnvironment().sentryDsn).toBe(dsn);
});

test('rejects a Sentry DSN that is not a URL', () => {
  setSettings({ ...FIREBASE_SETTINGS, EXPO_PUBLIC_SENTRY_DSN: '0123abcd' });

  expect(readEnvironment).toThrow('EXPO_PUBLIC_SENTRY_DSN');
});
