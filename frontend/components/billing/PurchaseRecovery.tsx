import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useOptionalAgency } from '@/hooks/use-agency';
import { useOnline } from '@/hooks/use-session';
import { DEVICE_STORES, openBilling } from './open-billing';

/** Sends an owner's paid but unverified purchase at each start, on coming online, and on coming back from the store. */
export function PurchaseRecovery(): null {
  const place = useOptionalAgency();
  const online = useOnline();
  const { id, currency, membershipId } = place?.isOwner ? place.agency : {};

  useEffect(() => {
    if (!online || !id || !currency || !membershipId) return;
    const services = DEVICE_STORES.map((store) => openBilling(store, { id, currency, membershipId }));
    const stops = services.map((service) => service.recover());
    const returning = AppState.addEventListener('change', (state) => {
      if (state === 'active') services.forEach((service) => void service.resend());
    });
    return () => {
      returning.remove();
      stops.forEach((stop) => stop());
    };
  }, [online, id, currency, membershipId]);

  return null;
}
