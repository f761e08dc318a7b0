import { Platform, Share } from 'react-native';
import { writeClipboard } from './clipboard';
import { i18n } from './i18n';
import { toast } from './toasts';

export async function copyText(text: string): Promise<void> {
  if (await writeClipboard(text)) toast(i18n.t('common.copied'));
  else toast(i18n.t('common.copyFailed'), { tone: 'red' });
}

/** Copies instead in a browser that has no share sheet. */
export async function shareText(text: string): Promise<void> {
  if (Platform.OS === 'web' && !navigator.share) return copyText(text);
  // A browser rejects when its sheet is closed without a choice.
  await Share.share({ message: text }).catch(() => undefined);
}
