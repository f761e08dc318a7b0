import { authApi, type Account, type SignedIn } from '@agency/core/accounts/api';
import { persistor, restored, store } from '.';
import {
  accountStored,
  membershipChosen,
  signedIn,
  signedOut,
  tokenRestored,
  viewedAs,
  type ViewedAgent,
} from './session';
import { readAccount } from './exchange';
import { send } from '@/services/http';
import { keepToken, readToken } from '@/services/token';

export async function restoreSession(): Promise<void> {
  await restored;
  const token = await readToken();
  store.dispatch(token === null ? signedOut({ atStart: true }) : tokenRestored(token));
  if (token === null) return;
  const reading = refreshAccount();
  // With a stored account the app opens at once, offline too.
  if (!store.getState().session.account) await reading;
}

export async function signIn(reply: SignedIn): Promise<void> {
  store.dispatch(signedIn(reply));
  await persistor.flush();
  await keepToken(reply.token);
}

/** Works offline too. The server then keeps the session, whose token nobody holds any more. */
export async function signOut(): Promise<void> {
  const { token } = store.getState().session;
  store.dispatch(signedOut());
  await send(authApi.logout, {}, { token, membershipId: null });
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
