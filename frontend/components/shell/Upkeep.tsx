import { authApi } from '@agency/core/accounts/api';
import { timeZone } from '@agency/core/contract/fields';
import { getCalendars } from 'expo-localization';
import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';
import { useFormat } from '@/hooks/use-format';
import { useRead } from '@/hooks/use-read';
import { useOnline, useSession } from '@/hooks/use-session';
import { watchNetwork } from '@/services/network';
import { socket } from '@/services/socket';
import { store } from '@/store';
import { refreshAccount, signOutIfExpired, storeAccount } from '@/store/account';
import { getAgency } from '@/store/agency';
import { exchange } from '@/store/exchange';
import { useAppSelector } from '@/store/hooks';
import { catchUp, probe } from '@/store/live';
import { connectionChanged } from '@/store/session';

const PROBE_MS = 4_000;
const SHORT_ABSENCE_MS = 60_000;

function useConnection(): void {
  const online = useOnline();

  useEffect(
    () => watchNetwork((connected) => (connected ? probe() : store.dispatch(connectionChanged(false)))),
    [],
  );

  useEffect(() => {
    if (online) return;
    signOutIfExpired();
    const timer = setInterval(() => {
      signOutIfExpired();
      probe();
    }, PROBE_MS);
    return () => {
      clearInterval(timer);
      catchUp();
    };
  }, [online]);

  useEffect(() => {
    let leftAt = -Infinity;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') leftAt = Date.now();
      // After a quick visit to a messenger, the socket has missed nothing. A confirmed address is not announced.
      else if (socket.connected && Date.now() - leftAt < SHORT_ABSENCE_MS) void refreshAccount();
      else catchUp();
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
    void exchange(store, authApi.updateProfile, { body }).then(
      (outcome) => outcome.ok && storeAccount(outcome.data.data),
    );
  }, [language, online, userId]);
}

/** A browser asks before closing a page with a write under way, or with text that was not saved. */
function useUnloadWarning(): void {
  const unsaved = useAppSelector((state) => state.unsaved.writes + state.unsaved.forms > 0);
  useEffect(() => {
    if (Platform.OS !== 'web' || !unsaved) return;
    const ask = (event: Event): void => event.preventDefault();
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  }, [unsaved]);
}

/** Keeps the session, the agency and what is on screen up to date. */
export function Upkeep(): null {
  useRead(getAgency, undefined, { skip: !useSession().membership });
  useConnection();
  useReportedLocale();
  useUnloadWarning();
  return null;
}
