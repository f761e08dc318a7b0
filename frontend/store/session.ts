import type { Account, SignedIn } from '@agency/core/accounts/api';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ViewedAgent {
  id: string;
  name: string;
}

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

const initialState: Session = {
  token: null,
  account: null,
  membershipId: null,
  viewAs: null,
  online: true,
  pendingLink: null,
  ended: false,
};

function withAccount(state: Session, account: Account, wanted: string | null): Session {
  const membershipId =
    (account.memberships.find(({ id }) => id === wanted) ?? account.memberships[0])?.id ?? null;
  return {
    ...state,
    account,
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
      withAccount({ ...state, token, viewAs: null }, account, null),
    signedOut: (state, { payload }: PayloadAction<{ atStart: true } | undefined>) => ({
      ...initialState,
      online: state.online,
      pendingLink: payload ? state.pendingLink : null,
      ended: !payload,
    }),
    accountStored: (state, { payload }: PayloadAction<{ account: Account; membershipId?: string }>) =>
      state.token === null
        ? state
        : withAccount(state, payload.account, payload.membershipId ?? state.membershipId),
    membershipChosen: (state, { payload }: PayloadAction<string>) => ({
      ...state,
      membershipId: payload,
      viewAs: null,
    }),
    viewedAs: (state, { payload }: PayloadAction<ViewedAgent | null>) => ({ ...state, viewAs: payload }),
    connectionChanged: (state, { payload }: PayloadAction<boolean>) => ({ ...state, online: payload }),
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
  linkRemembered,
} = slice.actions;
