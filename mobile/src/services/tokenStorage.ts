import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';

type TokenStorage = Pick<typeof AsyncStorage, 'getItem' | 'setItem' | 'removeItem'>;

const secureStorage: TokenStorage = {
  getItem: (key) => getItemAsync(key),
  setItem: (key, value) => setItemAsync(key, value),
  removeItem: (key) => deleteItemAsync(key),
};

// A browser has no secure store; its local storage is private to the origin.
export const tokenStorage = Platform.OS === 'web' ? AsyncStorage : secureStorage;
