import type { Account } from '@agency/core/accounts/api';
import type { Dispatch } from '@reduxjs/toolkit';
import type { AxiosResponse } from 'axios';
import { accountStored, connectionChanged, signedOut, viewedAs, type Session } from '@/store/session';
import type { Outcome } from './failure';
import { send, type AnyInput, type CallName, type Envelope } from './http';

export interface SessionStore {
  getState(): { session: Session };
  dispatch: Dispatch;
}

/** Sends a call as the present session, and lets the session learn from the answer. */
export async function exchange(
  store: SessionStore,
  name: CallName,
  input: AnyInput,
  overrides: Partial<Envelope> = {},
): Promise<Outcome<AxiosResponse>> {
  const { token, membershipId, viewAs } = store.getState().session;
  const outcome = await send(name, input, { token, membershipId, viewAs: viewAs?.id, ...overrides });
  const { session } = store.getState();
  const online = outcome.ok || outcome.error.code !== 'offline';
  if (online !== session.online) store.dispatch(connectionChanged(online));
  // A late refusal of an earlier session says nothing about this one.
  if (!outcome.ok && token !== null && token === session.token && name !== 'getAccount') {
    heedRefusal(store, outcome.error.code);
    if (name === 'getAgency' && viewAs && outcome.error.status === 404) store.dispatch(viewedAs(null));
  }
  return outcome;
}

export async function readAccount(store: SessionStore, membershipId?: string): Promise<void> {
  const { token } = store.getState().session;
  const outcome = await exchange(store, 'getAccount', {}, { membershipId: null, viewAs: undefined });
  if (token === null || token !== store.getState().session.token) return;
  if (outcome.ok) store.dispatch(accountStored({ account: outcome.data.data as Account, membershipId }));
  else if (outcome.error.code === 'unauthorized') store.dispatch(signedOut());
}

export function heedRefusal(store: SessionStore, code: string): void {
  if (code === 'unauthorized') store.dispatch(signedOut());
  if (code === 'no_membership') void readAccount(store);
}
