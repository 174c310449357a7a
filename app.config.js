import { readFileSync } from 'node:fs';

import { LANGUAGES } from './domain/languages.js';
import { LINK_SCHEME } from './src/config/links.js';
import { colors } from './src/styles/colors.js';

const APPLICATION_ID = 'app.dochak';
const RELEASE_PROFILES = ['preview', 'production'];

const { EAS_BUILD_PROFILE, EXPO_PUBLIC_API_URL, SENTRY_PROJECT, WEB_BASE_PATH } = process.env;

if (RELEASE_PROFILES.includes(EAS_BUILD_PROFILE) && !EXPO_PUBLIC_API_URL?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https URL in a ${EAS_BUILD_PROFILE} build`);
}

const locales = Object.fromEntries(
  LANGUAGES.map((language) => [
    language === 'zh' ? 'zh-Hans' : language,
    `./src/locales/native/${language}.json`,
  ]),
);
const permissionReasons = JSON.parse(readFileSync(locales.en, 'utf8')).ios;
const cameraOptions = {
  cameraPermission: permissionReasons.NSCameraUsageDescription,
  microphonePermission: false,
};

export default {
  name: 'Dochak',
  slug: 'dochak',
  version: '1.0.0',
  scheme: LINK_SCHEME,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/images/icon.png',
  locales,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      backgroundColor: colors.night,
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { favicon: './assets/images/favicon.png', output: 'single' },
  experiments: { baseUrl: WEB_BASE_PATH },
  plugins: [
    ['expo-camera', { ...cameraOptions, recordAudioAndroid: false, barcodeScannerEnabled: false }],
    [
      'expo-image-picker',
      { ...cameraOptions, photosPermission: permissionReasons.NSPhotoLibraryUsageDescription },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionReasons.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash.png', imageWidth: 120, backgroundColor: colors.night },
    ],
    'expo-font',
    'expo-localization',
    '@react-native-community/datetimepicker',
    // This plugin uploads source maps, and fails the build without a Sentry account.
    ...(SENTRY_PROJECT ? ['@sentry/react-native/expo'] : []),
  ],
};
