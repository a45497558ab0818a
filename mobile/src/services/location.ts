import type { Coordinates } from '@luumo/contract/towns';
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

// expo-location has no timeout of its own, and a phone indoors may never get a fix.
const POSITION_TIMEOUT_MS = 20_000;

/** Returns null when access is denied, location is switched off, or no fix arrives in time. */
export async function getCurrentCoordinates(): Promise<Coordinates | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return null;
    const position = await Promise.race([
      getCurrentPositionAsync(),
      new Promise<null>((resolve) => {
        timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
      }),
    ]);
    return position && { lat: position.coords.latitude, lng: position.coords.longitude };
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}
