import { useEffect } from 'react';
import { useOptionalAgency } from '@/hooks/use-agency';
import { useOnline } from '@/hooks/use-session';
import { callApi } from '@/services/api';
import { openBilling, storeAmong } from './open-billing';

/** Sends an owner's paid but unverified purchase at each start, and on coming back online. */
export function PurchaseRecovery(): null {
  const place = useOptionalAgency();
  const online = useOnline();
  const { id, currency, membershipId } = place?.isOwner ? place.agency : {};

  useEffect(() => {
    if (!online || !id || !currency || !membershipId) return;
    const recovering = callApi('getSubscription', undefined, { membershipId }).then((details) => {
      const store = details.ok && storeAmong(details.data.stores);
      return store ? openBilling(store, { id, currency, membershipId }).recover() : undefined;
    });
    return () => void recovering.then((stop) => stop?.());
  }, [online, id, currency, membershipId]);

  return null;
}
