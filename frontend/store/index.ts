import { account } from '@agency/core/accounts/api';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore, createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { persistReducer, persistStore, type PersistConfig, type PersistedState } from 'redux-persist';
import { z } from 'zod';
import { keepToken } from '@/services/token';
import { dismissToast } from '@/services/toasts';
import { REPLIES_KEY, serverApi, type ServerState } from './api';
import { outboxReducer } from './outbox';
import { repliesReducer } from './replies';
import { replyStorage } from './reply-storage';
import { sessionReducer, signedIn, signedOut, viewerOf, type Session } from './session';
import { unsavedReducer } from './unsaved';

const storedSession = z.object({
  account: account.nullable(),
  membershipId: z.string().nullable(),
  pendingLink: z.string().nullable(),
  clockOffset: z.number().default(0),
});

const session = persistReducer(
  {
    key: 'session',
    storage: AsyncStorage,
    whitelist: storedSession.keyof().options,
    timeout: 0,
    migrate: async (stored) => storedSession.safeParse(stored).data as PersistedState,
  },
  sessionReducer,
);

export const STORING_TICK_MS = 200;

// redux-persist's types omit `deserialize`. The storage packs for itself.
const replyConfig: PersistConfig<ServerState> & { deserialize: false } = {
  key: REPLIES_KEY,
  whitelist: ['queries'],
  // RTK Query takes what was stored through `extractRehydrationInfo`.
  stateReconciler: false,
  storage: replyStorage,
  serialize: false,
  deserialize: false,
  throttle: STORING_TICK_MS,
  timeout: 0,
};

const server = persistReducer(replyConfig, repliesReducer);

const listener = createListenerMiddleware<{ session: Session }>();

export const store = configureStore({
  reducer: {
    session,
    outbox: outboxReducer,
    unsaved: unsavedReducer,
    server,
  },
  // Both checks walk the whole state on every action, rosters included.
  middleware: (defaults) =>
    defaults({ immutableCheck: false, serializableCheck: false }).concat(
      listener.middleware,
      serverApi.middleware,
    ),
});

export type RootState = ReturnType<typeof store.getState>;

export const persistor = persistStore(store);

export const restored = new Promise<void>((resolve) => {
  persistor.subscribe(() => persistor.getState().bootstrapped && resolve());
});

listener.startListening({
  matcher: isAnyOf(signedIn, signedOut),
  effect: () => void store.dispatch(serverApi.util.resetApiState()),
});

// A toast, and the Undo that it may offer, belongs to the agency in which it was shown.
listener.startListening({
  predicate: (_action, now, before) => !shallowEqual(viewerOf(now), viewerOf(before)),
  effect: dismissToast,
});

listener.startListening({
  actionCreator: signedOut,
  effect: async () => {
    await Promise.all([persistor.flush(), keepToken(null)]);
  },
});
