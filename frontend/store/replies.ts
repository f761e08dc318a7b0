import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { callOf, serverApi, type Entries, type Entry, type ServerState } from './api';
import { accountStored, viewedAs } from './session';

/** Takes the replies with these cache keys off the screen and off the device. */
export const repliesDropped = createAction<string[]>('server/repliesDropped');

/** Has each reply of this membership read again when it is next shown. */
export const repliesAged = createAction<string>('server/repliesAged');

/** The entries stay, empty, so that a screen that waits on one still gets the next reply. */
function dropping(state: ServerState, isDropped: (entry: Entry, key: string) => boolean): ServerState {
  const emptied = Object.entries(state.queries).flatMap(([key, entry]) =>
    entry?.data !== undefined && isDropped(entry, key)
      ? [[key, { ...entry, data: undefined, fulfilledTimeStamp: undefined }]]
      : [],
  );
  return emptied.length === 0
    ? state
    : { ...state, queries: { ...state.queries, ...Object.fromEntries(emptied) } };
}

/**
 * RTK Query's reducer, made fit for working offline. It would delete an invalidated reply that no screen shows.
 * Here that reply only loses its time stamp, so it is still shown, and is read again, when it is next wanted.
 */
export function repliesReducer(before: ServerState | undefined, action: UnknownAction): ServerState {
  const state: ServerState = serverApi.reducer(before, action);
  if (serverApi.internalActions.removeQueryResult.match(action)) {
    const key = action.payload.queryCacheKey;
    const entry = before?.queries[key];
    if (entry?.data === undefined) return state;
    const queries = { ...state.queries, [key]: { ...entry, fulfilledTimeStamp: undefined } };
    return { ...state, queries: queries as Entries };
  }
  if (repliesDropped.match(action)) {
    const keys = new Set(action.payload);
    return dropping(state, (_entry, key) => keys.has(key));
  }
  if (repliesAged.match(action)) {
    const aged = Object.entries(state.queries).map(([key, entry]) => [
      key,
      entry && callOf(entry).membershipId === action.payload
        ? { ...entry, fulfilledTimeStamp: undefined }
        : entry,
    ]);
    return { ...state, queries: Object.fromEntries(aged) };
  }
  if (viewedAs.match(action)) {
    return dropping(state, (entry) => ![undefined, action.payload?.id].includes(callOf(entry).viewAs));
  }
  if (accountStored.match(action)) {
    const held = [null, ...action.payload.account.memberships.map(({ id }) => id)];
    return dropping(state, (entry) => !held.includes(callOf(entry).membershipId));
  }
  return state;
}
