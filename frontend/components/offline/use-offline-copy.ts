import { useEffect } from 'react';
import { useOptionalAgency } from '@/hooks/use-agency';
import { useOnline } from '@/hooks/use-session';
import { onSocket } from '@/services/socket';
import { copyForOffline } from './offline-copy';

/** A burst of changes makes one copy. */
const SETTLE_MS = 1_500;
/** Other people's notes, messages and targets reach the copy within this time. */
const GATHER_MS = 15 * 60_000;

/** Renews the offline copy on starting and reconnecting, and when the day, the figures or the creators change. */
export function useOfflineCopy(): void {
  const online = useOnline();
  const view = useOptionalAgency();
  const agency = online && view?.allows('read') ? view.agency : undefined;
  const { id, role, membershipId, today, lastSyncAt, figuresThrough, scopeKey } = agency ?? {};

  useEffect(() => {
    if (!id || !role) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let newest = 0;

    const cancel = (): void => {
      clearTimeout(timer);
      newest++;
    };
    const copyIn = (delay: number): void => {
      timer = setTimeout(() => {
        timer = undefined;
        const own = ++newest;
        void copyForOffline({ id, role }, () => own === newest);
      }, delay);
    };
    const copyLater = (): void => (timer === undefined ? copyIn(GATHER_MS) : undefined);
    const startAgain = (): void => {
      cancel();
      copyIn(SETTLE_MS);
    };

    startAgain();
    const stops = [
      cancel,
      onSocket('scope:changed', startAgain),
      onSocket('data:changed', copyLater),
      onSocket('message:new', copyLater),
    ];
    return () => stops.forEach((stop) => stop());
  }, [id, role, membershipId, today, lastSyncAt, figuresThrough, scopeKey]);
}
