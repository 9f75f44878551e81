import { object, string, ValidationError } from 'yup';

const requiredSetting = string().trim().required();
const optionalSetting = string()
  .trim()
  .transform((value: string) => value || undefined);

const settingsSchema = object({
  EXPO_PUBLIC_FIREBASE_API_KEY: requiredSetting,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredSetting,
  EXPO_PUBLIC_FIREBASE_APP_ID: requiredSetting,
  EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: optionalSetting,
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: optionalSetting,
  EXPO_PUBLIC_SENTRY_DSN: optionalSetting.url(),
});

export interface Environment {
  firebase: { apiKey: string; projectId: string; appId: string };
  googleClientIds: { android?: string; ios?: string };
  sentryDsn?: string;
}

function validateSettings(settings: unknown) {
  try {
    return settingsSchema.validateSync(settings, { abortEarly: false });
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    const names = error.inner.map(({ path }) => path).join(', ');
    throw new Error(`Missing or invalid settings: ${names}. See .env.example.`);
  }
}

/** Throws an error that names every missing or invalid variable. */
export function readEnvironment(): Environment {
  // Expo inlines a variable only where the source spells out `process.env.NAME`.
  const settings = validateSettings({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    EXPO_PUBLIC_SENTRY_DSN: process.env.EXPO_PUBLIC_SENTRY_DSN,
  });
  return {
    firebase: {
      apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: settings.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    googleClientIds: {
      android: settings.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
      ios: settings.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    },
    sentryDsn: settings.EXPO_PUBLIC_SENTRY_DSN,
  };
}
