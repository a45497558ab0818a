import { focusManager } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { subscribeToChatEvents } from '../services/chat/chatEvents';
import { sessionStore, subscribeToSessionEnd } from '../services/sessionStore';
import { connectSocket, getSocket } from '../services/socket';
import { useIsOnline } from './connectivity';

function subscribeToForeground(listener: () => void): () => void {
  return focusManager.subscribe(listener);
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToForeground, () => focusManager.isFocused());
}

function subscribeToConnection(listener: () => void): () => void {
  const socket = getSocket().on('connect', listener).on('disconnect', listener);
  return () => void socket.off('connect', listener).off('disconnect', listener);
}

/** Changes with every reconnection, and is undefined while disconnected. */
export function useSocketId(): string | undefined {
  return useSyncExternalStore(subscribeToConnection, () => getSocket().id);
}

/** Holds the socket open while a signed-in user has the app in the foreground. */
export function useChatSync(): void {
  const token = useStore(sessionStore, ({ session }) => session?.token);
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => subscribeToChatEvents(), []);
  // The image cache holds the user's private chat photos.
  useEffect(() => subscribeToSessionEnd(() => void Image.clearDiskCache()), []);
  useEffect(
    () => (token && isForeground && isOnline ? connectSocket(token) : undefined),
    [token, isForeground, isOnline],
  );
}
