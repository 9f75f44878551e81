import { readFileSync } from 'node:fs';

const ANDROID_MANIFEST = 'dist/native/android/app/src/main/AndroidManifest.xml';
const IOS_PROPERTY_LIST = 'dist/native/ios/BorderDayCounter/Info.plist';
const IOS_PROJECT = 'dist/native/ios/BorderDayCounter.xcodeproj/project.pbxproj';

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
];

const EXPECTED_IOS_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
];

/** expo-dev-client adds this key, and a build phase that deletes it from release builds. */
const DEV_LAUNCHER_KEY = 'NSLocalNetworkUsageDescription';

function compareLists(filePath: string, actual: string[], expected: string[]): string[] {
  return [
    ...actual.filter((item) => !expected.includes(item)).map((item) => `requests ${item}`),
    ...expected.filter((item) => !actual.includes(item)).map((item) => `lacks ${item}`),
  ].map((problem) => `${filePath} ${problem}`);
}

function listAndroidPermissions(): string[] {
  const elements = readFileSync(ANDROID_MANIFEST, 'utf8').match(/<uses-permission[^>]*>/g) ?? [];
  return elements
    .filter((element) => !element.includes('tools:node="remove"'))
    .map((element) => /android:name="([^"]+)"/.exec(element)?.[1] ?? element);
}

function listIosKeys(): string[] {
  const keyPattern = /\w+UsageDescription|UIBackgroundModes/g;
  const keys = readFileSync(IOS_PROPERTY_LIST, 'utf8').match(keyPattern) ?? [];
  const isDevKeyDeleted = readFileSync(IOS_PROJECT, 'utf8').includes(`Delete :${DEV_LAUNCHER_KEY}`);
  return keys.filter((key) => !(key === DEV_LAUNCHER_KEY && isDevKeyDeleted));
}

export function findPermissionProblems(): string[] {
  return [
    ...compareLists(ANDROID_MANIFEST, listAndroidPermissions(), EXPECTED_ANDROID_PERMISSIONS),
    ...compareLists(IOS_PROPERTY_LIST, listIosKeys(), EXPECTED_IOS_KEYS),
  ];
}
