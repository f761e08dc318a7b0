import { systemApi } from '@agency/core/system/api';
import { shallowEqual } from 'react-redux';
import { reportEndedSessions } from '@/services/ended-sessions';
import { connectSocket, hurrySocket, onSocket } from '@/services/socket';
import { persistor, store } from '.';
import { refreshAccount } from './account';
import { getAgency } from './agency';
import { callOf, type Entry } from './api';
import { invalidate } from './cached';
import { exchange, heedRefusal } from './exchange';
import { repliesAged, repliesDropped } from './replies';
import { connectionChanged } from './session';

/** How long what is on screen may wait for its replacement after a change of scope. */
const GRACE_MS = 1_000;

/** Lets the session learn from a refusal that came by socket. */
export function noteRefusal(code: string): void {
  heedRefusal(store, code);
}

/** For when announcements may have been missed. What is on screen is read now, and the rest when next shown. */
export function catchUp(): void {
  hurrySocket();
  void reportEndedSessions();
  void invalidate('call');
  if (store.getState().session.token) void refreshAccount();
}

function dropReplies(membershipId: string, isDropped: (entry: Entry) => boolean): void {
  const keys = Object.entries(store.getState().server.queries).flatMap(([key, entry]) =>
    entry &&
    entry.endpointName !== getAgency.endpoint.name &&
    callOf(entry).membershipId === membershipId &&
    isDropped(entry)
      ? [key]
      : [],
  );
  store.dispatch(repliesDropped(keys));
  void persistor.flush();
}

/** Any reply may speak of a creator who is no longer the member's, so all go that were read before now. */
function changeScope(membershipId: string): void {
  const changedAt = Date.now();
  const isOld = ({ fulfilledTimeStamp = 0 }: Entry): boolean => fulfilledTimeStamp <= changedAt;
  catchUp();
  dropReplies(membershipId, ({ status }) => status !== 'pending');
  setTimeout(() => {
    // Taking a form's record away would close the form. The server's answer decides that.
    if (store.getState().unsaved.forms === 0)
      dropReplies(membershipId, (entry) => entry.status !== 'fulfilled' && isOld(entry));
  }, GRACE_MS);
}

/** A change of scope that went unheard shows in the agency. Whatever has not been read again by then goes. */
function watchScopeKey(membershipId: string): () => void {
  const agencyIn = getAgency.endpoint.select({ membershipId, viewAs: undefined });
  let known = agencyIn(store.getState()).data?.scopeKey;
  return store.subscribe(() => {
    const before = known;
    known = agencyIn(store.getState()).data?.scopeKey;
    if (before && known && before !== known)
      dropReplies(
        membershipId,
        ({ fulfilledTimeStamp, status }) => !fulfilledTimeStamp && status !== 'pending',
      );
  });
}

/** Its answer, or the lack of one, decides whether the app is online. */
export function probe(): void {
  void exchange(store, systemApi.getHealth, {});
}

function follow(token: string, membershipId: string): () => void {
  // Coming online catches up by itself.
  const onBack = (): unknown =>
    store.getState().session.online ? catchUp() : store.dispatch(connectionChanged(true));
  const stops = [
    onSocket('data:changed', ({ topics }) => void invalidate(...topics)),
    onSocket('scope:changed', () => changeScope(membershipId)),
    connectSocket({ token, membershipId }, { onRefusal: noteRefusal, onLost: probe, onBack }),
    watchScopeKey(membershipId),
  ];
  return () => {
    stops.forEach((stop) => stop());
    // From now on, nothing is heard of this agency's changes.
    store.dispatch(repliesAged(membershipId));
  };
}

/** Keeps the cache in step with the server, for whoever is signed in, until the returned function is called. */
export function keepLive(): () => void {
  let followed: (string | null)[] = [];
  let stop: (() => void) | undefined;
  function check(): void {
    const { token, membershipId } = store.getState().session;
    if (shallowEqual(followed, [token, membershipId])) return;
    followed = [token, membershipId];
    stop?.();
    stop = token && membershipId ? follow(token, membershipId) : undefined;
  }
  const unsubscribe = store.subscribe(check);
  check();
  return () => {
    unsubscribe();
    stop?.();
  };
}
