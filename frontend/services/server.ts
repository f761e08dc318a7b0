import { Platform } from 'react-native';

/** The web app is served by its backend. A phone has to be told where that is. */
export const SERVER_URL = (
  process.env.EXPO_PUBLIC_SERVER_URL || (Platform.OS === 'web' ? location.origin : 'http://localhost:4400')
).replace(/\/$/, '');
