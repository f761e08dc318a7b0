import { useEffect } from 'react';
import { copyForOffline } from './offline-copy';
import { useOptionalAgency } from '@/hooks/use-agency';
import { useOnline } from '@/hooks/use-session';

/** The open screen loads first, and a burst of changes makes one copy. */
const SETTLE_MS = 1_500;
const RENEW_MS = 30 * 60_000;

/** Renews the offline copy on starting and reconnecting, and when the day, the figures or the creators change. */
export function useOfflineCopy(): void {
  const online = useOnline();
  const view = useOptionalAgency();
  const agency = online && view?.allows('read') ? view.agency : undefined;
  const { id, role, membershipId, today, lastSyncAt, figuresThrough, scopeKey } = agency ?? {};

  useEffect(() => {
    if (!id || !role) return;
    let wanted = true;
    const copy = (): void => void copyForOffline({ id, role }, () => wanted);
    const first = setTimeout(copy, SETTLE_MS);
    const later = setInterval(copy, RENEW_MS);
    return () => {
      wanted = false;
      clearTimeout(first);
      clearInterval(later);
    };
  }, [id, role, membershipId, today, lastSyncAt, figuresThrough, scopeKey]);
}
