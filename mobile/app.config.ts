import type { ExpoConfig } from 'expo/config';

import englishTexts from './locales/en.json';

const APPLICATION_ID = 'cm.luumo.app';
const BRAND_COLOR = '#2E7D32';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const mapKey = process.env.GOOGLE_MAPS_API_KEY;
// The server's domain is the passkeys' relying party and the host of shared links.
const serverHosts = apiUrl ? [new URL(apiUrl).hostname] : [];

const config: ExpoConfig = {
  name: 'Luumo',
  slug: 'luumo',
  scheme: 'luumo',
  version: '1.0.0',
  platforms: ['android', 'ios', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './locales/en.json', fr: './locales/fr.json' },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // A cloud backup would copy cached chats off the phone.
    allowBackup: false,
    // The system photo picker needs no read access. Android 9's camera still needs write access.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    intentFilters: serverHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: { scheme: 'https', host, pathPrefix: '/l/' },
    })),
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    associatedDomains: serverHosts.flatMap((host) => [
      `applinks:${host}`,
      `webcredentials:${host}`,
    ]),
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: BRAND_COLOR },
  extra: { hasAndroidMapKey: Boolean(mapKey) },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    ['expo-localization', { supportedLocales: ['fr', 'en'], supportsRTL: false }],
    ['expo-local-authentication', { faceIDPermission: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: englishTexts.ios.NSCameraUsageDescription,
        photosPermission: englishTexts.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: englishTexts.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      { defaultChannel: 'notices', icon: './assets/notification-icon.png', color: BRAND_COLOR },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: mapKey }],
  ],
};

export default config;
