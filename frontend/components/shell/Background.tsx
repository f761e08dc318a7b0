import { useEffect } from 'react';
import { deliverMessage } from '@/components/chat/live-chat';
import { deliverNote } from '@/components/coaching/deliver-note';
import { useOfflineCopy } from '@/components/offline/use-offline-copy';
import { useOutboxSender } from '@/components/outbox/use-outbox-sender';
import { keepAppFiles } from '@/services/offline-shell';
import type { Queued } from '@/store/outbox';

function deliver(entry: Queued): Promise<string | null> {
  return entry.kind === 'note' ? deliverNote(entry) : deliverMessage(entry);
}

/** What goes on whichever screen is open: the outbox, and keeping things for offline use. */
export function Background(): null {
  useEffect(() => void keepAppFiles(), []);
  useOutboxSender(deliver);
  useOfflineCopy();
  return null;
}
