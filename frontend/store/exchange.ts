import { authApi, type Account } from '@agency/core/accounts/api';
import { agencyApi } from '@agency/core/agency/api';
import type { Endpoint } from '@agency/core/contract/endpoint';
import type { Dispatch } from '@reduxjs/toolkit';
import type { AxiosResponse } from 'axios';
import type { Outcome } from '@/services/failure';
import { send, type AnyInput, type Envelope } from '@/services/http';
import { socketId } from '@/services/socket';
import { accountStored, connectionChanged, signedOut, viewedAs, viewerOf, type Session } from './session';

export interface SessionStore {
  getState(): { session: Session };
  dispatch: Dispatch;
}

/** Sends a call as the present session, and lets the session learn from the answer. */
export async function exchange(
  store: SessionStore,
  endpoint: Endpoint,
  input: AnyInput,
  overrides: Partial<Envelope> = {},
): Promise<Outcome<AxiosResponse>> {
  const { token } = store.getState().session;
  const envelope = { token, socketId: socketId(), ...viewerOf(store.getState()), ...overrides };
  const outcome = await send(endpoint, input, envelope);
  const { session } = store.getState();
  const online = outcome.ok || outcome.error.code !== 'offline';
  if (online !== session.online) store.dispatch(connectionChanged(online));
  // A late refusal of an earlier session says nothing about this one.
  if (!outcome.ok && token !== null && token === session.token && endpoint !== authApi.getAccount) {
    heedRefusal(store, outcome.error.code);
    if (endpoint === agencyApi.getAgency && envelope.viewAs && outcome.error.status === 404)
      store.dispatch(viewedAs(null));
  }
  return outcome;
}

export async function readAccount(store: SessionStore, membershipId?: string): Promise<void> {
  const { token } = store.getState().session;
  const outcome = await exchange(store, authApi.getAccount, {}, { membershipId: null, viewAs: undefined });
  if (token === null || token !== store.getState().session.token) return;
  if (outcome.ok) store.dispatch(accountStored({ account: outcome.data.data as Account, membershipId }));
  else if (outcome.error.code === 'unauthorized') store.dispatch(signedOut());
}

export function heedRefusal(store: SessionStore, code: string): void {
  if (code === 'unauthorized') store.dispatch(signedOut());
  if (code === 'no_membership') void readAccount(store);
}
