import { setStringAsync } from 'expo-clipboard';
import { TurboModuleRegistry } from 'react-native';

export async function writeClipboard(text: string): Promise<boolean> {
  // Expo Go lacks the native half of the clipboard package, and importing it there crashes.
  if (!TurboModuleRegistry.get('RNCClipboard')) return setStringAsync(text);
  (await import('@react-native-clipboard/clipboard')).default.setString(text);
  return true;
}
