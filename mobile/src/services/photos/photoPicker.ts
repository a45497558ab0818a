import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

export type PhotoSource = 'camera' | 'gallery';

const SCREEN_PATH_KEY = 'luumo.pickerScreenPath';

function getAssetUris({ assets }: ImagePickerResult): string[] {
  return assets?.map(({ uri }) => uri) ?? [];
}

export async function requestCameraAccess(): Promise<boolean> {
  return (await requestCameraPermissionsAsync()).granted;
}

/**
 * Returns the URIs of the picked files. Android may end the app while the picker is open, so
 * `screenPath` is stored until the picker closes.
 */
export async function pickPhotos(
  source: PhotoSource,
  selectionLimit: number,
  screenPath: string,
): Promise<string[]> {
  await AsyncStorage.setItem(SCREEN_PATH_KEY, screenPath);
  try {
    return getAssetUris(
      source === 'camera'
        ? await launchCameraAsync()
        : await launchImageLibraryAsync({
            allowsMultipleSelection: selectionLimit > 1,
            orderedSelection: true,
            selectionLimit,
          }),
    );
  } finally {
    await AsyncStorage.removeItem(SCREEN_PATH_KEY);
  }
}

/** Returns, once, the result of a picker that outlived the app's previous process. */
export async function takeInterruptedPick(): Promise<{
  screenPath: string;
  uris: string[];
} | null> {
  const screenPath = await AsyncStorage.getItem(SCREEN_PATH_KEY);
  if (screenPath === null) return null;
  await AsyncStorage.removeItem(SCREEN_PATH_KEY);
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? { screenPath, uris: getAssetUris(result) } : null;
}
