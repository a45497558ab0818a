import { Platform } from 'react-native';

/** The web build defaults to the server that serves it. A phone build needs the address. */
export function getApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (apiUrl) return apiUrl.replace(/\/+$/, '');
  if (Platform.OS === 'web') return location.origin;
  throw new Error('EXPO_PUBLIC_API_URL must be set when building for Android or iOS');
}

/** App stores may require their own billing for boosts, so a build can leave top-ups out. */
export const IS_TOP_UP_ENABLED = process.env.EXPO_PUBLIC_TOP_UP !== 'off';
