// Lets this file import TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import englishStrings from './assets/locales/en.json';
import { version } from './package.json';
import { readEnvironment } from './src/config/environment';

/** A development build contains no JavaScript. It loads `dev/` from `npm run dev`. */
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

// Fails a release build that lacks a required setting.
if (!isDevelopmentBuild) readEnvironment();

const applicationId = `com.borderdaycounter.app${isDevelopmentBuild ? '.dev' : ''}`;
const launcherName = isDevelopmentBuild ? 'Border Days Dev' : 'Border Days';
const cameraPermission = englishStrings.ios.NSCameraUsageDescription;

const config: ExpoConfig = {
  name: 'Border Day Counter',
  slug: 'border-day-counter',
  version,
  // Google sign-in redirects to the application ID.
  scheme: ['borderdays', applicationId],
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: { en: './assets/locales/en.json', 'fr-CA': './assets/locales/fr-CA.json' },
  ios: {
    bundleIdentifier: applicationId,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDisplayName: launcherName },
  },
  android: {
    package: applicationId,
    // Keeps sign-in tokens, coordinates and scanned documents out of Google's device backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-foreground.png',
      backgroundImage: './assets/images/adaptive-background.png',
      monochromeImage: './assets/images/adaptive-foreground.png',
    },
    blockedPermissions: [
      'android.permission.CAMERA',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    ['./plugins/withAndroidLauncherName', { name: launcherName }],
    ['./plugins/withAsyncStorageSize', { sizeMb: 100 }],
    './plugins/withoutPushEntitlement',
    [
      '@sentry/react-native/expo',
      { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT },
    ],
    // An app built with the iOS 27 SDK doesn't launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-camera',
      {
        cameraPermission,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-dev-client', { addGeneratedScheme: isDevelopmentBuild }],
    ['expo-localization', { supportedLocales: ['en', 'fr-CA'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: englishStrings.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // expo-location links Core Motion, and App Store Connect refuses a build without this text.
        motionUsagePermission: englishStrings.ios.NSMotionUsageDescription,
      },
    ],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: '#8a1fd6' }],
    'expo-quick-actions',
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 120, backgroundColor: '#4a45dc' },
    ],
    ['react-native-document-scanner-plugin', { cameraPermission }],
  ],
};

export default config;
