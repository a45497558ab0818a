import { Platform } from 'react-native';

/**
 * Puts Home under a screen that a link opens at startup, so that Android's back button leads
 * there instead of closing the app. A browser has its own history.
 */
export const ROUTER_SETTINGS = { anchor: Platform.OS === 'web' ? undefined : '(tabs)' };
