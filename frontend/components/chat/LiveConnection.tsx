import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { toast } from '@/components/ui';
import { useOfflineCopy } from '@/components/offline/use-offline-copy';
import { useSession } from '@/hooks/use-session';
import { i18n } from '@/services/i18n';
import { goLive } from './live-chat';
import { keepAppFiles } from '@/services/offline-shell';
import { keepOutbox } from '@/components/outbox/outbox-storage';
import { store } from '@/store';

let restoring: Promise<void> | undefined;

function restoreOutbox(): Promise<void> {
  restoring ??= keepOutbox(store, AsyncStorage, () => toast(i18n.t('outbox.notKept'), { tone: 'red' }));
  return restoring;
}

/** Mounted once, at the root: live chat, the outbox, and what the app keeps for working offline. */
export function LiveConnection(): null {
  const { token, membership } = useSession();
  const membershipId = membership?.id;
  const [restored, setRestored] = useState(false);
  useOfflineCopy();

  useEffect(() => {
    keepAppFiles();
    void restoreOutbox().then(() => setRestored(true));
  }, []);

  // Nothing is sent until the stored entries are back, or new ones would overtake them.
  useEffect(
    () => (restored && token && membershipId ? goLive(token, membershipId) : undefined),
    [restored, token, membershipId],
  );
  return null;
}
