import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { useSession } from '@/hooks/use-session';
import { i18n } from '@/services/i18n';
import { onSocket } from '@/services/socket';
import { toast } from '@/services/toasts';
import { store } from '@/store';
import { startSender, type Deliver } from './outbox-sender';
import { keepOutbox } from './outbox-storage';

let restoring: Promise<void> | undefined;

function restoreOutbox(): Promise<void> {
  restoring ??= keepOutbox(store, AsyncStorage, () => toast(i18n.t('outbox.notKept'), { tone: 'red' }));
  return restoring;
}

/** For the root of the app: keeps the outbox on the device, and sends the present membership's part of it. */
export function useOutboxSender(deliver: Deliver): void {
  const { token, membership } = useSession();
  const membershipId = membership?.id;
  const [restored, setRestored] = useState(false);

  useEffect(() => void restoreOutbox().then(() => setRestored(true)), []);

  useEffect(() => {
    // Nothing is sent until the stored entries are back, or new ones would overtake them.
    if (!restored || !token || !membershipId) return;
    const sender = startSender(store, membershipId, deliver, () =>
      toast(i18n.t('outbox.refused'), { tone: 'red' }),
    );
    const stopListening = onSocket('connect', sender.hurry);
    return () => {
      stopListening();
      sender.stop();
    };
  }, [deliver, restored, token, membershipId]);
}
