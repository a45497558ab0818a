import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'cm.luumo.app';
const BRAND_COLOR = '#2E7D32';

const config: ExpoConfig = {
  name: 'Luumo',
  slug: 'luumo',
  scheme: 'luumo',
  version: '1.0.0',
  platforms: ['android', 'ios', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  ios: { bundleIdentifier: APPLICATION_ID },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: BRAND_COLOR },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: BRAND_COLOR },
    ],
  ],
};

export default config;
