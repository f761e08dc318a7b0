import type { Account, SignedIn } from '@agency/core/accounts/api';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { endSession, reportEndedSessions } from '@/services/ended-sessions';
import { keepToken, readToken } from '@/services/token';
import { persistor, restored, store } from '.';
import { serverApi } from './api';
import { readAccount } from './exchange';
import { outboxActions } from './outbox';
import {
  accountStored,
  linkRemembered,
  membershipChosen,
  serverTime,
  signedIn,
  signedOut,
  tokenRestored,
  viewedAs,
  type ViewedAgent,
} from './session';

/** By the device's clock, which may be wrong. While the server can be reached, it decides. */
function hasExpired(token: string): boolean {
  try {
    const claims = (token.split('.')[1] ?? '').replaceAll('-', '+').replaceAll('_', '/');
    return JSON.parse(atob(claims)).exp * 1000 <= serverTime(store.getState());
  } catch {
    return true;
  }
}

/** For a device without a connection, which must not keep an agency's data beyond its session. */
export function signOutIfExpired(): void {
  const { token } = store.getState().session;
  if (token !== null && hasExpired(token)) store.dispatch(signedOut('ended'));
}

export async function restoreSession(): Promise<void> {
  await restored;
  void reportEndedSessions();
  const token = await readToken();
  if (token === null) return void store.dispatch(signedOut('atStart'));
  if (hasExpired(token)) store.dispatch(serverApi.util.resetApiState());
  store.dispatch(tokenRestored(token));
  const reading = refreshAccount();
  // With a stored account the app opens at once, offline too.
  if (!store.getState().session.account) await reading;
}

/** Ends any earlier session. Without `followLink`, a link that waited for a sign-in is forgotten. */
export async function signIn(reply: SignedIn, { followLink = true } = {}): Promise<void> {
  const earlier = store.getState().session.token;
  if (!followLink) store.dispatch(linkRemembered(null));
  store.dispatch(signedIn(reply));
  await persistor.flush();
  await keepToken(reply.token);
  if (earlier !== null && earlier !== reply.token) void endSession(earlier);
}

/** Works offline too. The server then ends the session once it can be reached. */
export async function signOut(): Promise<void> {
  const { token } = store.getState().session;
  store.dispatch(signedOut('byUser'));
  if (token !== null) await endSession(token);
}

/** Erases a deleted account's text from the device: its outbox, and whatever is stored under `user:<id>:`. */
export async function forgetUser(userId: string): Promise<void> {
  store.dispatch(outboxActions.authorForgotten(userId));
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(`user:${userId}:`));
  await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
}

export function refreshAccount(membershipId?: string): Promise<void> {
  return readAccount(store, membershipId);
}

export function storeAccount(account: Account): void {
  store.dispatch(accountStored({ account }));
}

export function switchMembership(membershipId: string): void {
  store.dispatch(membershipChosen(membershipId));
}

export function viewAsAgent(agent: ViewedAgent | null): void {
  store.dispatch(viewedAs(agent));
}
