import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { importPhotos } from '../services/photos/importPhotos';
import { takeInterruptedPick } from '../services/photos/photoPicker';
import { photoStorage } from '../services/photos/photoStorage';

/** The ids of recovered photos, by the path of the screen that opened the picker. */
const recoveredPhotoStore = createStore<Partial<Record<string, string[]>>>(() => ({}));

async function resumeInterruptedPick(): Promise<void> {
  const pick = await takeInterruptedPick();
  if (!pick) return;
  router.navigate(pick.screenPath);
  const { photoIds } = await importPhotos(pick.uris);
  if (photoIds.length > 0) recoveredPhotoStore.setState({ [pick.screenPath]: photoIds });
}

/** At startup, reopens the screen that was waiting for the camera when Android ended the app. */
export function useInterruptedPickRecovery(): void {
  useEffect(() => void resumeInterruptedPick(), []);
}

/** Passes the photos of an interrupted pick to the screen at `screenPath`. */
export function useRecoveredPhotos(
  screenPath: string,
  onRecovered: (photoIds: string[]) => void,
): void {
  const photoIds = useStore(recoveredPhotoStore, (state) => state[screenPath]);
  const handleRecovered = useEffectEvent(onRecovered);
  useEffect(() => {
    if (!photoIds) return;
    recoveredPhotoStore.setState({ [screenPath]: undefined });
    handleRecovered(photoIds);
  }, [photoIds, screenPath]);
}

export function useLocalPhotoUri(photoId: string): string | undefined {
  const [resolved, setResolved] = useState<{ photoId: string; uri: string | undefined }>();
  useEffect(() => {
    void photoStorage.getUri(photoId).then((uri) => setResolved({ photoId, uri }));
  }, [photoId]);
  return resolved?.photoId === photoId ? resolved.uri : undefined;
}
