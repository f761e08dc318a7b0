import type { Account, SignedIn } from '@agency/core/accounts/api';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

export interface ViewedAgent {
  id: string;
  name: string;
}

/** Something that was taken from the user, of which they are told. */
export type Loss =
  { of: 'session' } | { of: 'membership'; cause: 'removed' | 'deleted' | 'unknown'; agencyName: string };

export interface Session {
  token: string | null;
  account: Account | null;
  membershipId: string | null;
  viewAs: ViewedAgent | null;
  /** Whether the server answered the last call. */
  online: boolean;
  /** Where a signed-out visitor was going. */
  pendingLink: string | null;
  /** Someone was signed out since the app started, so the open screen was theirs. */
  ended: boolean;
  loss: Loss | null;
  /** How many milliseconds the server's clock is ahead of the device's. */
  clockOffset: number;
}

/** Whose view of which agency a call asks for. */
export interface Viewer {
  membershipId: string | null;
  viewAs: string | undefined;
}

export const viewerOf = createSelector(
  ({ session }: { session: Session }) => session.membershipId,
  ({ session }: { session: Session }) => session.viewAs?.id,
  (membershipId, viewAs): Viewer => ({ membershipId, viewAs }),
);

/** Now, in milliseconds, also on a device whose clock is set wrong. */
export function serverTime({ session }: { session: Session }): number {
  return Date.now() + session.clockOffset;
}

const initialState: Session = {
  token: null,
  account: null,
  membershipId: null,
  viewAs: null,
  online: true,
  pendingLink: null,
  ended: false,
  loss: null,
  clockOffset: 0,
};

function withAccount(state: Session, account: Account, wanted: string | null): Session {
  const membershipId =
    (account.memberships.find(({ id }) => id === wanted) ?? account.memberships[0])?.id ?? null;
  return {
    ...state,
    // An account that is read again unchanged keeps its identity, so nothing redraws.
    account: copyWithStructuralSharing(state.account, account),
    membershipId,
    viewAs: membershipId === state.membershipId ? state.viewAs : null,
  };
}

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    tokenRestored: (state, { payload }: PayloadAction<string>) => ({ ...state, token: payload }),
    signedIn: (state, { payload: { token, ...account } }: PayloadAction<SignedIn>) =>
      withAccount({ ...state, token, viewAs: null, loss: null }, account, null),
    signedOut: (state, { payload: how }: PayloadAction<'atStart' | 'byUser' | 'ended'>): Session => ({
      ...initialState,
      online: state.online,
      clockOffset: state.clockOffset,
      pendingLink: how === 'atStart' ? state.pendingLink : null,
      ended: how !== 'atStart',
      loss: how === 'ended' ? { of: 'session' } : null,
    }),
    accountStored: (state, { payload }: PayloadAction<{ account: Account; membershipId?: string }>) =>
      state.token === null
        ? state
        : withAccount(
            { ...state, loss: payload.membershipId ? null : state.loss },
            payload.account,
            payload.membershipId ?? state.membershipId,
          ),
    membershipChosen: (state, { payload }: PayloadAction<string>) => ({
      ...state,
      membershipId: payload,
      viewAs: null,
      loss: null,
    }),
    viewedAs: (state, { payload }: PayloadAction<ViewedAgent | null>) => ({ ...state, viewAs: payload }),
    connectionChanged: (state, { payload }: PayloadAction<boolean>) => ({ ...state, online: payload }),
    clockCompared: (state, { payload }: PayloadAction<number>) => ({ ...state, clockOffset: payload }),
    lossNoted: (state, { payload }: PayloadAction<Loss | null>) => ({ ...state, loss: payload }),
    linkRemembered: (state, { payload }: PayloadAction<string | null>) => ({
      ...state,
      pendingLink: payload,
    }),
  },
});

export const sessionReducer = slice.reducer;
export const {
  tokenRestored,
  signedIn,
  signedOut,
  accountStored,
  membershipChosen,
  viewedAs,
  connectionChanged,
  clockCompared,
  lossNoted,
  linkRemembered,
} = slice.actions;
