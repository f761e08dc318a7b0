import type { NoteContent } from '@agency/core/coaching/api';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A note's `threadId` is its creator's id, like the creator's thread. */
export type Writing = { threadId: string } & (
  { kind: 'message'; body: string } | { kind: 'note'; note: NoteContent }
);

/** Something written that the server has not stored yet. */
export type Queued = Writing & {
  clientId: string;
  userId: string;
  membershipId: string;
  /** When it was written, in milliseconds. It is also the order of sending. */
  queuedAt: number;
  /** The server's refusal. A refused entry waits for its author to retry or discard it. */
  refusal: string | null;
};

/** What sending and storing need of the app's store. */
export interface OutboxStore {
  getState(): { outbox: Queued[] };
  dispatch(action: { type: string }): unknown;
  subscribe(listener: () => void): () => void;
}

const outbox = createSlice({
  name: 'outbox',
  initialState: [] as Queued[],
  reducers: {
    queued(entries, { payload }: PayloadAction<Queued>) {
      // The device's clock can stand still or be set back.
      entries.push({ ...payload, queuedAt: Math.max(payload.queuedAt, (entries.at(-1)?.queuedAt ?? 0) + 1) });
    },
    restored(entries, { payload }: PayloadAction<Queued[]>) {
      const held = new Set(entries.map(({ clientId }) => clientId));
      entries.push(...payload.filter(({ clientId }) => !held.has(clientId)));
      entries.sort((one, other) => one.queuedAt - other.queuedAt);
    },
    /** With a null refusal, the entry is pending again. */
    marked(entries, { payload }: PayloadAction<Pick<Queued, 'clientId' | 'refusal'>>) {
      const entry = entries.find(({ clientId }) => clientId === payload.clientId);
      if (entry) entry.refusal = payload.refusal;
    },
    authorForgotten: (entries, { payload }: PayloadAction<string>) =>
      entries.filter(({ userId }) => userId !== payload),
    removed: (entries, { payload }: PayloadAction<string>) =>
      entries.filter(({ clientId }) => clientId !== payload),
  },
});

export const outboxReducer = outbox.reducer;
export const outboxActions = outbox.actions;
