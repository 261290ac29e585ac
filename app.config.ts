import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'org.schoolstaffmessaging.app';
const INTER = Object.entries({ 400: 'Regular', 500: 'Medium', 600: 'SemiBold', 700: 'Bold' }).map(
  ([weight, name]) => ({
    path: `./node_modules/@expo-google-fonts/inter/${weight}${name}/Inter_${weight}${name}.ttf`,
    weight: Number(weight),
  }),
);

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'The class camera takes photos that stay in this app until you share them.',
    NSMicrophoneUsageDescription: 'The microphone records your voice messages.',
  },
  de: {
    NSCameraUsageDescription: 'Die Klassenkamera macht Fotos, die in dieser App bleiben, bis Sie sie teilen.',
    NSMicrophoneUsageDescription: 'Das Mikrofon nimmt Ihre Sprachnachrichten auf.',
  },
};

const config: ExpoConfig = {
  name: 'School Staff Messaging',
  slug: 'school-staff-messaging',
  scheme: 'school-staff-messaging',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, infoPlist: PERMISSION_TEXTS.en },
  locales: { en: { ios: PERMISSION_TEXTS.en }, de: { ios: PERMISSION_TEXTS.de } },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: '#1D4ED8',
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single' },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true, default: false }, sitemap: false }],
    [
      'expo-font',
      {
        ios: { fonts: INTER.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: INTER }] },
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/icon-foreground.png', imageWidth: 220, backgroundColor: '#1D4ED8' },
    ],
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    'expo-sqlite',
    'expo-background-task',
    ['expo-camera', { barcodeScannerEnabled: false }],
    // The system's picker hands over only what was picked, and needs no right to the library.
    ['expo-image-picker', { photosPermission: false }],
    ['expo-audio', { enableBackgroundPlayback: false }],
    [
      'expo-share-intent',
      {
        androidIntentFilters: ['*/*'],
        androidMultiIntentFilters: ['*/*'],
        iosActivationRules: {
          NSExtensionActivationSupportsText: true,
          NSExtensionActivationSupportsWebURLWithMaxCount: 1,
          NSExtensionActivationSupportsImageWithMaxCount: 20,
          NSExtensionActivationSupportsMovieWithMaxCount: 20,
          NSExtensionActivationSupportsFileWithMaxCount: 20,
        },
      },
    ],
    './modules/plugins/withoutAndroidBackup',
    './modules/plugins/withoutMlKitReporting',
  ],
  experiments: { typedRoutes: true },
  // A school that builds its own phone app sets this. Without it, the app asks for the address once.
  extra: { serverUrl: process.env.SERVER_URL },
};

export default config;
