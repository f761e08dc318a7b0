import { Platform } from 'react-native';

/** The built web app is served by its backend. A release bundle for a phone is refused without an address. */
export const SERVER_URL = (
  Platform.OS === 'web' && !__DEV__
    ? location.origin
    : process.env.EXPO_PUBLIC_SERVER_URL || 'http://localhost:4400'
).replace(/\/$/, '');
