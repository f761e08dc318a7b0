import { linkWithDraft } from '@agency/core/chat/messenger';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { i18n } from '@/services/i18n';
import { copyText, shareText } from '@/services/sharing';
import { toast } from '@/services/toasts';

export function openMessenger(link: string): void {
  // On the web, expo-linking would replace the app with the messenger's page.
  if (Platform.OS === 'web') window.open(link, '_blank', 'noopener,noreferrer');
  else Linking.openURL(link).catch(() => toast(i18n.t('chat.link.noApp'), { tone: 'red' }));
}

/** Opens the creator's messenger with the text ready, or the share sheet if they have none. */
export function writeToCreator(link: string | null, text: string): void {
  if (link === null) return void shareText(text);
  const drafted = linkWithDraft(link, text);
  // A messenger that takes no text in its links gets it by pasting.
  if (drafted === null) void copyText(text);
  openMessenger(drafted ?? link);
}
