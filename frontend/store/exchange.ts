import { authApi, type Account, type Membership } from '@agency/core/accounts/api';
import { agencyApi } from '@agency/core/agency/api';
import type { Endpoint } from '@agency/core/contract/endpoint';
import type { Dispatch } from '@reduxjs/toolkit';
import type { AxiosResponse } from 'axios';
import type { Outcome } from '@/services/failure';
import { send, type AnyInput, type Envelope } from '@/services/http';
import { socket } from '@/services/socket';
import {
  accountStored,
  clockCompared,
  connectionChanged,
  lossNoted,
  signedOut,
  viewedAs,
  viewerOf,
  type Session,
} from './session';

export interface SessionStore {
  getState(): { session: Session };
  dispatch: Dispatch;
}

/** The `Date` header is in whole seconds, and an answer takes time to arrive. */
const CLOCK_TOLERANCE_MS = 30_000;

function compareClocks(store: SessionStore, { headers }: AxiosResponse): void {
  const offset = Date.parse(headers.date) - Date.now();
  if (Math.abs(offset - store.getState().session.clockOffset) > CLOCK_TOLERANCE_MS)
    store.dispatch(clockCompared(offset));
}

/** Sends a call as the present session, and lets the session learn from the answer. */
export async function exchange(
  store: SessionStore,
  endpoint: Endpoint,
  input: AnyInput,
  overrides: Partial<Envelope> = {},
): Promise<Outcome<AxiosResponse>> {
  const { token } = store.getState().session;
  const envelope = { token, socketId: socket.id, ...viewerOf(store.getState()), ...overrides };
  const outcome = await send(endpoint, input, envelope);
  if (outcome.ok) compareClocks(store, outcome.data);
  const { session } = store.getState();
  const online = outcome.ok || outcome.error.code !== 'offline';
  if (online !== session.online) store.dispatch(connectionChanged(online));
  // A late refusal of an earlier session says nothing about this one.
  if (!outcome.ok && token !== null && token === session.token) {
    const { code, status } = outcome.error;
    if (code !== 'no_membership' || envelope.membershipId === session.membershipId) heedRefusal(store, code);
    if (endpoint === agencyApi.getAgency && envelope.viewAs && status === 404) store.dispatch(viewedAs(null));
  }
  return outcome;
}

/** The server says why a membership has ended to a call that names it. Someone who left needs no telling. */
async function explainLoss(store: SessionStore, { id, agencyName }: Membership): Promise<void> {
  const outcome = await exchange(store, agencyApi.getAgency, {}, { membershipId: id, viewAs: undefined });
  const reason = outcome.ok ? undefined : outcome.error.details.reason;
  if (reason === 'left' || store.getState().session.token === null) return;
  const cause = reason === 'removed' || reason === 'deleted' ? reason : 'unknown';
  store.dispatch(lossNoted({ of: 'membership', cause, agencyName }));
}

export async function readAccount(store: SessionStore, membershipId?: string): Promise<void> {
  const { token } = store.getState().session;
  const outcome = await exchange(store, authApi.getAccount, {}, { membershipId: null, viewAs: undefined });
  const { session } = store.getState();
  if (!outcome.ok || token === null || token !== session.token) return;
  const account: Account = outcome.data.data;
  const lost = session.account?.memberships.find(
    ({ id }) => !account.memberships.some((held) => held.id === id),
  );
  store.dispatch(accountStored({ account, membershipId }));
  if (lost) void explainLoss(store, lost);
}

export function heedRefusal(store: SessionStore, code: string): void {
  if (code === 'unauthorized') store.dispatch(signedOut('ended'));
  if (code === 'no_membership') void readAccount(store);
}
