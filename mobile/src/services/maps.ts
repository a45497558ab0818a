import type { Coordinates } from '@luumo/contract/towns';
import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

/** react-native-maps crashes in a browser, and in an Android build that has no map key. */
export function canEmbedMap(): boolean {
  if (Platform.OS === 'android') return Constants.expoConfig?.extra?.hasAndroidMapKey === true;
  return Platform.OS === 'ios';
}

export async function openMapApp({ lat, lng }: Coordinates): Promise<void> {
  const webUrl = `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=13/${lat}/${lng}`;
  const url = Platform.select({
    android: `geo:${lat},${lng}?q=${lat},${lng}`,
    ios: `https://maps.apple.com/?q=${lat},${lng}`,
    default: webUrl,
  });
  // Android rejects a geo: URL when no map app is installed.
  await openURL(url).catch(() => openURL(webUrl));
}
