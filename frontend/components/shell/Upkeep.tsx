import { timeZone } from '@agency/core/contract/fields';
import { getCalendars } from 'expo-localization';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useCall } from '@/hooks/use-call';
import { useFormat } from '@/hooks/use-format';
import { useOnline, useSession } from '@/hooks/use-session';
import { callApi } from '@/services/api';
import { watchNetwork } from '@/services/network';
import { refreshAccount } from '@/services/session';
import { store } from '@/store';
import { refetchCalls } from '@/store/cache';
import { reads } from '@/store/reads';
import { connectionChanged } from '@/store/session';

const PROBE_MS = 4_000;

function catchUp(): void {
  void refetchCalls();
  if (store.getState().session.token) void refreshAccount();
}

function probe(): void {
  void callApi('getHealth');
}

function useConnection(): void {
  const online = useOnline();

  useEffect(
    () => watchNetwork((connected) => (connected ? probe() : store.dispatch(connectionChanged(false)))),
    [],
  );

  useEffect(() => {
    if (online) return;
    const timer = setInterval(probe, PROBE_MS);
    return () => {
      clearInterval(timer);
      catchUp();
    };
  }, [online]);

  useEffect(() => {
    const { onFocus, onFocusLost } = reads.internalActions;
    const subscription = AppState.addEventListener('change', (state) => {
      store.dispatch(state === 'active' ? onFocus() : onFocusLost());
      if (state === 'active') catchUp();
    });
    return () => subscription.remove();
  }, []);
}

/** E-mails and reports follow the app's language, and the briefing time the device's zone. */
function useReportedLocale(): void {
  const { language } = useFormat();
  const userId = useSession().user?.id;
  const online = useOnline();

  useEffect(() => {
    const user = store.getState().session.account?.user;
    if (!user || !online) return;
    const body = {
      locale: language,
      timeZone: timeZone.safeParse(getCalendars()[0]?.timeZone).data ?? user.timeZone,
    };
    if (body.locale === user.locale && body.timeZone === user.timeZone) return;
    void callApi('updateProfile', { body }, { refetch: false }).then((outcome) =>
      outcome.ok ? refreshAccount() : undefined,
    );
  }, [language, online, userId]);
}

/** Keeps the session, the agency and what is on screen up to date. */
export function Upkeep(): null {
  useCall('getAgency', undefined, { skip: !useSession().membership });
  useConnection();
  useReportedLocale();
  return null;
}
